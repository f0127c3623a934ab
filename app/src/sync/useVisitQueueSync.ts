import { useEffect } from 'react';
import { useIsForeground, useIsOnline } from '../api/deviceState';
import { useNow } from '../catalog/useNow';
import { useCurrentUser } from '../session/sessionStore';
import { computeRetryDelayMs } from './backoff';
import { useVisitQueue, useVisitQueueState } from './useVisitQueue';

/** Flushes the queue at launch, sign-in, reconnection and return to the foreground, and with backoff after a failure. */
export function useVisitQueueSync(): void {
  const queue = useVisitQueue();
  const failureCount = useVisitQueueState((state) => state.failureCount);
  const userId = useCurrentUser()?.id;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  // A daily limit resets at midnight on the server's clock, which can lag the device's; hence every full hour.
  const hour = useNow().getUTCHours();

  useEffect(() => {
    if (isForeground) void queue.flushVisits();
  }, [queue, userId, isOnline, isForeground, hour]);

  useEffect(() => {
    if (failureCount === 0 || !isForeground) return undefined;
    const timer = setTimeout(queue.flushVisits, computeRetryDelayMs(failureCount, Math.random()));
    return () => clearTimeout(timer);
  }, [queue, failureCount, isForeground]);
}
