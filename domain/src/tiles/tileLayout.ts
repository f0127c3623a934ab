import { BASE32, BITS_PER_CHAR, GEOHASH_PRECISION, geohashForLocation } from 'geofire-common';
import { groupBy, type Bounds, type Coordinates } from '../common';
import type { ShopSummary } from '../shops';
import { encodeTilePayload } from './tileFormat';

/** Not a geohash, because the geohash alphabet has no `a` or `i`. */
export const TILE_MANIFEST_ID = 'manifest';
export const ROOT_TILE_PRECISION = 3;

const MAX_SHOPS_PER_TILE = 2000;
/** Leaves room for the other fields within Firestore's 1 MiB per document. */
const MAX_PAYLOAD_BYTES = 1_000_000;

export interface EncodedTile {
  /** The geohash of the tile's area. */
  id: string;
  payload: string;
  /** The size of `payload` in UTF-8. */
  byteCount: number;
}

/** The document `shopTiles/{id}`. */
export interface ShopTile extends EncodedTile {
  formatVersion: number;
  /** A hash of `payload`. */
  version: string;
}

/** The document `shopTiles/manifest`. Its tiles never overlap, and an area without shops has none. */
export interface TileManifest {
  formatVersion: number;
  /** Increases with every publication. */
  revision: number;
  tiles: Record<string, Pick<ShopTile, 'version' | 'byteCount'>>;
}

export function groupShopsByGeohash(shops: readonly ShopSummary[], precision: number): Map<string, ShopSummary[]> {
  return groupBy(shops, ({ lat, lng }) => geohashForLocation([lat, lng], precision));
}

/** Returns one tile per geohash of length `precision`, and tiles of a higher precision where one would be too large. */
export function buildTiles(shops: readonly ShopSummary[], precision = ROOT_TILE_PRECISION): EncodedTile[] {
  const canSplit = precision < GEOHASH_PRECISION;

  return [...groupShopsByGeohash(shops, precision)].flatMap(([id, tileShops]) => {
    if (canSplit && tileShops.length > MAX_SHOPS_PER_TILE) return buildTiles(tileShops, precision + 1);

    // A fixed order gives equal content an equal payload, and so an equal version.
    const payload = encodeTilePayload(tileShops.sort((first, second) => (first.id < second.id ? -1 : 1)));
    const byteCount = new TextEncoder().encode(payload).length;
    if (canSplit && byteCount > MAX_PAYLOAD_BYTES) return buildTiles(tileShops, precision + 1);
    return [{ id, payload, byteCount }];
  });
}

/** Returns the tile of `tileIds` that contains `position`, or else the largest new tile that overlaps none of them. */
export function findTileId(tileIds: readonly string[], { lat, lng }: Coordinates): string {
  const geohash = geohashForLocation([lat, lng]);
  for (let precision = ROOT_TILE_PRECISION; precision < geohash.length; precision++) {
    const prefix = geohash.slice(0, precision);
    const isSplit = tileIds.some((tileId) => tileId.length > precision && tileId.startsWith(prefix));
    if (!isSplit) return prefix;
  }
  return geohash;
}

/** Each bit of a geohash halves the area, alternating between longitude and latitude. */
export function getTileBounds(tileId: string): Bounds {
  const bounds = { south: -90, west: -180, north: 90, east: 180 };
  let isLongitudeBit = true;
  for (const character of tileId) {
    for (let bit = BITS_PER_CHAR - 1; bit >= 0; bit--) {
      const isUpperHalf = (BASE32.indexOf(character) & (1 << bit)) !== 0;
      if (isLongitudeBit) bounds[isUpperHalf ? 'west' : 'east'] = (bounds.west + bounds.east) / 2;
      else bounds[isUpperHalf ? 'south' : 'north'] = (bounds.south + bounds.north) / 2;
      isLongitudeBit = !isLongitudeBit;
    }
  }
  return bounds;
}
