import { idSchema } from '../common';
import { STATE_CODES, type Municipality, type Shop, type StateCode } from '../shops';

/** An area, or one of its months, has a median from this many priced shops on. */
export const MIN_PRICED_SHOP_COUNT = 3;
export const GERMANY_AREA_ID = 'DE';

const SHOP_AREA_PREFIX = 'shop-';
const MUNICIPALITY_KEY_PATTERN = /^\d{8}$/;

export type AreaReference =
  | { level: 'country'; id: string }
  | { level: 'state'; id: StateCode }
  | { level: 'city'; id: string }
  | { level: 'shop'; id: string; shopId: string };
export type AreaLevel = AreaReference['level'];

export interface AreaSummary {
  /** `DE`, a state code, a municipality key, or the result of `createShopAreaId`. */
  id: string;
  /** Empty for Germany and the states, whose names the app translates. */
  name: string;
  /** The median of the shops' prices; `null` without enough data. */
  priceCents: number | null;
  pricedShopCount: number;
  reportCount: number;
  /** True only for a shop whose owner set the price. */
  isVerified: boolean;
}

export interface AreaRankingEntry extends AreaSummary {
  /** Equal prices share a rank; `null` without a price. */
  rank: number | null;
}

/** A document in `priceIndex`. The pages of one area differ in `ranking` only. */
export interface PriceArea extends AreaSummary {
  /** Set for a city and a shop. */
  municipality: Municipality | null;
  /** Medians by `YYYY-MM`; a month without enough data has no entry. */
  monthlyCents: Record<string, number>;
  /** Areas of the next level, cheapest first, then those without a price. */
  ranking: AreaRankingEntry[];
  pageCount: number;
  /** The time of the rebuild that last changed the area; `null` for an area that is not stored. */
  updatedAtMs: number | null;
}

export function createShopAreaId(shopId: string): string {
  return `${SHOP_AREA_PREFIX}${shopId}`;
}

/** `areaId` may come from a link; anything unrecognized refers to Germany. */
export function parseAreaId(areaId: string): AreaReference {
  const state = STATE_CODES.find((code) => code === areaId);
  if (state) return { level: 'state', id: state };
  if (MUNICIPALITY_KEY_PATTERN.test(areaId)) return { level: 'city', id: areaId };

  const shopId = areaId.slice(SHOP_AREA_PREFIX.length);
  if (areaId === createShopAreaId(shopId) && idSchema.isValidSync(shopId)) return { level: 'shop', id: areaId, shopId };
  return { level: 'country', id: GERMANY_AREA_ID };
}

export function getAreaDocumentId(areaId: string, pageIndex: number): string {
  return pageIndex === 0 ? areaId : `${areaId}_${pageIndex}`;
}

/** An area without shops has no document. */
export function createEmptyPriceArea(id: string): PriceArea {
  return {
    id,
    name: '',
    priceCents: null,
    pricedShopCount: 0,
    reportCount: 0,
    isVerified: false,
    municipality: null,
    monthlyCents: {},
    ranking: [],
    pageCount: 1,
    updatedAtMs: null,
  };
}

export function summarizeShopPrice({ id, name, price }: Pick<Shop, 'id' | 'name' | 'price'>): AreaSummary {
  return {
    id: createShopAreaId(id),
    name,
    priceCents: price?.priceCents ?? null,
    pricedShopCount: price ? 1 : 0,
    reportCount: price?.reportCount ?? 0,
    isVerified: price?.source === 'owner',
  };
}

/** The shop level is read from the shop's own document, and has no minimum. */
export function createShopPriceArea(shop: Shop): PriceArea {
  const { municipalityKey, city, state } = shop;
  const summary = summarizeShopPrice(shop);
  const monthlyEntries = Object.entries(shop.monthlyPrices).map(([month, { priceCents }]) => [month, priceCents]);
  return {
    ...createEmptyPriceArea(summary.id),
    ...summary,
    municipality: { municipalityKey, city, state },
    monthlyCents: Object.fromEntries(monthlyEntries),
  };
}
