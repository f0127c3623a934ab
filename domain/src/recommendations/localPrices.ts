import { computeMedianCents, type Coordinates } from '../common';
import type { ShopSummary } from '../shops';
import { findNearbyShops } from './nearbyShops';

export const LOCAL_RADIUS_METERS = 5000;

export interface LocalPrices {
  medianCents: number;
  /** One döner price per shop. */
  pricesCents: number[];
}

export function listShopPrices(shops: readonly ShopSummary[]): number[] {
  return shops.map((shop) => shop.priceCents).filter((priceCents) => priceCents !== null);
}

/** Returns `null` when no shop within `LOCAL_RADIUS_METERS` of `origin` has a price. */
export function computeLocalPrices(shops: readonly ShopSummary[], origin: Coordinates): LocalPrices | null {
  const pricesCents = listShopPrices(findNearbyShops(shops, origin, LOCAL_RADIUS_METERS).map(({ shop }) => shop));
  const medianCents = computeMedianCents(pricesCents);
  return medianCents === null ? null : { medianCents, pricesCents };
}
