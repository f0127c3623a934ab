import { computePriceIndex, createIndexedShop, LIMITS } from '../../src';
import { createShopFixture } from '../fixtures';

const MONTHS = ['2026-12', '2027-01'];
const LEIPZIG = { municipalityKey: '14713000', city: 'Leipzig', state: 'DE-SN' } as const;
const PIRNA = { municipalityKey: '14628270', city: 'Pirna', state: 'DE-SN' } as const;

function createShops(pricesCents: (number | null)[], overrides = {}) {
  return pricesCents.map((priceCents, index) => {
    const price = priceCents && { priceCents, source: 'community' as const, reportCount: 1, reportDate: '2027-01-08' };
    return createShopFixture({ id: `${index}`, price, ...LEIPZIG, ...overrides });
  });
}

function computeAreas(shops) {
  return computePriceIndex(
    shops.map((shop) => createIndexedShop(shop, MONTHS)),
    MONTHS,
  );
}

it.each([
  [[700, 800, null], null],
  [[700, 800, 1200], 800],
  [[700, 750, 755, 900], 753],
])('gives a city with the prices %j the median %s', (pricesCents, expectedCents) => {
  expect(computeAreas(createShops(pricesCents)).get('14713000').priceCents).toBe(expectedCents);
});

it('computes a state from its shops, including those of cities without enough data', () => {
  const areas = computeAreas([...createShops([700, 800, 900]), ...createShops([500, 600], PIRNA)]);

  expect(areas.get('DE-SN').priceCents).toBe(700);
});

it('keeps cities of the same name apart', () => {
  const areas = computeAreas([...createShops([700, 800]), ...createShops([900], { ...PIRNA, city: 'Leipzig' })]);

  expect(areas.get('DE-SN').ranking).toMatchObject([{ pricedShopCount: 2 }, { pricedShopCount: 1 }]);
});

it('ranks from cheapest to dearest, with equal ranks for equal prices and unpriced shops last', () => {
  const { ranking } = computeAreas(createShops([null, 800, 700, 700])).get('14713000');

  expect(ranking).toMatchObject([
    { rank: 1, priceCents: 700 },
    { rank: 1, priceCents: 700 },
    { rank: 3, priceCents: 800 },
    { rank: null, priceCents: null },
  ]);
});

it('lists cities without any price by their number of shops', () => {
  const areas = computeAreas([...createShops([null], PIRNA), ...createShops([null, null])]);

  expect(areas.get('DE-SN').ranking).toMatchObject([{ name: 'Leipzig' }, { name: 'Pirna' }]);
});

it('omits a month with fewer than three priced shops', () => {
  const monthlyPrice = { priceCents: 700, reportCount: 5 };
  const shops = [
    ...createShops([700, 700], { monthlyPrices: { '2026-12': monthlyPrice, '2027-01': monthlyPrice } }),
    ...createShops([700], { monthlyPrices: { '2027-01': monthlyPrice } }),
  ];

  expect(computeAreas(shops).get('DE').monthlyCents).toEqual({ '2027-01': 700 });
});

it('splits a long ranking into pages', () => {
  const areas = computeAreas(createShops([...Array(500).fill(700), 900]));

  expect(areas.get('14713000_1')).toMatchObject({ pageCount: 2, ranking: [{ rank: 501, priceCents: 900 }] });
});

it('keeps each document below half a MiB for a city of 20,000 shops with the longest ids and names', () => {
  const shops = createShops(Array(20_000).fill(700), { id: 'x'.repeat(128), name: 'क'.repeat(LIMITS.nameLength) });

  const byteCounts = [...computeAreas(shops).values()].map((area) => Buffer.byteLength(JSON.stringify(area)));

  expect(Math.max(...byteCounts)).toBeLessThan(512 * 1024);
});
