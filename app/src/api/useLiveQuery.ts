import { AppError } from '@drehpunkt/domain';
import { hashKey, skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Observer, Unsubscribe } from '../services/backend';
import { useIsForeground, useIsOnline } from './deviceState';
import type { QueryState } from './queryState';
import { REQUEST_TIMEOUT_MS } from './request';

const OFFLINE_ERROR = new AppError('offline', 'The snapshot listener has no connection to the server');

/**
 * Mirrors a snapshot listener into the query cache while the app is in the foreground.
 * `queryKey` must contain every value that `startListener` depends on; `null` disables the listener.
 */
export function useLiveQuery<Data>(
  queryKey: QueryKey,
  startListener: ((observer: Observer<Data>) => Unsubscribe) | null,
): QueryState<Data> {
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt } = useQuery<Data>({ queryKey, queryFn: skipToken });
  const isOnline = useIsOnline();
  const isListening = useIsForeground() && isOnline && startListener !== null;
  const [error, setError] = useState<Error | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const queryHash = hashKey(queryKey);

  const openSubscription = useEffectEvent((): Unsubscribe => {
    const timer = setTimeout(() => setError(OFFLINE_ERROR), REQUEST_TIMEOUT_MS);
    const stopListener = startListener?.({
      onData: (snapshotData) => {
        clearTimeout(timer);
        setError(null);
        queryClient.setQueryData(queryKey, snapshotData);
      },
      onError: (listenerError) => {
        clearTimeout(timer);
        setError(listenerError);
      },
    });
    return () => {
      clearTimeout(timer);
      stopListener?.();
      setError(null);
    };
  });

  useEffect(() => (isListening ? openSubscription() : undefined), [isListening, queryHash, retryCount]);

  return { data, dataUpdatedAt, error: isOnline ? error : OFFLINE_ERROR, refetch: () => setRetryCount(retryCount + 1) };
}
