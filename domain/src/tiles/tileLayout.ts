import { groupBy } from '../common';
import type { ShopSummary } from '../shops';
import { encodeTilePayload } from './tileFormat';
import { computeTileId, MAX_TILE_ID_LENGTH, ROOT_TILE_ID_LENGTH } from './tileIds';

/** Not a tile id, because the geohash alphabet has no `a` or `i`. */
export const TILE_MANIFEST_ID = 'manifest';

const MAX_SHOPS_PER_TILE = 2000;
/** Leaves room for the other fields within Firestore's 1 MiB per document. */
const MAX_PAYLOAD_BYTES = 1_000_000;

export interface EncodedTile {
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

export function groupShopsByTileId(shops: readonly ShopSummary[], idLength: number): Map<string, ShopSummary[]> {
  return groupBy(shops, (shop) => computeTileId(shop, idLength));
}

/** Returns one tile per id of `idLength`, and splits each that would be too large into its quadrants. */
export function buildTiles(shops: readonly ShopSummary[], idLength = ROOT_TILE_ID_LENGTH): EncodedTile[] {
  const canSplit = idLength < MAX_TILE_ID_LENGTH;

  return [...groupShopsByTileId(shops, idLength)].flatMap(([id, tileShops]) => {
    if (canSplit && tileShops.length > MAX_SHOPS_PER_TILE) return buildTiles(tileShops, idLength + 1);

    // A fixed order gives equal content an equal payload, and so an equal version.
    const payload = encodeTilePayload(tileShops.sort((first, second) => (first.id < second.id ? -1 : 1)));
    const byteCount = new TextEncoder().encode(payload).length;
    if (canSplit && byteCount > MAX_PAYLOAD_BYTES) return buildTiles(tileShops, idLength + 1);
    return [{ id, payload, byteCount }];
  });
}
