import { computeDistanceMeters, computeMedianCents, derivePrices } from '@drehpunkt/domain';
import { NOW } from '@drehpunkt/domain/test/fixtures';
import { generateFeaturedShops } from '../featuredShops';
import { KOTTBUSSER_TOR } from '../featuredShopTemplates';
import { generateShops } from '../generateShops';

const generatedShops = generateShops(3000, 1, NOW);
const featuredShops = generateFeaturedShops(1, NOW);
const shops = generatedShops.map(({ shop }) => shop);

function computeMonthlyMedianCents(month: string) {
  return computeMedianCents(shops.flatMap((shop) => shop.monthlyPrices[month]?.priceCents ?? []));
}

describe('generateShops', () => {
  it('gives equal shops for equal seeds', () => {
    expect(generateShops(20, 1, NOW)).toEqual(generatedShops.slice(0, 20));
  });

  it('covers all 16 states', () => {
    expect(new Set(shops.map(({ state }) => state)).size).toBe(16);
  });

  it('draws an invalid location again', () => {
    const saxonShops = generateShops(3, 1, NOW, ({ state }) => state === 'DE-SN');

    expect(saxonShops.map(({ shop }) => shop.state)).toEqual(['DE-SN', 'DE-SN', 'DE-SN']);
  });

  it('has a mean price within 15 cents of €7.74', () => {
    const pricesCents = shops.flatMap(({ price }) => price?.priceCents ?? []);

    const meanCents = pricesCents.reduce((sum, priceCents) => sum + priceCents) / pricesCents.length;
    expect(Math.abs(meanCents - 774)).toBeLessThan(15);
  });

  it('has prices that rose by about 7% in eleven months', () => {
    expect(computeMonthlyMedianCents('2027-01') / computeMonthlyMedianCents('2026-02')).toBeCloseTo(1.07, 1);
  });
});

describe('generateFeaturedShops', () => {
  it('puts 40 of 60 shops within 1.5 km of Kottbusser Tor', () => {
    const nearbyShops = featuredShops.filter(({ shop }) => computeDistanceMeters(shop, KOTTBUSSER_TOR) <= 1500);

    expect([nearbyShops.length, featuredShops.length]).toEqual([40, 60]);
  });

  it('starts with Kanal Grill and its verified price', () => {
    expect(featuredShops[0].shop).toMatchObject({
      id: 'demo-kanal-grill',
      price: { priceCents: 750, source: 'owner' },
    });
  });
});

it('stores only prices that follow from the stored reports', () => {
  for (const { shop, menuItems, priceReports } of [...featuredShops, ...generatedShops.slice(0, 200)]) {
    const { shopPrices, itemPrices } = derivePrices(priceReports, NOW);

    expect(shop).toMatchObject(shopPrices);
    expect(Object.fromEntries(menuItems.map(({ id, price }) => [id, price]))).toEqual(itemPrices);
  }
});
