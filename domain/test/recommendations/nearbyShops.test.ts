import { computeLocalPrices, countPricesByBin, listFirstShops } from '../../src';
import { createShopAtDistance, ORIGIN } from './shopsAtDistance';

function listSortedIds(shops, order, limit = 10) {
  return listFirstShops(shops, ORIGIN, order, limit).map(({ shop }) => shop.id);
}

describe('listFirstShops', () => {
  it.each([
    ['distance', ['100m', '200m']],
    ['rating', ['300m', '100m']],
    ['price', ['900000m', '100m']],
  ])('keeps the first two by %s', (order, expected) => {
    const shops = [
      createShopAtDistance(900_000, { priceCents: 700 }),
      createShopAtDistance(200),
      createShopAtDistance(300, { ratingAvg: 4, ratingCount: 2 }),
      createShopAtDistance(100),
    ];

    expect(listSortedIds(shops, order, 2)).toEqual(expected);
  });

  it('sorts by distance, nearest first', () => {
    const shops = [900, 100, 400_000].map((distanceMeters) => createShopAtDistance(distanceMeters));

    expect(listSortedIds(shops, 'distance')).toEqual(['100m', '900m', '400000m']);
  });

  it('ranks 200 ratings of 4.8 above one of 5', () => {
    const shops = [
      createShopAtDistance(100, { ratingAvg: 5, ratingCount: 1 }),
      createShopAtDistance(200, { ratingAvg: 4.8, ratingCount: 200 }),
    ];

    expect(listSortedIds(shops, 'rating')).toEqual(['200m', '100m']);
  });

  it('ranks an unrated shop below a badly rated one', () => {
    const shops = [createShopAtDistance(100), createShopAtDistance(200, { ratingAvg: 1, ratingCount: 9 })];

    expect(listSortedIds(shops, 'rating')).toEqual(['200m', '100m']);
  });

  it('sorts by price, with unpriced shops last', () => {
    const shops = [
      createShopAtDistance(100),
      createShopAtDistance(200, { priceCents: 1000 }),
      createShopAtDistance(300, { priceCents: 650 }),
    ];

    expect(listSortedIds(shops, 'price')).toEqual(['300m', '200m', '100m']);
  });

  it.each([700, null])('puts the nearer of two shops with the price %s first', (priceCents) => {
    const shops = [createShopAtDistance(900, { priceCents }), createShopAtDistance(100, { priceCents })];

    expect(listSortedIds(shops, 'price')).toEqual(['100m', '900m']);
  });
});

describe('computeLocalPrices', () => {
  it('takes the median of the priced shops within 5 km', () => {
    const shops = [
      createShopAtDistance(10),
      createShopAtDistance(100, { priceCents: 700 }),
      createShopAtDistance(4999, { priceCents: 800 }),
      createShopAtDistance(5001, { priceCents: 2000 }),
    ];

    expect(computeLocalPrices(shops, ORIGIN)).toEqual({ medianCents: 750, pricesCents: [700, 800] });
  });

  it('returns null without a priced shop', () => {
    expect(computeLocalPrices([createShopAtDistance(10)], ORIGIN)).toBeNull();
  });
});

describe('countPricesByBin', () => {
  it('includes the upper limit of a bin', () => {
    expect(countPricesByBin([700, 701, 750, 751], 700, 3)).toEqual([1, 2, 1]);
  });

  it('counts prices outside the range in the outer bins', () => {
    expect(countPricesByBin([50, 5000], 700, 3)).toEqual([1, 0, 1]);
  });
});
