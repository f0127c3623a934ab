import { createBoundsAround, GERMANY_BOUNDS, type Bounds, type CatalogShop, type Coordinates } from '@drehpunkt/domain';
import { useMemo } from 'react';
import type { QueryState } from '../api/queryState';
import { listCachedShops, useOverrideStore } from './cachedShops';
import { useOldestVerificationMs } from './tileFreshness';
import { useTileStore } from './tileStore';
import { useNow } from './useNow';
import { useTiles } from './useTiles';

/** `data` is `undefined` while nothing is known about the area. It keeps its identity until a shop or tile changes. */
export interface CatalogQuery extends QueryState<CatalogShop[]> {
  /** True while tiles are still to arrive. `data` may already hold some shops. */
  isLoading: boolean;
}

/** Returns at least the shops within `bounds`: tiles are not clipped. */
export function useShopsInBounds(bounds: Bounds, isFetchEnabled = true): CatalogQuery {
  const { tiles, isComplete, error: tilesError, retry } = useTiles(bounds, isFetchEnabled);
  const isRestored = useTileStore((state) => state.isRestored);
  const overrides = useOverrideStore((state) => state.overrides);
  const verifiedAtMs = useOldestVerificationMs(tiles);
  const now = useNow();
  const shops = useMemo(() => listCachedShops(tiles, overrides), [tiles, overrides]);
  // An offline launch is still loading until the cache has been read.
  const error = isRestored ? tilesError : null;

  return {
    data: isComplete || tiles.length > 0 ? shops : undefined,
    isLoading: !isComplete && !error,
    error,
    dataUpdatedAt: verifiedAtMs ?? now.getTime(),
    refetch: retry,
  };
}

/** Returns at least the shops within `radiusMeters` of the given centre. */
export function useShopsNear({ lat, lng }: Coordinates, radiusMeters: number): CatalogQuery {
  return useShopsInBounds(useMemo(() => createBoundsAround({ lat, lng }, radiusMeters), [lat, lng, radiusMeters]));
}

/** Downloads every tile that is not cached yet. */
export function useAllShops(): CatalogQuery {
  return useShopsInBounds(GERMANY_BOUNDS);
}
