import { useLocationTracking } from '../catalog/locationStore';
import { useCatalogSync } from '../catalog/useCatalogSync';
import { useClockUpdates } from '../catalog/useNow';
import { usePendingShopSync } from '../catalog/usePendingShopSync';
import { useSyncedVisitResults } from '../screens/visit/useSyncedVisitResults';
import { usePushRegistration } from '../session/usePushRegistration';
import { useSessionSync } from '../session/useSessionSync';
import { useWatchlistSync } from '../session/useWatchlistSync';
import { useVisitQueueSync } from '../sync/useVisitQueueSync';
import { useSessionCleanup } from './useSessionCleanup';

/** Runs the app-wide subscriptions in a leaf component, so that their state changes re-render no screen. */
export function BackgroundTasks(): null {
  useClockUpdates();
  useSessionSync();
  useSessionCleanup();
  useLocationTracking();
  useCatalogSync();
  usePendingShopSync();
  useVisitQueueSync();
  useSyncedVisitResults();
  useWatchlistSync();
  usePushRegistration();
  return null;
}
