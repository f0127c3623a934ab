import fc from 'fast-check';
import {
  buildShopGrid,
  createCatalogShop,
  createShopCell,
  getExpansionBounds,
  isWithinBounds,
  mergeShopCells,
} from '../../src';
import { createShopSummaryFixture } from '../fixtures';

const BOUNDS = { south: 52.44, west: 13.35, north: 52.56, east: 13.45 };

function createShopAt(lat: number, lng: number, id = 'shop-1') {
  return createCatalogShop(createShopSummaryFixture({ id, lat, lng }));
}

function buildGrid(shops, bounds = BOUNDS, isMatch = (_shop) => true) {
  return buildShopGrid(shops, { bounds, widthDp: 390 }, isMatch);
}

/** 10,000 shops, 0.003° apart, that extend past `BOUNDS` on every side. */
const DENSE_SHOPS = Array.from({ length: 10_000 }, (_, index) =>
  createShopAt(52.35 + Math.floor(index / 100) * 0.003, 13.25 + (index % 100) * 0.003, `shop-${index}`),
);

it('places a single shop at its own position', () => {
  const shop = createShopAt(52.5, 13.4);

  expect(buildGrid([shop]).cells).toEqual([{ lat: 52.5, lng: 13.4, shops: [shop] }]);
});

it('draws a shop just outside the viewport without counting it', () => {
  expect(buildGrid([createShopAt(52.5, 13.451)])).toMatchObject({ cells: [{ lng: 13.451 }], matchCount: 0 });
});

it('omits a shop far outside the viewport', () => {
  expect(buildGrid([createShopAt(52.5, 13.6)]).cells).toEqual([]);
});

it('counts a shop that fails the filter without drawing it', () => {
  expect(buildGrid([createShopAt(52.5, 13.4)], BOUNDS, () => false)).toEqual({
    cells: [],
    matchCount: 0,
    shopCount: 1,
  });
});

it.each([
  [100, 100],
  [101, 1],
])('puts %i neighbouring shops into %i cells', (shopCount, expected) => {
  expect(buildGrid(Array(shopCount).fill(createShopAt(52.5, 13.4))).cells).toHaveLength(expected);
});

it('puts every visible shop into exactly one cell', () => {
  const listVisibleIds = (shops) => shops.filter((shop) => isWithinBounds(shop, BOUNDS)).map((shop) => shop.id);

  const drawnShops = buildGrid(DENSE_SHOPS).cells.flatMap((cell) => cell.shops);

  expect(listVisibleIds(drawnShops).sort()).toEqual(listVisibleIds(DENSE_SHOPS).sort());
});

it('yields at most 150 cells for a phone at any zoom', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.01, max: 0.2, noNaN: true }), (widthDegrees) => {
      const bounds = { south: 52.4, west: 13.3, north: 52.4 + widthDegrees * 1.19, east: 13.3 + widthDegrees };

      expect(buildGrid(DENSE_SHOPS, bounds).cells.length).toBeLessThanOrEqual(150);
    }),
  );
});

it('keeps the cell at the centre unchanged after a pan', () => {
  const findCenterCell = ({ cells }) => cells.find((cell) => cell.shops.includes(DENSE_SHOPS[5050]));

  const pannedGrid = buildGrid(DENSE_SHOPS, { ...BOUNDS, west: 13.363, east: 13.463 });

  expect(findCenterCell(pannedGrid)).toEqual(findCenterCell(buildGrid(DENSE_SHOPS)));
});

it('places merged cells at the mean position of their shops', () => {
  const shop = createShopAt(52, 13);

  const merged = mergeShopCells([
    { lat: 52, lng: 13, shops: [shop, shop, shop] },
    { lat: 56, lng: 9, shops: [shop] },
  ]);

  expect(merged).toEqual({ lat: 53, lng: 12, shops: [shop, shop, shop, shop] });
});

it('has no expansion for shops that are 20 m apart', () => {
  const cell = mergeShopCells([createShopAt(52.5, 13.4), createShopAt(52.50018, 13.4)].map(createShopCell));

  expect(getExpansionBounds(cell)).toBeNull();
});

it.each([
  [52.5003, 13.4],
  [52.5, 13.4005],
  [53.5, 10],
])('splits a cell within its expansion bounds when the last shop is at %d, %d', (lat, lng) => {
  const shops = [...Array(100).fill(createShopAt(52.5, 13.4)), createShopAt(lat, lng)];

  const bounds = getExpansionBounds(mergeShopCells(shops.map(createShopCell)));

  expect(buildGrid(shops, bounds)).toMatchObject({ cells: [{}, {}], matchCount: 101 });
});
