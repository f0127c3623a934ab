import { computeMedianCents, parsePriceCents, priceTextSchema } from '../../src';

it.each(['7,50', '7.50', '7,5', '7,50 €', '€7.50', ' 7,50\u00A0EUR ', '٧٫٥٠', '७.५०', '\u200F7.50 €'])(
  'parses %j as 750 cents',
  (text) => {
    expect(parsePriceCents(text)).toBe(750);
  },
);

it.each(['7', '7,', '7,-', '7 Euro'])('parses %j as 700 cents', (text) => {
  expect(parsePriceCents(text)).toBe(700);
});

it.each(['7,505', '7,5,0', '1e1', '-7', '7 50', ',', ''])('does not parse %j', (text) => {
  expect(parsePriceCents(text)).toBeNull();
});

it.each([
  ['7,505', 'invalid-price'],
  ['0,49', 'price-out-of-range'],
  ['50,01', 'price-out-of-range'],
])('refuses the price text %j with %s', (text, expected) => {
  expect(() => priceTextSchema.validateSync(text)).toThrow(expected);
});

it.each(['', '0,50', '50'])('accepts the price text %j', (text) => {
  expect(priceTextSchema.isValidSync(text)).toBe(true);
});

it.each([
  [[], null],
  [[1000, 650, 700], 700],
  [[700, 751], 726],
])('computes the median of %j as %j', (pricesCents, expected) => {
  expect(computeMedianCents(pricesCents)).toBe(expected);
});
