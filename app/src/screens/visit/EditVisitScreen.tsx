import { useState, type ReactNode } from 'react';
import type { StackScreenProps } from '../../routes';
import { canEditQueuedVisit, type QueuedVisit } from '../../sync/queuedVisit';
import { useQueuedVisits, useVisitQueueState } from '../../sync/useVisitQueue';
import { VisitFormFallback } from './form/VisitFormFallback';
import { QueuedVisitEditor, SyncingVisitNotice } from './QueuedVisitEditor';
import { StoredVisitEditor } from './StoredVisitEditor';

export function EditVisitScreen({ route }: StackScreenProps<'EditVisit'>): ReactNode {
  const { visitId } = route.params;
  const isQueueLoaded = useVisitQueueState((state) => state.isLoaded);
  const queuedVisit = useQueuedVisits().find(({ id }) => id === visitId);
  // The form stays mounted with this snapshot while a discarded visit leaves the queue.
  const [editedVisit, setEditedVisit] = useState<QueuedVisit>();
  if (!editedVisit && queuedVisit && canEditQueuedVisit(queuedVisit)) setEditedVisit(queuedVisit);

  if (editedVisit) return <QueuedVisitEditor visit={editedVisit} />;
  if (queuedVisit) return <SyncingVisitNotice visit={queuedVisit} />;
  return isQueueLoaded ? <StoredVisitEditor visitId={visitId} /> : <VisitFormFallback />;
}
