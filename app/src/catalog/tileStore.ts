import {
  AppError,
  decodeTilePayload,
  getTileBounds,
  TILE_FORMAT_VERSION,
  type Bounds,
  type CatalogShop,
  type ShopTile,
  type TileManifest,
} from '@drehpunkt/domain';
import { create } from 'zustand';

export interface PublishedTile extends Pick<ShopTile, 'id' | 'version' | 'byteCount'> {
  bounds: Bounds;
}

export interface LoadedTile extends PublishedTile {
  shops: CatalogShop[];
}

interface TileState {
  /** True once the tiles of the device's cache are in `loadedTiles`. */
  isRestored: boolean;
  /** They never overlap. */
  loadedTiles: LoadedTile[];
  /** The manifest's tiles; `null` until the server has answered. */
  publishedTiles: PublishedTile[] | null;
  manifestError: Error | null;
  /** Incrementing it restarts the manifest listener. */
  manifestRetryCount: number;
  /** True from a restart of the manifest listener until its first snapshot or error. */
  isManifestPending: boolean;
}

export const useTileStore = create<TileState>()(() => ({
  isRestored: false,
  loadedTiles: [],
  publishedTiles: null,
  manifestError: null,
  manifestRetryCount: 0,
  isManifestPending: false,
}));

/** Throws when the tile is malformed or has another format version. */
export function decodeTile({ id, version, byteCount, formatVersion, payload }: ShopTile): LoadedTile {
  if (formatVersion !== TILE_FORMAT_VERSION) {
    throw new AppError('internal', `formatVersion of tile ${id} must be ${TILE_FORMAT_VERSION}, is ${formatVersion}`);
  }
  return { id, version, byteCount, bounds: getTileBounds(id), shops: decodeTilePayload(payload) };
}

function isOverlappedBy(tile: PublishedTile, otherTiles: PublishedTile[]): boolean {
  return otherTiles.some(({ id }) => id.startsWith(tile.id) || tile.id.startsWith(id));
}

/** Replaces older versions of `tiles`, and any tile that the server has since split or merged into them. */
export function addLoadedTiles(tiles: LoadedTile[]): void {
  useTileStore.setState(({ loadedTiles }) => ({
    loadedTiles: [...loadedTiles.filter((tile) => !isOverlappedBy(tile, tiles)), ...tiles],
  }));
}

/** Drops the loaded tiles whose area has no shops any more. An outdated tile stays until its successor arrives. */
export function applyManifest(manifest: TileManifest | null): void {
  const entries = manifest?.tiles ?? {};
  const publishedTiles = Object.entries(entries).map(([id, entry]) => ({ ...entry, id, bounds: getTileBounds(id) }));
  useTileStore.setState(({ loadedTiles }) => ({
    publishedTiles,
    loadedTiles: loadedTiles.filter((tile) => tile.id in entries || isOverlappedBy(tile, publishedTiles)),
  }));
}

export function retryManifest(): void {
  useTileStore.setState((state) => ({ manifestRetryCount: state.manifestRetryCount + 1, isManifestPending: true }));
}

export function findTileShop(tiles: LoadedTile[], shopId: string): CatalogShop | null {
  for (const tile of tiles) {
    const shop = tile.shops.find(({ id }) => id === shopId);
    if (shop) return shop;
  }
  return null;
}
