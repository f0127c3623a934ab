import { useEffect } from 'react';
import { useLiveWatchItems } from '../api/watchlist';
import { useCurrentUser } from './sessionStore';
import { clearWatchlist, storeWatchlist } from './watchlistStore';

/** Mirrors the user's watch items into device storage, and erases them when the session ends. */
export function useWatchlistSync(): void {
  const userId = useCurrentUser()?.id;
  const { data: items, dataUpdatedAt } = useLiveWatchItems(userId);

  useEffect(() => {
    if (!userId) clearWatchlist();
    else if (items) storeWatchlist(userId, items, dataUpdatedAt);
  }, [userId, items, dataUpdatedAt]);
}
