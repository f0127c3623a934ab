import type { WatchItem } from '@drehpunkt/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useCurrentUser } from './sessionStore';

interface Watchlist {
  userId: string;
  /** Newest first. */
  items: WatchItem[];
  syncedAtMs: number;
}

interface WatchlistState {
  watchlist: Watchlist | null;
}

export const useWatchlistStore = create<WatchlistState>()(
  persist((): WatchlistState => ({ watchlist: null }), {
    name: 'watchlist',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Returns `null` for a guest, and until the user's watchlist has been loaded once on this device. */
export function useStoredWatchlist(): Watchlist | null {
  const userId = useCurrentUser()?.id;
  return useWatchlistStore(({ watchlist }) => (watchlist?.userId === userId ? watchlist : null));
}

export function storeWatchlist(userId: string, items: WatchItem[], syncedAtMs: number): void {
  const sortedItems = [...items].sort((first, second) => second.createdAtMs - first.createdAtMs);
  useWatchlistStore.setState({ watchlist: { userId, items: sortedItems, syncedAtMs } });
}

export function clearWatchlist(): void {
  useWatchlistStore.setState({ watchlist: null });
}
