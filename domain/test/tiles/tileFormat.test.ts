import fc from 'fast-check';
import { createCatalogShop, decodeTilePayload, encodeTilePayload, MEATS, SAUCES } from '../../src';
import { createDailyHoursFixture, createShopSummaryFixture } from '../fixtures';

/** Released apps hold payloads like this one in their cache. */
const VERSION_1_PAYLOAD =
  '{"municipalities":[["11000000","Berlin","DE-BE"]],"intervals":[[4,"11:00","02:00"]],"hours":[[[0],["2027-01-01"]]],' +
  '"shops":[["shop-1","Kanal Grill",52.4986,13.4185,"Uferweg 12","10999",0,0,5,3,1,2,750,1,4.6,212,"photo-1"]]}';

const VERSION_1_SHOP = createShopSummaryFixture({
  street: 'Uferweg 12',
  postcode: '10999',
  hours: { intervals: [{ weekday: 4, opens: '11:00', closes: '02:00' }], closureDays: ['2027-01-01'] },
  meats: ['chicken', 'lamb'],
  sauces: ['garlic', 'herb'],
  halal: true,
  wifi: false,
  priceCents: 750,
  isPriceVerified: true,
  ratingAvg: 4.6,
  ratingCount: 212,
  coverPhotoId: 'photo-1',
});

const amenityArbitrary = fc.constantFrom(true, false, null);
const shopArbitrary = fc
  .record({
    name: fc.string({ unit: 'binary' }),
    city: fc.constantFrom('Berlin', 'Münster'),
    meats: fc.subarray([...MEATS]),
    sauces: fc.subarray([...SAUCES]),
    halal: amenityArbitrary,
    wifi: amenityArbitrary,
    cardPayment: amenityArbitrary,
    seating: amenityArbitrary,
    hours: fc.record({
      intervals: fc.subarray(createDailyHoursFixture('11:00', '02:00').intervals),
      closureDays: fc.subarray(['2027-01-01', '2027-12-24']),
    }),
    priceCents: fc.option(fc.integer({ min: 50, max: 5000 })),
    isPriceVerified: fc.boolean(),
  })
  .map(createShopSummaryFixture);

it('encodes format version 1', () => {
  expect(encodeTilePayload([VERSION_1_SHOP])).toBe(VERSION_1_PAYLOAD);
});

it('decodes format version 1', () => {
  expect(decodeTilePayload(VERSION_1_PAYLOAD)).toMatchObject([VERSION_1_SHOP]);
});

it('decodes what it has encoded', () => {
  fc.assert(
    fc.property(fc.array(shopArbitrary), (shops) => {
      expect(decodeTilePayload(encodeTilePayload(shops))).toEqual(shops.map(createCatalogShop));
    }),
  );
});

it.each([
  ['tuple element', '"photo-1"]', '"photo-1",7]'],
  ['meat', '0,0,5,3', '0,0,21,3'],
])('ignores a %s that a later release appended', (_, original, replacement) => {
  expect(decodeTilePayload(VERSION_1_PAYLOAD.replace(original, replacement))).toMatchObject([VERSION_1_SHOP]);
});

it.each([
  ['truncated', VERSION_1_PAYLOAD.slice(0, -5)],
  ['of another shape', '{"shops":1}'],
  ['missing a referenced row', VERSION_1_PAYLOAD.replace('"10999",0', '"10999",9')],
])('throws for a payload that is %s', (_, payload) => {
  expect(() => decodeTilePayload(payload)).toThrow();
});
