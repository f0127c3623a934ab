import { computeDistanceMeters, type Coordinates } from '../common';
import type { ShopSummary } from '../shops';
import { createBoundsAround } from '../viewport';

/** Bounds are computed on an ellipsoid and distances on a sphere, which differ by less than 1%. */
const BOUNDS_MARGIN_FACTOR = 1.01;

export interface NearbyShop {
  shop: ShopSummary;
  distanceMeters: number;
}

/** `radiusMeters` is inclusive. The order of `shops` is kept. */
export function findNearbyShops(
  shops: readonly ShopSummary[],
  origin: Coordinates,
  radiusMeters: number,
): NearbyShop[] {
  const { south, north } = createBoundsAround(origin, radiusMeters * BOUNDS_MARGIN_FACTOR);
  return shops
    .filter(({ lat }) => lat >= south && lat <= north)
    .map((shop) => ({ shop, distanceMeters: computeDistanceMeters(origin, shop) }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters);
}
