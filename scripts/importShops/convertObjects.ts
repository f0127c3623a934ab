import { createHash } from 'node:crypto';
import { createShop, LIMITS, type Coordinates } from '@drehpunkt/domain';
import {
  loadMunicipalityFinder,
  type MunicipalityFinder,
} from '@drehpunkt/functions/src/services/geo/municipalityFinder';
import { markFactsAsImported, type ShopWithHours } from './importedFacts';
import { createHoursParser, type HoursParser } from './openingHoursTag';
import type { OsmObject } from './osmObject';
import type { ProgressReporter } from './progress';
import { getShopName, isClosedPermanently, isOtherFeature, mapTags } from './tagMapping';

export type SkipReason =
  | 'untagged'
  | 'closed'
  | 'other-feature'
  | 'no-name'
  | 'name-too-long'
  | 'no-position'
  | 'outside-germany'
  | 'duplicate';
export type Warning = 'unusable-hours' | 'no-osm-id';

export interface Notice {
  kind: SkipReason | Warning;
  /** The OpenStreetMap id, or the object's number in the file. */
  objectLabel: string;
}

export interface Conversion {
  shops: ShopWithHours[];
  skips: Notice[];
  warnings: Notice[];
}

/** Without an OpenStreetMap id, the name and the position identify a shop. */
function createShopId(osmId: string | null, name: string, { lat, lng }: Coordinates): string {
  if (osmId) return `osm-${osmId.replace('/', '-')}`;
  return `osm-hash-${createHash('sha256').update(`${name}|${lat}|${lng}`).digest('hex').slice(0, 16)}`;
}

function convertObject(
  { osmId, position, tags }: OsmObject,
  findMunicipality: MunicipalityFinder,
  parseHours: HoursParser,
): ShopWithHours | SkipReason {
  if (Object.keys(tags).length === 0) return 'untagged';
  if (isClosedPermanently(tags)) return 'closed';
  if (isOtherFeature(tags)) return 'other-feature';
  const name = getShopName(tags);
  if (!name) return 'no-name';
  if (name.length > LIMITS.nameLength) return 'name-too-long';
  if (!position) return 'no-position';
  const municipality = findMunicipality(position);
  if (!municipality) return 'outside-germany';

  const id = createShopId(osmId, name, position);
  return markFactsAsImported({
    shop: createShop({ id, name, ...position, ...municipality, ...mapTags(tags) }),
    hours: { intervals: tags.opening_hours ? parseHours(tags.opening_hours) : [], closureDays: [] },
  });
}

function listWarnings({ osmId, tags }: OsmObject, { hours }: ShopWithHours): Warning[] {
  const warnings: Warning[] = [];
  if (tags.opening_hours && hours.intervals.length === 0) warnings.push('unusable-hours');
  if (!osmId) warnings.push('no-osm-id');
  return warnings;
}

/** Every object becomes either a shop or a skip. */
export async function convertObjects(
  objects: OsmObject[],
  now: Date,
  reportProgress?: ProgressReporter,
): Promise<Conversion> {
  const findMunicipality = await loadMunicipalityFinder();
  const parseHours = createHoursParser(now);
  const shopsById = new Map<string, ShopWithHours>();
  const skips: Notice[] = [];
  const warnings: Notice[] = [];

  for (const [index, object] of objects.entries()) {
    const objectLabel = object.osmId ?? `object ${index + 1}`;
    const result = convertObject(object, findMunicipality, parseHours);
    if (typeof result === 'string') {
      skips.push({ kind: result, objectLabel });
    } else if (shopsById.has(result.shop.id)) {
      skips.push({ kind: 'duplicate', objectLabel });
    } else {
      shopsById.set(result.shop.id, result);
      warnings.push(...listWarnings(object, result).map((kind) => ({ kind, objectLabel })));
    }
    reportProgress?.(index + 1);
  }
  return { shops: [...shopsById.values()], skips, warnings };
}
