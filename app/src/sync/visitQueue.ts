import type { StoreApi } from 'zustand';
import { getSyncStatus, type VisitDraft } from './queuedVisit';
import { isSendable, sendQueuedVisit, type VisitTransport } from './sendQueuedVisit';
import type { VisitQueueState, VisitQueueStore, VisitResult } from './visitQueueStore';

export interface VisitQueue {
  store: StoreApi<VisitQueueState>;
  /** Resolves once the new or edited visit is persisted. It sends nothing. */
  enqueueVisit(visit: VisitDraft): Promise<void>;
  /** Makes one attempt per sendable visit, oldest first, after any running flush. It never rejects. */
  flushVisits(): Promise<void>;
  retryVisit(visitId: string): Promise<void>;
  /** Drops the photos that are not uploaded. */
  sendWithoutFailedPhotos(visitId: string): Promise<void>;
  discardVisit(visitId: string): Promise<void>;
  /** For a confirmed sign-out or account deletion. */
  eraseVisits(userId: string): Promise<void>;
  /** Holds the visit back until the returned function is called. */
  lockVisit(visitId: string): () => void;
  addResult(result: VisitResult): void;
  acknowledgeResult(visitId: string): void;
}

export function createVisitQueue(
  store: VisitQueueStore,
  transport: VisitTransport,
  reportError: (error: unknown) => void,
): VisitQueue {
  let lastFlush = Promise.resolve();

  /** Resolves with `false` if a visit is left to retry. */
  async function sendVisits(): Promise<boolean> {
    if (!store.getState().isLoaded) await store.loadVisits();
    const visits = [...store.getState().visits].sort((first, second) => first.visitedAtMs - second.visitedAtMs);
    for (const visit of visits) await sendQueuedVisit(store, transport, visit.id);

    return !store
      .getState()
      .visits.some((visit) => isSendable(store, transport, visit) && getSyncStatus(visit.failure?.code) === 'pending');
  }

  async function runFlush(): Promise<void> {
    const isComplete = await sendVisits().catch((error: unknown) => {
      reportError(error);
      return false;
    });
    store.setState(({ failureCount }) => ({ failureCount: isComplete ? 0 : failureCount + 1 }));
  }

  function flushVisits(): Promise<void> {
    lastFlush = lastFlush.then(runFlush);
    return lastFlush;
  }

  return {
    store,
    flushVisits,
    addResult: store.addResult,
    discardVisit: store.removeVisit,
    eraseVisits: store.removeUserVisits,
    enqueueVisit: (visit) => store.putVisit({ ...visit, mayBeCommitted: false, failure: null }),
    async retryVisit(visitId) {
      await store.updateVisit(visitId, () => ({ failure: null }));
      await flushVisits();
    },
    async sendWithoutFailedPhotos(visitId) {
      await store.updateVisit(visitId, ({ photos }) => ({
        failure: null,
        photos: photos.filter((photo) => photo.photoId !== null),
      }));
      await flushVisits();
    },
    lockVisit(visitId) {
      store.setState({ lockedVisitId: visitId });
      return () => {
        store.setState({ lockedVisitId: null });
        void flushVisits();
      };
    },
    acknowledgeResult(visitId) {
      store.setState(({ results }) => ({
        results: results.map((result) => (result.visit.id === visitId ? { ...result, isAcknowledged: true } : result)),
      }));
    },
  };
}
