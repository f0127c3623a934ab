import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { clearOwnedShops } from '../api/ownedShops';
import { clearRecentSearches } from '../catalog/search/recentSearchStore';
import { resetOrder } from '../screens/order/orderStore';
import { useServices } from '../services/appServices';
import { useCurrentUser } from '../session/sessionStore';

/**
 * Erases the user's cached data when a session ends for any reason. Queued visits exist nowhere else, so only
 * `useEndSession` erases them. `useWatchlistSync` and `usePushRegistration` remove the watchlist and the push token.
 */
export function useSessionCleanup(): void {
  const { exportFiles, reportError } = useServices();
  const queryClient = useQueryClient();
  const userId = useCurrentUser()?.id;
  const previousUserId = useRef(userId);

  useEffect(() => {
    const hasSessionEnded = previousUserId.current !== undefined && previousUserId.current !== userId;
    previousUserId.current = userId;
    if (!hasSessionEnded) return;

    clearRecentSearches();
    clearOwnedShops();
    resetOrder();
    Promise.all([queryClient.resetQueries(), exportFiles.deleteFiles(), Image.clearDiskCache()]).catch(reportError);
  }, [exportFiles, reportError, queryClient, userId]);
}
