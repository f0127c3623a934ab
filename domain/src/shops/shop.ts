import { geohashForLocation } from 'geofire-common';
import type { Coordinates } from '../common';
import type { Amenities, Amenity, Meat, Sauce, StateCode } from './attributes';

export type FactSource = 'import' | 'community' | 'moderator' | 'owner';
export type ShopFact = 'name' | 'position' | 'address' | 'hours' | 'meats' | 'sauces' | Amenity;
export type PriceSource = 'community' | 'owner';

/** Public, so it carries a date and no time of day. */
export interface CurrentPrice {
  priceCents: number;
  source: PriceSource;
  reportCount: number;
  /** `YYYY-MM-DD` of the newest report. */
  reportDate: string;
}

export interface ShopPrices {
  /** The döner price shown on pins and used by filters and the price index. */
  price: CurrentPrice | null;
  priceChange: { deltaCents: number; date: string } | null;
  /** The döner price of the last price alert. */
  announcedPriceCents: number | null;
  /** Döner prices by `YYYY-MM`; a month without reports has no entry. */
  monthlyPrices: Record<string, { priceCents: number; reportCount: number }>;
  /** The first `YYYY-MM-DD` on which a report behind any current price of this shop no longer counts. */
  priceExpiryDate: string | null;
}

export interface ShopRating {
  /** The mean of each rater's mean; 0 without ratings. */
  ratingAvg: number;
  ratingCount: number;
  /** Visit counts for 1 to 5 stars. */
  ratingDistribution: number[];
  raterCount: number;
  raterMeanSum: number;
}

export interface Municipality {
  /** The official eight-digit key; city names are not unique. */
  municipalityKey: string;
  city: string;
  state: StateCode;
}

/** The document `shops/{id}`. */
export interface Shop extends Coordinates, Municipality, Amenities, ShopPrices, ShopRating {
  id: string;
  name: string;
  geohash: string;
  /** Street and house number; may be empty. */
  street: string;
  postcode: string;
  /** Stated meats. `getShopMeats` adds `menuMeats`. */
  meats: Meat[];
  /** Meats of the active menu items. */
  menuMeats: Meat[];
  sauces: Sauce[];
  factSources: Partial<Record<ShopFact, FactSource>>;
  coverPhotoId: string | null;
  ownerId: string | null;
  status: 'pending' | 'active' | 'hidden';
  /** Set only while the shop is pending. */
  createdBy: string | null;
}

type ShopFields = Pick<Shop, 'id' | 'name'> & Coordinates & Municipality & Partial<Shop>;

/** Returns an active shop in which everything missing from `fields` is unknown or empty. */
export function createShop(fields: ShopFields): Shop {
  return {
    geohash: geohashForLocation([fields.lat, fields.lng]),
    street: '',
    postcode: '',
    meats: [],
    menuMeats: [],
    sauces: [],
    halal: null,
    wifi: null,
    cardPayment: null,
    seating: null,
    factSources: {},
    price: null,
    priceChange: null,
    announcedPriceCents: null,
    monthlyPrices: {},
    priceExpiryDate: null,
    ratingAvg: 0,
    ratingCount: 0,
    ratingDistribution: [0, 0, 0, 0, 0],
    raterCount: 0,
    raterMeanSum: 0,
    coverPhotoId: null,
    ownerId: null,
    status: 'active',
    createdBy: null,
    ...fields,
  };
}
