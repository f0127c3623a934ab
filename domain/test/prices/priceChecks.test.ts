import {
  derivePrices,
  getReferencePriceCents,
  isPriceAlertDue,
  isPriceOutlier,
  isUnusualFirstPrice,
  updateCurrentPrices,
} from '../../src';
import { NOW } from '../fixtures';
import { createReportFixture } from './reportFixtures';

it.each([
  [1200, 700, 1200],
  [null, 700, 700],
  [undefined, null, null],
])('with item price %s and döner price %s, the reference is %s', (itemCents, shopCents, expected) => {
  expect(getReferencePriceCents(itemCents, shopCents)).toBe(expected);
});

it.each([
  [2250, 750, false],
  [2251, 750, true],
  [250, 750, false],
  [249, 750, true],
  [5000, null, false],
])('isPriceOutlier(%i, %s) is %s', (priceCents, referenceCents, expected) => {
  expect(isPriceOutlier(priceCents, referenceCents)).toBe(expected);
});

it.each([
  [299, null, true],
  [300, null, false],
  [2000, null, false],
  [2001, null, true],
  [2001, 750, false],
])('isUnusualFirstPrice(%i, %s) is %s', (priceCents, referenceCents, expected) => {
  expect(isUnusualFirstPrice(priceCents, referenceCents)).toBe(expected);
});

it.each([
  [820, 800, true],
  [819, 800, false],
  [780, 800, true],
  [781, 800, false],
  [800, null, true],
])('isPriceAlertDue(%i, %s) is %s', (priceCents, announcedCents, expected) => {
  expect(isPriceAlertDue(priceCents, announcedCents)).toBe(expected);
});

describe('updateCurrentPrices', () => {
  const reports = [createReportFixture({ priceCents: 700 })];
  const previous = { ...derivePrices(reports, NOW).shopPrices, priceChange: { deltaCents: 50, date: '2027-01-01' } };

  it('keeps the last change while the price stays the same', () => {
    expect(updateCurrentPrices(previous, reports, NOW).priceChange).toEqual({ deltaCents: 50, date: '2027-01-01' });
  });

  it('keeps the announced price when the price expires', () => {
    expect(updateCurrentPrices(previous, [], NOW)).toMatchObject({ price: null, announcedPriceCents: 700 });
  });
});
