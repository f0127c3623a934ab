import { AMENITIES, MEATS, SAUCES, type Amenity, type Meat, type Sauce } from '../shops';
import { encodeMask, type CatalogShop } from '../tiles';
import { getOpenPredicate } from './openPredicate';

/** A shop must match every group. An empty group matches all shops; an unknown fact matches no selection. */
export interface ShopFilter {
  /** Any of these. */
  meats: Meat[];
  /** Any of these. */
  sauces: Sauce[];
  /** All of these. */
  amenities: Amenity[];
  /** Inclusive. */
  maxPriceCents: number | null;
  isOpenNow: boolean;
}

export const EMPTY_FILTER: ShopFilter = { meats: [], sauces: [], amenities: [], maxPriceCents: null, isOpenNow: false };

export type ShopPredicate = (shop: CatalogShop) => boolean;

export function createShopPredicate(filter: ShopFilter, now: Date): ShopPredicate {
  const { maxPriceCents, isOpenNow } = filter;
  const meatMask = encodeMask(MEATS, filter.meats);
  const sauceMask = encodeMask(SAUCES, filter.sauces);
  const amenityMask = encodeMask(AMENITIES, filter.amenities);
  const isOpen = getOpenPredicate(now);

  return (shop) =>
    (meatMask === 0 || (shop.meatMask & meatMask) !== 0) &&
    (sauceMask === 0 || (shop.sauceMask & sauceMask) !== 0) &&
    (shop.amenityMask & amenityMask) === amenityMask &&
    (maxPriceCents === null || (shop.priceCents !== null && shop.priceCents <= maxPriceCents)) &&
    (!isOpenNow || isOpen(shop.hours));
}
