import type { Bounds } from '@drehpunkt/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useIsOnline } from '../api/deviceState';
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
  /** Resolves once the manifest and the area's changed tiles have arrived or failed. */
  retry: () => Promise<void>;
}

/** Returns a function whose promise resolves after the next render in which `isSatisfied` is true. */
function useWaitUntil(isSatisfied: boolean): () => Promise<void> {
  const [waiter, setWaiter] = useState<{ resolve: () => void }>();

  useEffect(() => {
    if (isSatisfied) waiter?.resolve();
  }, [isSatisfied, waiter]);

  return useCallback(() => new Promise((resolve) => setWaiter({ resolve })), []);
}

/** Returns the loaded tiles that intersect `bounds`, and fetches missing and changed ones while `isFetchEnabled`. */
export function useTiles(bounds: Bounds, isFetchEnabled: boolean): TilesResult {
  const { backend, reportError } = useServices();
  const queryClient = useQueryClient();
  const now = useNow();
  const isOnline = useIsOnline();
  const tiles = useTileStore(useShallow((state) => selectTilesInBounds(state.loadedTiles, bounds)));
  const publishedTiles = useTileStore((state) => state.publishedTiles);
  const manifestError = useTileStore((state) => state.manifestError);
  const isManifestPending = useTileStore((state) => state.isManifestPending);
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
  const {
    error: batchError,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['tileBatch', ...batch.map(({ id, version }) => `${id}:${version}`)],
    queryFn: loadBatch,
    enabled: isFetchEnabled && batch.length > 0,
    gcTime: 0,
  });

  const waitUntilIdle = useWaitUntil(!isOnline || (!isManifestPending && !isFetching));
  const retry = useCallback(async () => {
    retryManifest();
    if (batchError) await refetch();
    await waitUntilIdle();
  }, [batchError, refetch, waitUntilIdle]);

  return {
    tiles,
    isComplete: publishedTiles !== null && batch.length === 0,
    error: manifestError ?? batchError,
    retry,
  };
}
