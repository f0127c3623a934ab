import { computeDistanceMeters, type Coordinates } from '../common';
import { computeBayesianRating } from '../ratings';
import type { ShopSummary } from '../shops';
import type { NearbyShop } from './nearbyShops';

export const SORT_ORDERS = ['distance', 'rating', 'price'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** Above every price in cents, for a shop without the sorted value. */
const LAST_RANK = 1_000_000;
/** Exceeds every distance on Earth, so that distance only orders shops of equal rank. */
const METERS_PER_RANK = 100_000_000;

/** Ranks are integers, lowest first. */
const RANK_GETTERS: Record<SortOrder, (shop: ShopSummary) => number> = {
  distance: () => 0,
  rating: (shop) => (shop.ratingCount > 0 ? -Math.round(computeBayesianRating(shop) * 1000) : LAST_RANK),
  price: (shop) => shop.priceCents ?? LAST_RANK,
};

export function sortShops<Item extends NearbyShop>(items: readonly Item[], order: SortOrder): Item[] {
  const getRank = RANK_GETTERS[order];
  return [...items].sort(
    (first, second) => getRank(first.shop) - getRank(second.shop) || first.distanceMeters - second.distanceMeters,
  );
}

/** Returns the first `limit` shops. Those without the sorted value come last, and the nearer of two equal shops first. */
export function listFirstShops(
  shops: readonly ShopSummary[],
  origin: Coordinates,
  order: SortOrder,
  limit: number,
): NearbyShop[] {
  // A typed array sorts without calling a comparator, which an interpreter would do 300,000 times for all of Germany.
  const getRank = RANK_GETTERS[order];
  const keys = shops.map((shop) => getRank(shop) * METERS_PER_RANK + computeDistanceMeters(origin, shop));
  const maxKey = new Float64Array(keys).sort()[limit - 1] ?? Infinity;

  const items = shops
    .filter((_, index) => (keys[index] ?? Infinity) <= maxKey)
    .map((shop) => ({ shop, distanceMeters: computeDistanceMeters(origin, shop) }));
  return sortShops(items, order).slice(0, limit);
}

/** Returns `undefined` when no shop has the sorted value. */
export function findBestShop<Item extends NearbyShop>(items: readonly Item[], order: SortOrder): Item | undefined {
  return sortShops(items, order).find(({ shop }) => RANK_GETTERS[order](shop) !== LAST_RANK);
}
