import { computePriceIndex, createIndexedShop, HOUR_MS, listTrendMonths } from '@drehpunkt/domain';
import { createShopFixture, NOW } from '@drehpunkt/domain/test/fixtures';

export function createPricedShop(id: string, priceCents: number, overrides = {}) {
  return createShopFixture({
    id,
    name: `Grill ${id}`,
    price: { priceCents, source: 'community', reportCount: 2, reportDate: '2027-01-08' },
    monthlyPrices: {
      '2026-11': { priceCents: priceCents - 50, reportCount: 1 },
      '2027-01': { priceCents, reportCount: 1 },
    },
    ...overrides,
  });
}

/** Returns the documents of `shops` and of their price index, rebuilt two hours ago, by path. */
export function createPriceDocuments(shops) {
  const months = listTrendMonths(NOW);
  const indexedShops = shops.map((shop) => createIndexedShop(shop, months));
  const updatedAtMs = NOW.getTime() - 2 * HOUR_MS;
  return Object.fromEntries([
    ...[...computePriceIndex(indexedShops, months)].map(([id, area]) => [`priceIndex/${id}`, { ...area, updatedAtMs }]),
    ...shops.map((shop) => [`shops/${shop.id}`, shop]),
  ]);
}
