import type { Coordinates } from '../common';
import type { OpeningHours } from '../hours';
import { MEATS, type Amenities, type Meat, type Sauce } from './attributes';
import type { Municipality, Shop } from './shop';

/** What the map, the lists and offline screens know about a shop. */
export interface ShopSummary extends Coordinates, Municipality, Amenities {
  id: string;
  name: string;
  street: string;
  postcode: string;
  meats: Meat[];
  sauces: Sauce[];
  hours: OpeningHours;
  priceCents: number | null;
  isPriceVerified: boolean;
  ratingAvg: number;
  ratingCount: number;
  coverPhotoId: string | null;
  isPending: boolean;
}

function getShopMeats(shop: Shop): Meat[] {
  return MEATS.filter((meat) => shop.meats.includes(meat) || shop.menuMeats.includes(meat));
}

export function summarizeShop(shop: Shop, hours: OpeningHours): ShopSummary {
  return {
    id: shop.id,
    name: shop.name,
    lat: shop.lat,
    lng: shop.lng,
    street: shop.street,
    postcode: shop.postcode,
    municipalityKey: shop.municipalityKey,
    city: shop.city,
    state: shop.state,
    meats: getShopMeats(shop),
    sauces: shop.sauces,
    halal: shop.halal,
    wifi: shop.wifi,
    cardPayment: shop.cardPayment,
    seating: shop.seating,
    hours,
    priceCents: shop.price?.priceCents ?? null,
    isPriceVerified: shop.price?.source === 'owner',
    ratingAvg: shop.ratingAvg,
    ratingCount: shop.ratingCount,
    coverPhotoId: shop.coverPhotoId,
    isPending: shop.status === 'pending',
  };
}
