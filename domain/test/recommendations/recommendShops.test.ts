import { recommendShops, UNKNOWN_HOURS } from '../../src';
import { createDailyHoursFixture, createHoursFixture, NOW } from '../fixtures';
import { createShopAtDistance, ORIGIN } from './shopsAtDistance';

const SATURDAY = 5;

function getReasonsById(...shops) {
  return Object.fromEntries(recommendShops(shops, ORIGIN, NOW).map(({ shop, reasons }) => [shop.id, reasons]));
}

it('recommends the nearest, the cheapest and the best rated shop', () => {
  const reasonsById = getReasonsById(
    createShopAtDistance(100, { priceCents: 800 }),
    createShopAtDistance(200, { priceCents: 600 }),
    createShopAtDistance(300, { ratingAvg: 5, ratingCount: 1 }),
    createShopAtDistance(400, { ratingAvg: 4.8, ratingCount: 200 }),
  );

  expect(reasonsById).toEqual({ '100m': ['distance'], '200m': ['price'], '400m': ['rating'] });
});

it('lists a shop once with all its reasons', () => {
  const shop = createShopAtDistance(100, { priceCents: 600, ratingAvg: 4, ratingCount: 3 });

  expect(getReasonsById(shop, createShopAtDistance(200))).toEqual({ '100m': ['distance', 'price', 'rating'] });
});

it('names no cheapest or best rated shop without prices and ratings', () => {
  expect(getReasonsById(createShopAtDistance(100))).toEqual({ '100m': ['distance'] });
});

it.each([
  [0, 1],
  [639, 10],
  [641, 11],
  [1279, 20],
])('estimates a walk of %i m at %i minutes', (distanceMeters, walkingMinutes) => {
  expect(recommendShops([createShopAtDistance(distanceMeters)], ORIGIN, NOW)).toMatchObject([{ walkingMinutes }]);
});

it('excludes a shop beyond a 20-minute walk', () => {
  expect(getReasonsById(createShopAtDistance(1281))).toEqual({});
});

it('excludes a shop with unknown hours', () => {
  expect(getReasonsById(createShopAtDistance(100, { hours: UNKNOWN_HOURS }))).toEqual({});
});

it.each([
  ['11:00', '13:21', 'distance'],
  ['11:00', '13:20', 'opensNext'],
  ['13:10', '22:00', 'distance'],
  ['13:11', '22:00', 'opensNext'],
])('for an arrival at 13:10 and the hours %s–%s gives the reason %s', (opens, closes, expected) => {
  const shop = createShopAtDistance(600, { hours: createDailyHoursFixture(opens, closes) });

  expect(getReasonsById(shop)).toEqual({ '600m': [expected] });
});

it('treats a shop with a break just after arrival as closed', () => {
  const hours = createHoursFixture(
    { weekday: SATURDAY, opens: '11:00', closes: '13:12' },
    { weekday: SATURDAY, opens: '13:18', closes: '22:00' },
  );

  expect(getReasonsById(createShopAtDistance(600, { hours }))).toEqual({ '600m': ['opensNext'] });
});

describe('when nothing is open', () => {
  it('returns the shop that opens first', () => {
    const reasonsById = getReasonsById(
      createShopAtDistance(100, { hours: createDailyHoursFixture('18:00', '22:00') }),
      createShopAtDistance(900, { hours: createDailyHoursFixture('15:00', '22:00') }),
    );

    expect(reasonsById).toEqual({ '900m': ['opensNext'] });
  });

  it('returns the nearer of two shops that open at the same time', () => {
    const hours = createDailyHoursFixture('15:00', '22:00');

    const reasonsById = getReasonsById(createShopAtDistance(900, { hours }), createShopAtDistance(100, { hours }));

    expect(reasonsById).toEqual({ '100m': ['opensNext'] });
  });
});
