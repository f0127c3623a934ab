import type { Bounds } from '@drehpunkt/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { fetchTile } from '../api/tiles';
import { useServices } from '../services/appServices';
import { getMapCenter } from './mapStore';
import { writeCachedTiles } from './tileCache';
import { selectTilesInBounds, selectTilesToFetch } from './tileFreshness';
import { addLoadedTiles, decodeTile, retryManifest, useTileStore, type LoadedTile } from './tileStore';
import { useNow } from './useNow';

/** Few enough to arrive within the request timeout on a slow connection. */
const TILES_PER_BATCH = 8;

interface TilesResult {
  tiles: LoadedTile[];
  /** True when the manifest is known and no tile of the area remains to be fetched. */
  isComplete: boolean;
  error: Error | null;
  retry: () => void;
}

/** Returns the loaded tiles that intersect `bounds`, and fetches missing and changed ones while `isFetchEnabled`. */
export function useTiles(bounds: Bounds, isFetchEnabled: boolean): TilesResult {
  const { backend, reportError } = useServices();
  const queryClient = useQueryClient();
  const now = useNow();
  const tiles = useTileStore(useShallow((state) => selectTilesInBounds(state.loadedTiles, bounds)));
  const publishedTiles = useTileStore((state) => state.publishedTiles);
  const manifestError = useTileStore((state) => state.manifestError);
  const batch = useMemo(
    () => selectTilesToFetch(publishedTiles ?? [], tiles, bounds, now).slice(0, TILES_PER_BATCH),
    [publishedTiles, tiles, bounds, now],
  );

  async function loadBatch(): Promise<null> {
    const documents = await Promise.all(batch.map((tile) => fetchTile(queryClient, backend, tile)));
    const newTiles = documents.filter((tile) => tile !== null);
    addLoadedTiles(newTiles.map(decodeTile));
    writeCachedTiles(newTiles, useTileStore.getState().loadedTiles, getMapCenter()).catch(reportError);
    return null;
  }

  // A loaded batch changes `tiles` and with them the query key, which starts the next batch.
  const { error: batchError, refetch } = useQuery({
    queryKey: ['tileBatch', ...batch.map(({ id, version }) => `${id}:${version}`)],
    queryFn: loadBatch,
    enabled: isFetchEnabled && batch.length > 0,
    gcTime: 0,
  });

  const retry = useCallback(() => {
    retryManifest();
    if (batchError) void refetch();
  }, [batchError, refetch]);

  return {
    tiles,
    isComplete: publishedTiles !== null && batch.length === 0,
    error: manifestError ?? batchError,
    retry,
  };
}
