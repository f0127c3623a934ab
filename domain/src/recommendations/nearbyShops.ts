import { computeDistanceMeters, type Coordinates } from '../common';
import { computeBayesianRating } from '../ratings';
import type { ShopSummary } from '../shops';
import { createBoundsAround, isWithinBounds } from '../viewport';

/** Bounds are computed on an ellipsoid and distances on a sphere, which differ by less than 1%. */
const BOUNDS_MARGIN_FACTOR = 1.01;

export const SORT_ORDERS = ['distance', 'rating', 'price'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export interface NearbyShop {
  shop: ShopSummary;
  distanceMeters: number;
}

export function addDistances(shops: readonly ShopSummary[], origin: Coordinates): NearbyShop[] {
  return shops.map((shop) => ({ shop, distanceMeters: computeDistanceMeters(origin, shop) }));
}

/** `radiusMeters` is inclusive. The order of `shops` is kept. */
export function findNearbyShops(
  shops: readonly ShopSummary[],
  origin: Coordinates,
  radiusMeters: number,
): NearbyShop[] {
  const bounds = createBoundsAround(origin, radiusMeters * BOUNDS_MARGIN_FACTOR);
  const candidates = shops.filter((shop) => isWithinBounds(shop, bounds));
  return addDistances(candidates, origin).filter(({ distanceMeters }) => distanceMeters <= radiusMeters);
}

/** The lowest key sorts first; `Infinity` stands for a missing price or rating. */
const SORT_KEY_GETTERS: Record<SortOrder, (item: NearbyShop) => number> = {
  distance: ({ distanceMeters }) => distanceMeters,
  rating: ({ shop }) => (shop.ratingCount > 0 ? -computeBayesianRating(shop) : Infinity),
  price: ({ shop }) => shop.priceCents ?? Infinity,
};

/** Shops without the sorted value come last, and the nearer of two equal shops first. */
export function sortShops<Item extends NearbyShop>(items: readonly Item[], order: SortOrder): Item[] {
  const getSortKey = SORT_KEY_GETTERS[order];
  return items
    .map((item) => ({ item, key: getSortKey(item) }))
    .sort((first, second) =>
      first.key === second.key ? first.item.distanceMeters - second.item.distanceMeters : first.key - second.key,
    )
    .map(({ item }) => item);
}

/** Returns `undefined` when no shop has the sorted value. */
export function findBestShop<Item extends NearbyShop>(items: readonly Item[], order: SortOrder): Item | undefined {
  return sortShops(items, order).find((item) => SORT_KEY_GETTERS[order](item) !== Infinity);
}
