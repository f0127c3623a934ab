import { createShopPredicate, EMPTY_FILTER, type ShopFilter } from '../filters';
import type { Amenity } from '../shops';
import type { CatalogShop } from '../tiles';

const MAX_RELAXATIONS = 3;

interface RelaxedFilter {
  dropped: 'openNow' | 'price' | 'meats' | 'sauces' | Amenity | 'all';
  filter: ShopFilter;
}

interface FilterRelaxation extends RelaxedFilter {
  shopCount: number;
}

/** Meats and sauces are dropped as a group: a shop needs only one of them, so removing one adds no shop. */
function listRelaxedFilters(filter: ShopFilter): RelaxedFilter[] {
  const relaxedFilters: RelaxedFilter[] = [];
  if (filter.maxPriceCents !== null)
    relaxedFilters.push({ dropped: 'price', filter: { ...filter, maxPriceCents: null } });
  if (filter.sauces.length > 0) relaxedFilters.push({ dropped: 'sauces', filter: { ...filter, sauces: [] } });
  if (filter.meats.length > 0) relaxedFilters.push({ dropped: 'meats', filter: { ...filter, meats: [] } });
  if (filter.isOpenNow) relaxedFilters.push({ dropped: 'openNow', filter: { ...filter, isOpenNow: false } });
  for (const amenity of filter.amenities) {
    const amenities = filter.amenities.filter((other) => other !== amenity);
    relaxedFilters.push({ dropped: amenity, filter: { ...filter, amenities } });
  }
  return relaxedFilters;
}

/** Returns the single conditions whose removal gives the most shops or, if none gives any, the removal of all. */
export function listFilterRelaxations(
  shops: readonly CatalogShop[],
  filter: ShopFilter,
  now: Date,
): FilterRelaxation[] {
  if (shops.length === 0) return [];

  const relaxations = listRelaxedFilters(filter)
    .map((relaxed) => ({ ...relaxed, shopCount: shops.filter(createShopPredicate(relaxed.filter, now)).length }))
    .filter(({ shopCount }) => shopCount > 0)
    .sort((first, second) => second.shopCount - first.shopCount);
  if (relaxations.length === 0) return [{ dropped: 'all', filter: EMPTY_FILTER, shopCount: shops.length }];
  return relaxations.slice(0, MAX_RELAXATIONS);
}
