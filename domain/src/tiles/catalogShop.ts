import { AMENITIES, MEATS, SAUCES, type ShopSummary } from '../shops';

/** A shop in the device's catalog. Its arrays and `hours` are shared between shops and must not be mutated. */
export interface CatalogShop extends ShopSummary {
  meatMask: number;
  sauceMask: number;
  /** The amenities that are `true`. */
  amenityMask: number;
}

/** Sets bit `index` for each `allValues[index]` that is in `values`. */
export function encodeMask<Value>(allValues: readonly Value[], values: readonly Value[]): number {
  return allValues.reduce((mask, value, index) => (values.includes(value) ? mask | (1 << index) : mask), 0);
}

export function encodeAmenityMask(shop: ShopSummary, value: boolean): number {
  const amenities = AMENITIES.filter((amenity) => shop[amenity] === value);
  return encodeMask(AMENITIES, amenities);
}

export function createCatalogShop(shop: ShopSummary): CatalogShop {
  return {
    ...shop,
    meatMask: encodeMask(MEATS, shop.meats),
    sauceMask: encodeMask(SAUCES, shop.sauces),
    amenityMask: encodeAmenityMask(shop, true),
  };
}
