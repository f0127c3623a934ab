import { computeMedianCents, groupBy } from '../common';
import type { Municipality, Shop } from '../shops';
import {
  GERMANY_AREA_ID,
  getAreaDocumentId,
  MIN_PRICED_SHOP_COUNT,
  summarizeShopPrice,
  type AreaSummary,
  type PriceArea,
  type AreaRankingEntry,
} from './priceArea';

/** An entry with the longest id and name takes about 500 bytes, so a page stays far below Firestore's 1 MiB. */
const RANKING_PAGE_SIZE = 500;

export const INDEXED_SHOP_FIELDS = [
  'id',
  'name',
  'municipalityKey',
  'city',
  'state',
  'price',
  'monthlyPrices',
] as const;
type IndexedShopField = (typeof INDEXED_SHOP_FIELDS)[number];

/** The compact form in which a rebuild holds every shop in memory. */
export interface IndexedShop {
  summary: AreaSummary;
  municipality: Municipality;
  /** Parallel to the `months` of the rebuild. */
  monthlyCents: (number | null)[];
}

export function createIndexedShop(shop: Pick<Shop, IndexedShopField>, months: readonly string[]): IndexedShop {
  const { municipalityKey, city, state } = shop;
  return {
    summary: summarizeShopPrice(shop),
    municipality: { municipalityKey, city, state },
    monthlyCents: months.map((month) => shop.monthlyPrices[month]?.priceCents ?? null),
  };
}

/** Returns the documents of Germany and of every state and city that has a shop, by document id. */
export function computePriceIndex(shops: readonly IndexedShop[], months: readonly string[]): Map<string, PriceArea> {
  const documents = new Map<string, PriceArea>();

  function addArea(
    id: string,
    municipality: Municipality | null,
    areaShops: readonly IndexedShop[],
    children: AreaSummary[],
  ): AreaSummary {
    const summary = summarizeArea(id, municipality?.city ?? '', areaShops);
    const monthlyCents = computeMonthlyMedians(areaShops, months);
    const entries = rankAreas(children);
    const pageCount = Math.max(1, Math.ceil(entries.length / RANKING_PAGE_SIZE));

    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      const ranking = entries.slice(pageIndex * RANKING_PAGE_SIZE, (pageIndex + 1) * RANKING_PAGE_SIZE);
      const area = { ...summary, municipality, monthlyCents, ranking, pageCount, updatedAtMs: null };
      documents.set(getAreaDocumentId(id, pageIndex), area);
    }
    return summary;
  }

  const states = groupShopsByArea(shops, 'state').map(([state, stateShops]) => {
    const cities = groupShopsByArea(stateShops, 'municipalityKey').map(([municipalityKey, cityShops]) => {
      const summaries = cityShops.map((shop) => shop.summary);
      return addArea(municipalityKey, cityShops[0]?.municipality ?? null, cityShops, summaries);
    });
    return addArea(state, null, stateShops, cities);
  });
  addArea(GERMANY_AREA_ID, null, shops, states);
  return documents;
}

/** Largest group first, which becomes the order of the areas that have no price at all. */
function groupShopsByArea(shops: readonly IndexedShop[], field: keyof Municipality): [string, IndexedShop[]][] {
  const groups = groupBy(shops, (shop) => shop.municipality[field]);
  return [...groups].sort(([, first], [, second]) => second.length - first.length);
}

function computeAreaMedianCents(pricesCents: (number | null)[]): number | null {
  const knownPricesCents = pricesCents.filter((priceCents) => priceCents !== null);
  return knownPricesCents.length >= MIN_PRICED_SHOP_COUNT ? computeMedianCents(knownPricesCents) : null;
}

function summarizeArea(id: string, name: string, shops: readonly IndexedShop[]): AreaSummary {
  return {
    id,
    name,
    priceCents: computeAreaMedianCents(shops.map(({ summary }) => summary.priceCents)),
    pricedShopCount: shops.reduce((count, { summary }) => count + summary.pricedShopCount, 0),
    reportCount: shops.reduce((count, { summary }) => count + summary.reportCount, 0),
    isVerified: false,
  };
}

function computeMonthlyMedians(shops: readonly IndexedShop[], months: readonly string[]): Record<string, number> {
  const monthlyCents: Record<string, number> = {};
  months.forEach((month, monthIndex) => {
    const medianCents = computeAreaMedianCents(shops.map((shop) => shop.monthlyCents[monthIndex] ?? null));
    if (medianCents !== null) monthlyCents[month] = medianCents;
  });
  return monthlyCents;
}

/** Among equal prices, the area with more data comes first. */
function compareAreas(first: AreaSummary, second: AreaSummary): number {
  return (
    (first.priceCents ?? Number.MAX_SAFE_INTEGER) - (second.priceCents ?? Number.MAX_SAFE_INTEGER) ||
    second.pricedShopCount - first.pricedShopCount ||
    second.reportCount - first.reportCount
  );
}

function rankAreas(areas: readonly AreaSummary[]): AreaRankingEntry[] {
  const sortedAreas = [...areas].sort(compareAreas);
  let rank = 0;
  return sortedAreas.map((area, index) => {
    if (area.priceCents !== sortedAreas[index - 1]?.priceCents) rank = index + 1;
    return { rank: area.priceCents === null ? null : rank, ...area };
  });
}
