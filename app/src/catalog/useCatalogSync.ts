import { GERMANY_BOUNDS } from '@drehpunkt/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTileManifest } from '../api/tiles';
import { useServices } from '../services/appServices';
import { useCurrentUser } from '../session/sessionStore';
import { dropPendingShops, dropPublishedOverrides, useOverrideStore } from './cachedShops';
import { readCachedTiles, takeCacheableTiles } from './tileCache';
import { recordVerification, useFreshnessStore } from './tileFreshness';
import { addLoadedTiles, applyManifest, useTileStore } from './tileStore';
import { useTiles } from './useTiles';

async function restoreCatalog(): Promise<void> {
  await Promise.all([useOverrideStore.persist.rehydrate(), useFreshnessStore.persist.rehydrate()]);
  addLoadedTiles(await readCachedTiles());
}

function useManifestSync(): void {
  const { data: manifest, dataUpdatedAt: manifestAtMs, error: manifestError, refetch } = useTileManifest();
  const { isRestored, publishedTiles, loadedTiles, manifestRetryCount } = useTileStore();
  const restartListener = useEffectEvent(refetch);

  useEffect(() => useTileStore.setState({ manifestError }), [manifestError]);

  useEffect(() => useTileStore.setState({ isManifestPending: false }), [manifestAtMs]);

  useEffect(() => {
    if (manifestError) useTileStore.setState({ isManifestPending: false });
  }, [manifestError]);

  useEffect(() => {
    if (manifestRetryCount > 0) restartListener();
  }, [manifestRetryCount]);

  // Applying the manifest earlier would fetch tiles that the cache holds.
  useEffect(() => {
    if (isRestored && manifest !== undefined) applyManifest(manifest);
  }, [isRestored, manifest]);

  useEffect(() => {
    if (!publishedTiles || manifestAtMs === 0) return;
    recordVerification(publishedTiles, loadedTiles, manifestAtMs);
    dropPublishedOverrides(publishedTiles, loadedTiles, manifestAtMs);
  }, [publishedTiles, loadedTiles, manifestAtMs]);
}

/** A catalog that exceeds the cache is not prefetched, because every launch would download the excess again. */
function usePrefetch(): void {
  const { watchUnmeteredConnection } = useServices();
  const [isUnmetered, setIsUnmetered] = useState(false);
  const fitsInCache = useTileStore(
    ({ publishedTiles }) =>
      publishedTiles !== null && takeCacheableTiles(publishedTiles).length === publishedTiles.length,
  );

  useEffect(() => watchUnmeteredConnection(setIsUnmetered), [watchUnmeteredConnection]);
  useTiles(GERMANY_BOUNDS, isUnmetered && fitsInCache);
}

/** Restores the catalog from the device and follows the server's manifest. Screens fetch the tiles that they show. */
export function useCatalogSync(): void {
  const { reportError } = useServices();
  const isRestored = useTileStore((state) => state.isRestored);
  const isGuest = useCurrentUser() === null;

  useEffect(() => {
    void restoreCatalog()
      .catch(reportError)
      .then(() => useTileStore.setState({ isRestored: true }));
  }, [reportError]);

  // A pending shop is visible to its creator only.
  useEffect(() => {
    if (isRestored && isGuest) dropPendingShops();
  }, [isRestored, isGuest]);

  useManifestSync();
  usePrefetch();
}
