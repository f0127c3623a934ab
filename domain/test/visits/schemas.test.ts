import { isVisitTimeInFuture, logVisitSchema } from '../../src';
import { NOW } from '../fixtures';

const REQUEST = { id: 'visit-1', shopId: 'shop-1', menuItemId: 'doner-veal', stars: 4, visitedAtMs: NOW.getTime() };

it('fills in the optional fields', () => {
  expect(logVisitSchema.validateSync(REQUEST)).toEqual({ ...REQUEST, priceCents: null, comment: '', photoIds: [] });
});

it.each([
  ['lower', { stars: 1, priceCents: 50, visitedAtMs: Date.parse('2020-01-01T00:00+01:00') }],
  ['upper', { stars: 5, priceCents: 5000, comment: 'x'.repeat(1000), photoIds: [...'abcde'] }],
])('accepts the %s bounds', (_description, fields) => {
  expect(logVisitSchema.isValidSync({ ...REQUEST, ...fields })).toBe(true);
});

it.each([
  ['0 stars', 'stars-required', { stars: 0 }],
  ['6 stars', 'stars-required', { stars: 6 }],
  ['half stars', 'stars-required', { stars: 3.5 }],
  ['no menu item', 'required', { menuItemId: null }],
  ['49 cents', 'price-out-of-range', { priceCents: 49 }],
  ['5,001 cents', 'price-out-of-range', { priceCents: 5001 }],
  ['1,001 characters', 'text-too-long', { comment: 'x'.repeat(1001) }],
  ['6 photos', 'too-many-photos', { photoIds: [...'abcdef'] }],
  ['a repeated photo', 'invalid-request', { photoIds: ['a', 'a'] }],
  ['a time before 2020', 'invalid-date', { visitedAtMs: Date.parse('2019-12-31T23:59+01:00') }],
  ['an id with a slash', 'invalid-request', { id: 'a/b' }],
])('refuses %s with %s', (_description, code, fields) => {
  expect(() => logVisitSchema.validateSync({ ...REQUEST, ...fields })).toThrow(code);
});

it.each([
  [300_000, false],
  [300_001, true],
])('a time %i ms ahead is in the future: %s', (offsetMs, expected) => {
  expect(isVisitTimeInFuture(NOW.getTime() + offsetMs, NOW)).toBe(expected);
});
