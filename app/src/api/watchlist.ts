import type { WatchItem } from '@drehpunkt/domain';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../services/appServices';
import type { Backend } from '../services/backend';
import { createUserKey } from './queryKeys';
import type { QueryState } from './queryState';
import { createShopQueryOptions, type ShopWithHours } from './shops';
import { useLiveQuery } from './useLiveQuery';

function getWatchlistPath(userId: string): string {
  return `users/${userId}/watchItems`;
}

/** Firestore reports a local write to this listener at once, and reverts it if the server refuses it. */
export function useLiveWatchItems(userId: string | undefined): QueryState<WatchItem[]> {
  const { backend } = useServices();
  return useLiveQuery<WatchItem[]>(
    createUserKey(userId ?? '', 'watchItems'),
    userId ? (observer) => backend.watchDocuments(getWatchlistPath(userId), [], observer) : null,
  );
}

/** Shares its cache entries with `useShop`. Stale shops are fetched again whenever `isVisible` becomes true. */
export function useWatchedShopQueries(items: WatchItem[], isVisible: boolean): UseQueryResult<ShopWithHours>[] {
  const { backend } = useServices();
  return useQueries({
    subscribed: isVisible,
    queries: items.map(({ shopId }) => createShopQueryOptions(backend, shopId)),
  });
}

export function saveWatchItem(backend: Backend, item: WatchItem): Promise<void> {
  return backend.setDocument(`${getWatchlistPath(item.userId)}/${item.shopId}`, item);
}

export function deleteWatchItem(backend: Backend, item: WatchItem): Promise<void> {
  return backend.deleteDocument(`${getWatchlistPath(item.userId)}/${item.shopId}`);
}
