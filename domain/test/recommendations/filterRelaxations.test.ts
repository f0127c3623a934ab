import { createCatalogShop, EMPTY_FILTER, listFilterRelaxations } from '../../src';
import { createShopSummaryFixture, NOW } from '../fixtures';

function listRelaxations(filter, ...shops) {
  const catalogShops = shops.map((shop) => createCatalogShop(createShopSummaryFixture(shop)));
  return listFilterRelaxations(catalogShops, { ...EMPTY_FILTER, ...filter }, NOW);
}

it('offers each condition that excludes shops, with the most shops first', () => {
  const cheapShop = { meats: ['veal'], priceCents: 500 };

  const relaxations = listRelaxations(
    { meats: ['lamb'], maxPriceCents: 600 },
    { meats: ['lamb'], priceCents: 800 },
    cheapShop,
    cheapShop,
  );

  expect(relaxations).toEqual([
    { dropped: 'meats', shopCount: 2, filter: { ...EMPTY_FILTER, maxPriceCents: 600 } },
    { dropped: 'price', shopCount: 1, filter: { ...EMPTY_FILTER, meats: ['lamb'] } },
  ]);
});

it.each([
  ['wifi', { amenities: ['halal', 'wifi'] }],
  ['openNow', { amenities: ['halal'], isOpenNow: true }],
  ['sauces', { amenities: ['halal'], sauces: ['mango', 'curry'] }],
])('offers to drop only %s when the shop meets the other condition', (dropped, filter) => {
  expect(listRelaxations(filter, { halal: true })).toEqual([
    { dropped, shopCount: 1, filter: { ...EMPTY_FILTER, amenities: ['halal'] } },
  ]);
});

it('offers to drop all conditions when no single one gives a shop', () => {
  expect(listRelaxations({ meats: ['lamb'], isOpenNow: true }, {})).toEqual([
    { dropped: 'all', shopCount: 1, filter: EMPTY_FILTER },
  ]);
});

it('offers nothing for an area without shops', () => {
  expect(listRelaxations({ isOpenNow: true })).toEqual([]);
});
