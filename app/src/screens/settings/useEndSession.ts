import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { clearRecentSearches } from '../../catalog/search/recentSearchStore';
import { useServices } from '../../services/appServices';
import { clearCurrentUser } from '../../session/sessionStore';
import { useVisitQueue } from '../../sync/useVisitQueue';
import { useOrderStore } from '../order/orderStore';

/**
 * Returns a function that signs out without asking and erases the data of `userId` from the device. It needs no
 * connection. `useWatchlistSync` and `usePushRegistration` remove the watchlist and the push token when the session ends.
 */
export function useEndSession(): (userId: string) => Promise<void> {
  const { backend, exportFiles } = useServices();
  const queryClient = useQueryClient();
  const visitQueue = useVisitQueue();

  return async (userId) => {
    await backend.signOut();
    clearCurrentUser();
    clearRecentSearches();
    useOrderStore.setState(useOrderStore.getInitialState());
    await Promise.all([visitQueue.eraseVisits(userId), exportFiles.deleteFiles(), Image.clearDiskCache()]);
    // The reset is synchronous. Its promise waits for the refetch of the screens that are still mounted.
    void queryClient.resetQueries();
  };
}
