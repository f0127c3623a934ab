import { buildTiles, findTileId, getTileBounds } from '../../src';
import { createShopSummaryFixture } from '../fixtures';

/** Alternates between the quadrants u33A and u33B. */
function createBerlinShops(shopCount: number, name = 'Kanal Grill') {
  return Array.from({ length: shopCount }, (_, index) =>
    createShopSummaryFixture({ id: `shop-${index}`, name, lng: index % 2 ? 13.5 : 13.2 }),
  );
}

it.each([
  [2000, ['u33']],
  [2001, ['u33A', 'u33B']],
])('puts %i shops into the tiles %j', (shopCount, expected) => {
  expect(buildTiles(createBerlinShops(shopCount)).map((tile) => tile.id)).toEqual(expected);
});

it('splits a tile whose UTF-8 payload would not fit into a document', () => {
  const tiles = buildTiles(createBerlinShops(2000, 'ड'.repeat(160)));

  expect(tiles.map((tile) => tile.id)).toEqual(['u33A', 'u33B']);
});

it('stops splitting when all shops share one coordinate', () => {
  const shops = createBerlinShops(2001).map((shop) => ({ ...shop, lng: 13.4 }));

  expect(buildTiles(shops)).toHaveLength(1);
});

it('builds the same payload for any order of shops', () => {
  expect(buildTiles(createBerlinShops(3).reverse())).toEqual(buildTiles(createBerlinShops(3)));
});

it.each([
  [[], 'u33'],
  [['u28', 'u33'], 'u33'],
  [['u33A', 'u33B'], 'u33B'],
  [['u33A'], 'u33B'],
  [['u33BA'], 'u33BC'],
])('assigns Kreuzberg among the tiles %j to %s', (tileIds, expected) => {
  expect(findTileId(tileIds, { lat: 52.4986, lng: 13.4185 })).toBe(expected);
});

it('computes the bounds of a geohash', () => {
  expect(getTileBounds('u33')).toEqual({ south: 52.03125, west: 12.65625, north: 53.4375, east: 14.0625 });
});

it('computes the bounds of a quadrant', () => {
  expect(getTileBounds('u33B')).toEqual({ south: 52.03125, west: 13.359375, north: 52.734375, east: 14.0625 });
});
