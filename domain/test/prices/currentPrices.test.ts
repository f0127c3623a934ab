import { computeItemPrice, computeShopPrice, derivePrices } from '../../src';
import { NOW } from '../fixtures';
import { createReportFixture, getPastMs } from './reportFixtures';

function createCommunityReports(...pricesCents: number[]) {
  return pricesCents.map((priceCents) => createReportFixture({ priceCents }));
}

describe('computeItemPrice', () => {
  it.each([
    [[900, 700, 750], 750],
    [[700, 755], 728],
  ])('takes the median of %j as %i', (pricesCents, expected) => {
    expect(computeItemPrice(createCommunityReports(...pricesCents), 'doner-veal', NOW)).toEqual({
      priceCents: expected,
      source: 'community',
      reportCount: pricesCents.length,
      reportDate: '2027-01-09',
    });
  });

  it('prefers the newest owner price to newer community reports', () => {
    const reports = [
      createReportFixture({ priceCents: 800, source: 'owner', reportedAtMs: getPastMs(5) }),
      createReportFixture({ priceCents: 750, source: 'owner', reportedAtMs: getPastMs(9) }),
      createReportFixture({ priceCents: 700 }),
    ];

    expect(computeItemPrice(reports, 'doner-veal', NOW)).toMatchObject({ priceCents: 800, reportDate: '2027-01-04' });
  });

  it('ignores the reports of other items', () => {
    expect(computeItemPrice(createCommunityReports(700), 'doner-lamb', NOW)).toBeNull();
  });

  it.each([
    ['2026-10-12T00:00:00+02:00', 700],
    ['2026-10-11T23:59:59+02:00', undefined],
  ])('gives a report of %s the price %s', (time, expected) => {
    const reports = [createReportFixture({ priceCents: 700, reportedAtMs: Date.parse(time) })];

    expect(computeItemPrice(reports, 'doner-veal', NOW)?.priceCents).toBe(expected);
  });
});

describe('computeShopPrice', () => {
  it('takes the median of the current owner prices of the döner items', () => {
    const reports = [
      createReportFixture({ priceCents: 500, source: 'owner', reportedAtMs: getPastMs(1) }),
      createReportFixture({ priceCents: 700, source: 'owner' }),
      createReportFixture({ priceCents: 800, source: 'owner', menuItemId: 'doner-lamb' }),
      createReportFixture({ priceCents: 400, menuItemId: 'doner-veggie' }),
    ];

    expect(computeShopPrice(reports, NOW)).toMatchObject({ priceCents: 750, source: 'owner', reportCount: 2 });
  });

  it('pools the community reports of all döner items', () => {
    const reports = [
      ...createCommunityReports(700, 720),
      createReportFixture({ priceCents: 1000, menuItemId: 'doner-lamb' }),
    ];

    expect(computeShopPrice(reports, NOW)).toMatchObject({ priceCents: 720, reportCount: 3 });
  });

  it('ignores other categories', () => {
    expect(computeShopPrice([createReportFixture({ menuItemId: 'durum-veal', category: 'durum' })], NOW)).toBeNull();
  });
});

describe('derivePrices', () => {
  it('has no prices without reports', () => {
    expect(derivePrices([], NOW)).toEqual({
      shopPrices: {
        price: null,
        priceChange: null,
        announcedPriceCents: null,
        monthlyPrices: {},
        priceExpiryDate: null,
      },
      itemPrices: {},
    });
  });

  it('keeps the months with reports among the last 13 Berlin months', () => {
    const reports = [
      createReportFixture({ priceCents: 550, reportedAtMs: Date.parse('2025-12-31T23:59:00+01:00') }),
      createReportFixture({ priceCents: 600, reportedAtMs: Date.parse('2026-01-01T00:00:00+01:00') }),
      ...createCommunityReports(700, 800),
    ];

    expect(derivePrices(reports, NOW).shopPrices.monthlyPrices).toEqual({
      '2026-01': { priceCents: 600, reportCount: 1 },
      '2027-01': { priceCents: 750, reportCount: 2 },
    });
  });

  it('takes the expiry date from the oldest report that a price depends on', () => {
    const reports = [
      createReportFixture({ reportedAtMs: getPastMs(89) }),
      createReportFixture({ source: 'owner' }),
      createReportFixture({ menuItemId: 'box-veal', category: 'box', reportedAtMs: getPastMs(80) }),
    ];

    expect(derivePrices(reports, NOW).shopPrices.priceExpiryDate).toBe('2027-01-19');
  });

  it('dates the price change by the report that caused it', () => {
    const reports = [
      createReportFixture({ priceCents: 700, source: 'owner', reportedAtMs: getPastMs(30) }),
      createReportFixture({ priceCents: 750, source: 'owner', reportedAtMs: getPastMs(8) }),
      createReportFixture({ priceCents: 750, source: 'owner' }),
    ];

    expect(derivePrices(reports, NOW).shopPrices.priceChange).toEqual({ deltaCents: 50, date: '2027-01-01' });
  });
});
