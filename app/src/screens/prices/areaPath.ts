import { GERMANY_AREA_ID, parseAreaId, type AreaReference, type AreaSummary, type PriceArea } from '@drehpunkt/domain';
import { listTowns } from '@drehpunkt/domain/src/geography/towns';
import type { TFunction } from 'i18next';
import { getCachedShop } from '../../catalog/cachedShops';

export type AreaLink = Pick<AreaSummary, 'id' | 'name'>;

export function formatAreaName(t: TFunction, { id, name }: AreaLink): string {
  const reference = parseAreaId(id);
  if (reference.level === 'country') return t('common.germany');
  if (reference.level === 'state') return t(`common.states.${reference.id}`);
  return name || t(`prices.levels.${reference.level}`);
}

export interface AreaPath {
  /** From Germany down to the parent of `current`. */
  ancestors: AreaLink[];
  current: AreaLink;
}

type AreaLocation = Pick<PriceArea, 'name' | 'municipality'>;

/** What the device knows about an area that is still loading, cannot be loaded, or has no document. */
function findLocalAreaLocation(reference: AreaReference): AreaLocation {
  if (reference.level === 'shop') {
    const shop = getCachedShop(reference.shopId);
    return { name: shop?.name ?? '', municipality: shop };
  }
  const town =
    reference.level === 'city' && listTowns().find(({ municipalityKey }) => municipalityKey === reference.id);
  return town ? { name: town.name, municipality: { ...town, city: town.name } } : { name: '', municipality: null };
}

export function getAreaPath(reference: AreaReference, area: PriceArea | undefined): AreaPath {
  const { name, municipality } = area?.municipality ? area : findLocalAreaLocation(reference);
  const ancestors: AreaLink[] = [];
  if (reference.level !== 'country') ancestors.push({ id: GERMANY_AREA_ID, name: '' });
  if (municipality) ancestors.push({ id: municipality.state, name: '' });
  if (municipality && reference.level === 'shop') {
    ancestors.push({ id: municipality.municipalityKey, name: municipality.city });
  }
  return { ancestors, current: { id: reference.id, name } };
}
