// A tile id is a geohash of three characters, followed by one quadrant letter per split.
// A fourth geohash character would split a tile into 32, and each tile costs a read.
import { BASE32, BITS_PER_CHAR, geohashForLocation } from 'geofire-common';
import type { Bounds, Coordinates } from '../common';

export const ROOT_TILE_ID_LENGTH = 3;
/** A tile of about 1 m. */
export const MAX_TILE_ID_LENGTH = 20;
/** South-west, south-east, north-west, north-east. */
const QUADRANTS = 'ABCD';
const EAST_BIT = 1;
const NORTH_BIT = 2;

function halveLongitude(bounds: Bounds, isEast: boolean): void {
  bounds[isEast ? 'west' : 'east'] = (bounds.west + bounds.east) / 2;
}

function halveLatitude(bounds: Bounds, isNorth: boolean): void {
  bounds[isNorth ? 'south' : 'north'] = (bounds.south + bounds.north) / 2;
}

export function getTileBounds(tileId: string): Bounds {
  const bounds = { south: -90, west: -180, north: 90, east: 180 };
  // Each bit of a geohash halves the area, alternating between longitude and latitude.
  let isLongitudeBit = true;
  for (const character of tileId.slice(0, ROOT_TILE_ID_LENGTH)) {
    for (let bit = BITS_PER_CHAR - 1; bit >= 0; bit--) {
      const halveBounds = isLongitudeBit ? halveLongitude : halveLatitude;
      halveBounds(bounds, (BASE32.indexOf(character) & (1 << bit)) !== 0);
      isLongitudeBit = !isLongitudeBit;
    }
  }
  for (const quadrant of tileId.slice(ROOT_TILE_ID_LENGTH)) {
    halveLongitude(bounds, (QUADRANTS.indexOf(quadrant) & EAST_BIT) !== 0);
    halveLatitude(bounds, (QUADRANTS.indexOf(quadrant) & NORTH_BIT) !== 0);
  }
  return bounds;
}

export function computeTileId({ lat, lng }: Coordinates, idLength: number): string {
  let tileId = geohashForLocation([lat, lng], ROOT_TILE_ID_LENGTH);
  while (tileId.length < idLength) {
    const { south, west, north, east } = getTileBounds(tileId);
    tileId += QUADRANTS.charAt((lng > (west + east) / 2 ? EAST_BIT : 0) | (lat > (south + north) / 2 ? NORTH_BIT : 0));
  }
  return tileId;
}

/** Returns the tile of `tileIds` that contains `position`, or else the largest new tile that overlaps none of them. */
export function findTileId(tileIds: readonly string[], position: Coordinates): string {
  for (let idLength = ROOT_TILE_ID_LENGTH; ; idLength++) {
    const prefix = computeTileId(position, idLength);
    const isSplit = tileIds.some((tileId) => tileId.length > idLength && tileId.startsWith(prefix));
    if (!isSplit) return prefix;
  }
}
