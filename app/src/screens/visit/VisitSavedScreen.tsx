import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import type { StackScreenProps } from '../../routes';
import { useQueuedVisits, useVisitQueue, useVisitQueueState } from '../../sync/useVisitQueue';
import { QueuedVisitResult } from './QueuedVisitResult';
import { SyncedVisitResult } from './SyncedVisitResult';

/** Follows the visit through the queue, so a pending result turns into the final one while it is open. */
export function VisitSavedScreen({ route, navigation }: StackScreenProps<'VisitSaved'>): ReactNode {
  const { visitId } = route.params;
  const isFocused = useIsFocused();
  const queue = useVisitQueue();
  const queuedVisit = useQueuedVisits().find(({ id }) => id === visitId);
  const result = useVisitQueueState(({ results }) => results.find(({ visit }) => visit.id === visitId));
  const isDiscarded = useVisitQueueState(({ isLoaded }) => isLoaded) && !queuedVisit && !result;

  useEffect(() => {
    if (isFocused && result && !result.isAcknowledged) queue.acknowledgeResult(visitId);
  }, [queue, visitId, result, isFocused]);

  useEffect(() => {
    if (isFocused && isDiscarded) navigation.goBack();
  }, [navigation, isDiscarded, isFocused]);

  if (result) return <SyncedVisitResult result={result} />;
  return queuedVisit ? <QueuedVisitResult visit={queuedVisit} /> : null;
}
