import { computeDistanceMeters } from '../common';
import type { OpeningHours, OpeningInterval } from '../hours';
import { selectShopFacts, type ShopFacts } from '../owner';
import type { Dish, MenuItem, Shop } from '../shops';

/** A map reports its centre with a rounding error, even if nobody has moved it. */
const POSITION_TOLERANCE_METERS = 2;

/** A proposed change to a shop, which approval applies. The server sets `originalShopName` and `dish`. */
export type Correction =
  | { kind: 'closed' }
  | { kind: 'duplicate'; originalShopId: string; originalShopName: string }
  | { kind: 'position'; lat: number; lng: number }
  | { kind: 'address'; name: string; street: string; postcode: string }
  | { kind: 'hours'; intervals: OpeningInterval[] }
  | { kind: 'facts'; facts: ShopFacts }
  | { kind: 'price'; menuItemId: string; dish: Dish; priceCents: number };

/** Everything that a correction can change. */
export interface ShopListing {
  shop: Shop;
  hours: OpeningHours;
  menuItems: MenuItem[];
}

/** Returns the values that `correction` would replace, in the same shape, or `null` if there are none. */
export function findCurrentValues(correction: Correction, { shop, hours, menuItems }: ShopListing): Correction | null {
  switch (correction.kind) {
    case 'closed':
    case 'duplicate':
      return null;
    case 'position':
      return { ...correction, lat: shop.lat, lng: shop.lng };
    case 'address':
      return { ...correction, name: shop.name, street: shop.street, postcode: shop.postcode };
    case 'hours':
      return { ...correction, intervals: hours.intervals };
    case 'facts':
      return { ...correction, facts: selectShopFacts(shop) };
    case 'price': {
      const price = menuItems.find(({ id }) => id === correction.menuItemId)?.price;
      return price ? { ...correction, priceCents: price.priceCents } : null;
    }
  }
}

export function isCorrectionUnchanged(correction: Correction, listing: ShopListing): boolean {
  if (correction.kind === 'position') {
    return computeDistanceMeters(correction, listing.shop) < POSITION_TOLERANCE_METERS;
  }
  return JSON.stringify(correction) === JSON.stringify(findCurrentValues(correction, listing));
}
