import { areBoundsIntersecting, DAY_MS, type Bounds } from '@drehpunkt/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LoadedTile, PublishedTile } from './tileStore';

/** About 140 km. A wider view shows clusters only, in which a changed price cannot be seen. */
const MAX_NARROW_VIEW_DEGREES = 2;

interface FreshnessState {
  /** When the manifest last confirmed the loaded version of each tile. */
  verifiedAtMsByTileId: Record<string, number>;
}

export const useFreshnessStore = create<FreshnessState>()(
  persist((): FreshnessState => ({ verifiedAtMsByTileId: {} }), {
    name: 'tileFreshness',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function getVerifiedAtMs(tileId: string): number {
  return useFreshnessStore.getState().verifiedAtMsByTileId[tileId] ?? 0;
}

function getVersionsById(tiles: PublishedTile[]): Map<string, string> {
  return new Map(tiles.map((tile) => [tile.id, tile.version]));
}

export function recordVerification(publishedTiles: PublishedTile[], loadedTiles: LoadedTile[], atMs: number): void {
  const publishedVersions = getVersionsById(publishedTiles);
  const verifiedAtMsByTileId: Record<string, number> = {};
  for (const { id, version } of loadedTiles) {
    verifiedAtMsByTileId[id] = publishedVersions.get(id) === version ? atMs : getVerifiedAtMs(id) || atMs;
  }
  useFreshnessStore.setState({ verifiedAtMsByTileId });
}

/** Returns the verification time of the least recently verified of `tiles`, or `null` when none has one. */
export function useOldestVerificationMs(tiles: LoadedTile[]): number | null {
  return useFreshnessStore(({ verifiedAtMsByTileId }) => {
    const timesMs = tiles.flatMap((tile) => verifiedAtMsByTileId[tile.id] ?? []);
    return timesMs.length > 0 ? Math.min(...timesMs) : null;
  });
}

export function selectTilesInBounds<Tile extends PublishedTile>(tiles: Tile[], bounds: Bounds): Tile[] {
  return tiles.filter((tile) => areBoundsIntersecting(tile.bounds, bounds));
}

/** Returns the published tiles that are not loaded in their current version. */
export function selectOutdatedTiles(publishedTiles: PublishedTile[], loadedTiles: LoadedTile[]): PublishedTile[] {
  const loadedVersions = getVersionsById(loadedTiles);
  return publishedTiles.filter((tile) => loadedVersions.get(tile.id) !== tile.version);
}

/** A narrow view needs every outdated tile. A wide view needs the missing ones, and the changed ones once a day. */
export function selectTilesToFetch(
  publishedTiles: PublishedTile[],
  loadedTiles: LoadedTile[],
  bounds: Bounds,
  now: Date,
): PublishedTile[] {
  const outdatedTiles = selectOutdatedTiles(selectTilesInBounds(publishedTiles, bounds), loadedTiles);
  if (bounds.east - bounds.west <= MAX_NARROW_VIEW_DEGREES) return outdatedTiles;

  const loadedVersions = getVersionsById(loadedTiles);
  return outdatedTiles.filter(({ id }) => !loadedVersions.has(id) || now.getTime() - getVerifiedAtMs(id) >= DAY_MS);
}
