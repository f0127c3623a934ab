import { computeDistanceMeters, type Bounds, type Coordinates } from '../common';
import type { ShopPredicate } from '../filters';
import type { ShopSummary } from '../shops';
import type { CatalogShop } from '../tiles';
import { computeEnclosingBounds, createBoundsAround, getBoundsCenter } from './bounds';

const MIN_CELL_SIZE_DP = 64;
/** Up to this many shops each get a cell of their own, so that only overlapping pins hide their prices in a cluster. */
const MAX_UNGROUPED_SHOP_COUNT = 100;
/** cos(51°): on a Mercator map, cells with this ratio of degrees are square within 10% throughout Germany. */
const CELL_ASPECT_RATIO = 0.63;
/** Pins that are closer than this overlap even at street zoom. */
const MIN_SEPARABLE_DISTANCE_METERS = 30;
/** The visible radius after zooming into a cell, relative to the diagonal of its shops. */
const EXPANSION_RADIUS_FACTOR = 0.65;

/** One marker: at least one shop, placed at the mean position of its shops. */
export interface ShopCell extends Coordinates {
  shops: ShopSummary[];
}

interface Viewport {
  bounds: Bounds;
  widthDp: number;
}

export interface ShopGrid {
  /** The non-empty cells that intersect the viewport. They extend up to one cell past its edges. */
  cells: ShopCell[];
  /** Shops in the viewport that match the filter. */
  matchCount: number;
  /** Shops in the viewport, whether they match or not. */
  shopCount: number;
}

interface CellSums {
  latSum: number;
  lngSum: number;
  shops: ShopSummary[];
}

/** Cells are 64 to 128 dp wide. Their size is a power-of-two fraction of the globe, so a pan does not move them. */
function getCellWidthDegrees({ bounds, widthDp }: Viewport): number {
  const minWidthDegrees = ((bounds.east - bounds.west) / widthDp) * MIN_CELL_SIZE_DP;
  return 360 / 2 ** Math.floor(Math.log2(360 / minWidthDegrees));
}

/** Runs on every pan and filter change, for up to all shops, so the loop calls nothing but `isMatch`. */
export function buildShopGrid(shops: readonly CatalogShop[], viewport: Viewport, isMatch: ShopPredicate): ShopGrid {
  const { south, west, north, east } = viewport.bounds;
  const cellWidth = getCellWidthDegrees(viewport);
  const cellHeight = cellWidth * CELL_ASPECT_RATIO;
  const gridSouth = Math.floor(south / cellHeight) * cellHeight;
  const gridWest = Math.floor(west / cellWidth) * cellWidth;
  const gridNorth = Math.ceil(north / cellHeight) * cellHeight;
  const gridEast = Math.ceil(east / cellWidth) * cellWidth;
  const columnCount = Math.round((gridEast - gridWest) / cellWidth);

  const sumsByCellIndex: CellSums[] = [];
  let matchCount = 0;
  let shopCount = 0;
  for (const shop of shops) {
    const { lat, lng } = shop;
    if (lng < gridWest || lng >= gridEast || lat < gridSouth || lat >= gridNorth) continue;

    const isVisible = lat >= south && lat <= north && lng >= west && lng <= east;
    if (isVisible) shopCount++;
    if (!isMatch(shop)) continue;
    if (isVisible) matchCount++;

    // Both quotients are non-negative, so `| 0` rounds down.
    const cellIndex = (((lat - gridSouth) / cellHeight) | 0) * columnCount + (((lng - gridWest) / cellWidth) | 0);
    const sums = (sumsByCellIndex[cellIndex] ??= { latSum: 0, lngSum: 0, shops: [] });
    sums.latSum += lat;
    sums.lngSum += lng;
    sums.shops.push(shop);
  }

  return { cells: createCells(Object.values(sumsByCellIndex)), matchCount, shopCount };
}

function createCells(cellSums: CellSums[]): ShopCell[] {
  const totalShopCount = cellSums.reduce((count, { shops }) => count + shops.length, 0);
  if (totalShopCount <= MAX_UNGROUPED_SHOP_COUNT) return cellSums.flatMap(({ shops }) => shops.map(createShopCell));
  return cellSums.map(({ latSum, lngSum, shops }) => ({
    lat: latSum / shops.length,
    lng: lngSum / shops.length,
    shops,
  }));
}

export function createShopCell(shop: ShopSummary): ShopCell {
  return { lat: shop.lat, lng: shop.lng, shops: [shop] };
}

/** `cells` must not be empty. */
export function mergeShopCells(cells: readonly ShopCell[]): ShopCell {
  return cells.reduce((merged, cell) => {
    const weight = cell.shops.length / (merged.shops.length + cell.shops.length);
    return {
      lat: merged.lat + (cell.lat - merged.lat) * weight,
      lng: merged.lng + (cell.lng - merged.lng) * weight,
      shops: merged.shops.concat(cell.shops),
    };
  });
}

/** Returns the area to show so that the cell splits, or `null` when its shops are too close to split at any zoom. */
export function getExpansionBounds(cell: ShopCell): Bounds | null {
  const bounds = computeEnclosingBounds(cell.shops);
  const diagonalMeters = computeDistanceMeters(
    { lat: bounds.south, lng: bounds.west },
    { lat: bounds.north, lng: bounds.east },
  );
  if (diagonalMeters < MIN_SEPARABLE_DISTANCE_METERS) return null;
  return createBoundsAround(getBoundsCenter(bounds), diagonalMeters * EXPANSION_RADIUS_FACTOR);
}
