// The expected values follow the product rules directly, and use no price or calendar code of the domain package.
import fc from 'fast-check';
import {
  computePriceIndex,
  createIndexedShop,
  createShopPriceArea,
  derivePrices,
  listTrendMonths,
  listTrendPoints,
} from '../../src';
import { createShopFixture, NOW } from '../fixtures';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 60 };
/** The first of the 90 days that end with `NOW`. */
const CUTOFF_DATE = '2026-10-12';
const MONTHS = listTrendMonths(NOW);
const BERLIN_DATE_FORMAT = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/Berlin' });

const MUNICIPALITIES = [
  { municipalityKey: '14713000', city: 'Leipzig', state: 'DE-SN' },
  { municipalityKey: '14628260', city: 'Neustadt', state: 'DE-SN' },
  { municipalityKey: '09575153', city: 'Neustadt', state: 'DE-BY' },
];

const reportArbitrary = fc.record({
  menuItemId: fc.constantFrom('doner-veal', 'doner-chicken', 'doner-lamb', 'durum-veal'),
  source: fc.constantFrom('community', 'community', 'community', 'owner'),
  priceCents: fc.integer({ min: 300, max: 1500 }),
  ageHours: fc.oneof(fc.nat(400 * 24), fc.nat(40 * 24), fc.integer({ min: 88 * 24, max: 91 * 24 })),
});

const shopsArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom(...MUNICIPALITIES),
      fc.uniqueArray(reportArbitrary, { selector: (report) => report.ageHours }),
    ),
    {
      minLength: 1,
      maxLength: 24,
      size: 'max',
    },
  )
  .map((entries) =>
    entries.map(([municipality, reports], index) => createShopWithReports(`${index}`, municipality, reports)),
  );

function createShopWithReports(id, municipality, reportFields) {
  const reports = reportFields.map(({ ageHours, ...fields }, index) => {
    const reportedAtMs = NOW.getTime() - ageHours * 3_600_000;
    const [category] = fields.menuItemId.split('-');
    return { ...fields, id: `${index}`, category, reportedAtMs, date: BERLIN_DATE_FORMAT.format(reportedAtMs) };
  });
  return { ...createShopFixture({ id, ...municipality, ...derivePrices(reports, NOW).shopPrices }), reports };
}

function computeMedian(values: number[], minCount: number) {
  if (values.length < minCount) return null;
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return Math.round((sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2);
}

function computeDonerPrice(reports) {
  const donerReports = reports.filter((report) => report.category === 'doner');
  const ownerReports = donerReports.filter((report) => report.source === 'owner');
  const currentOwnerReports = ownerReports.filter(
    (report) =>
      !ownerReports.some((other) => other.menuItemId === report.menuItemId && other.reportedAtMs > report.reportedAtMs),
  );
  const pricesCents = (ownerReports.length > 0 ? currentOwnerReports : donerReports).map((report) => report.priceCents);
  return computeMedian(pricesCents, 1);
}

function computeExpectedPrices(shops, minShopCount: number) {
  function computePeriodMedian(isInPeriod) {
    const pricesCents = shops.flatMap((shop) => computeDonerPrice(shop.reports.filter(isInPeriod)) ?? []);
    return computeMedian(pricesCents, minShopCount);
  }

  return {
    priceCents: computePeriodMedian(({ date }) => date >= CUTOFF_DATE),
    trend: MONTHS.map((month) => ({ month, priceCents: computePeriodMedian(({ date }) => date.startsWith(month)) })),
  };
}

function getActualPrices({ priceCents, monthlyCents }) {
  return { priceCents, trend: listTrendPoints(monthlyCents, NOW) };
}

it.each([
  ['Germany', () => 'DE'],
  ['each state', (shop) => shop.state],
  ['each city', (shop) => shop.municipalityKey],
])('gives %s the medians of a direct computation from the price reports', (_level, getAreaId) => {
  const property = fc.property(shopsArbitrary, (shops) => {
    const indexedShops = shops.map((shop) => createIndexedShop(shop, MONTHS));

    const areas = computePriceIndex(indexedShops, MONTHS);

    for (const areaId of new Set(shops.map(getAreaId))) {
      const areaShops = shops.filter((shop) => getAreaId(shop) === areaId);
      expect(getActualPrices(areas.get(areaId))).toEqual(computeExpectedPrices(areaShops, 3));
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('gives each shop the prices of a direct computation from its price reports', () => {
  const property = fc.property(shopsArbitrary, (shops) => {
    for (const shop of shops) {
      expect(getActualPrices(createShopPriceArea(shop))).toEqual(computeExpectedPrices([shop], 1));
    }
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
