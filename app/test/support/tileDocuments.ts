import { createHash } from 'node:crypto';
import { buildTiles, TILE_FORMAT_VERSION, type ShopSummary } from '@drehpunkt/domain';

/** Returns the `shopTiles` documents that publish `shops`, by path, for the `documents` of `renderApp`. */
export function createTileDocuments(shops: ShopSummary[]) {
  const manifest = { formatVersion: TILE_FORMAT_VERSION, revision: 1, tiles: {} };
  const documents = {};
  for (const tile of buildTiles(shops)) {
    const version = createHash('md5').update(tile.payload).digest('base64url');
    manifest.tiles[tile.id] = { version, byteCount: tile.byteCount };
    documents[`shopTiles/${tile.id}`] = { ...tile, version, formatVersion: TILE_FORMAT_VERSION };
  }
  return { ...documents, 'shopTiles/manifest': manifest };
}
