import { getErrorCode, summarizeShop, type Shop, type ShopSummary, type WatchItem } from '@drehpunkt/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createShopKey } from '../../api/queryKeys';
import type { QueryState } from '../../api/queryState';
import type { ShopWithHours } from '../../api/shops';
import { useLiveWatchItems, useWatchedShopQueries } from '../../api/watchlist';
import { listCachedShops, useOverrideStore } from '../../catalog/cachedShops';
import { useTileStore } from '../../catalog/tileStore';
import { useStoredWatchlist } from '../../session/watchlistStore';

export interface WatchedShop {
  item: WatchItem;
  /** `unlisted`: the shop was hidden or deleted. `failed`: its request failed for another reason. */
  status: 'loading' | 'loaded' | 'failed' | 'unlisted';
  /** From the tile cache until the shop's document has loaded. */
  summary: ShopSummary | undefined;
  priceChange: Shop['priceChange'];
}

function getShopStatus(query: UseQueryResult<ShopWithHours> | undefined): WatchedShop['status'] {
  if (query?.error) return getErrorCode(query.error) === 'shop-not-found' ? 'unlisted' : 'failed';
  if (!query?.data) return 'loading';
  // A moderator can read a hidden shop.
  return query.data.shop.status === 'hidden' ? 'unlisted' : 'loaded';
}

function useCachedSummaries(items: WatchItem[] | undefined): ShopSummary[] {
  const tiles = useTileStore((state) => state.loadedTiles);
  const overrides = useOverrideStore((state) => state.overrides);
  return useMemo(() => {
    const shopIds = new Set(items?.map((item) => item.shopId));
    return listCachedShops(tiles, overrides).filter((shop) => shopIds.has(shop.id));
  }, [tiles, overrides, items]);
}

export function useWatchedShops(userId: string): QueryState<WatchedShop[]> {
  const queryClient = useQueryClient();
  const listener = useLiveWatchItems(userId);
  const watchlist = useStoredWatchlist();
  const items = watchlist?.items ?? [];
  const shopQueries = useWatchedShopQueries(items, useIsFocused());
  const cachedSummaries = useCachedSummaries(watchlist?.items);

  function createWatchedShop(item: WatchItem, index: number): WatchedShop {
    const data = shopQueries[index]?.data;
    return {
      item,
      status: getShopStatus(shopQueries[index]),
      summary: data ? summarizeShop(data.shop, data.hours) : cachedSummaries.find(({ id }) => id === item.shopId),
      priceChange: data?.shop.priceChange ?? null,
    };
  }

  function refetchWatchlist(): Promise<unknown> {
    listener.refetch();
    return Promise.all(items.map(({ shopId }) => queryClient.invalidateQueries({ queryKey: createShopKey(shopId) })));
  }

  return {
    data: watchlist?.items.map(createWatchedShop),
    error: listener.error ?? shopQueries.find((query) => getShopStatus(query) === 'failed')?.error ?? null,
    dataUpdatedAt: watchlist?.syncedAtMs ?? 0,
    refetch: refetchWatchlist,
  };
}
