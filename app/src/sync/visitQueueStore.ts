import type { LogVisitResponse } from '@drehpunkt/domain';
import { createStore, type StoreApi } from 'zustand';
import type { PhotoFiles } from '../services/photos';
import type { QueuedVisit, VisitSummary } from './queuedVisit';
import type { VisitQueueStorage } from './visitQueueStorage';

export interface VisitResult extends LogVisitResponse {
  visit: VisitSummary;
  /** The user has seen this result. */
  isAcknowledged?: boolean;
}

/** Only `visits` is persisted. */
export interface VisitQueueState {
  isLoaded: boolean;
  /** The visits of every user of this device. */
  visits: QueuedVisit[];
  /** Newest first. */
  results: VisitResult[];
  /** The visit that is open in the edit form; it is not sent meanwhile. */
  lockedVisitId: string | null;
  /** Consecutive flushes that left a visit to retry. */
  failureCount: number;
}

export interface VisitQueueStore extends StoreApi<VisitQueueState> {
  loadVisits(): Promise<void>;
  findVisit(visitId: string): QueuedVisit | undefined;
  /** Adds or replaces the visit. If the write fails, the state is unchanged. */
  putVisit(visit: QueuedVisit): Promise<void>;
  /** Changes the state at once and resolves when it is persisted. A removed visit is ignored. */
  updateVisit(visitId: string, getChanges: (visit: QueuedVisit) => Partial<QueuedVisit>): Promise<void>;
  /** Also deletes the visit's photo files. */
  removeVisit(visitId: string): Promise<void>;
  removeUserVisits(userId: string): Promise<void>;
  addResult(result: VisitResult): void;
}

/** Keeps the queue's state, its stored rows and its photo files consistent. */
export function createVisitQueueStore(storage: VisitQueueStorage, photoFiles: PhotoFiles): VisitQueueStore {
  const store = createStore<VisitQueueState>(() => ({
    isLoaded: false,
    visits: [],
    results: [],
    lockedVisitId: null,
    failureCount: 0,
  }));

  function findVisit(visitId: string): QueuedVisit | undefined {
    return store.getState().visits.find((visit) => visit.id === visitId);
  }

  function listOtherVisits(visitId: string): QueuedVisit[] {
    return store.getState().visits.filter((visit) => visit.id !== visitId);
  }

  async function deleteFiles(fileNames: string[]): Promise<void> {
    // A file that cannot be deleted now is deleted by the next `loadVisits`.
    await Promise.allSettled(fileNames.map((fileName) => photoFiles.deleteFile(fileName)));
  }

  async function loadVisits(): Promise<void> {
    const fileNames = await photoFiles.listFileNames();
    const stored = await storage.readVisits();
    const visits = [...store.getState().visits, ...stored.visits.filter((visit) => !findVisit(visit.id))];
    store.setState({ isLoaded: true, visits });

    // Abandoned forms leave files behind, but an unreadable row may refer to any file.
    if (stored.unreadableRowCount > 0) return;
    const usedFileNames = visits.flatMap(listFileNames);
    await deleteFiles(fileNames.filter((fileName) => !usedFileNames.includes(fileName)));
  }

  async function removeVisit(visitId: string): Promise<void> {
    const visit = findVisit(visitId);
    if (!visit) return;
    store.setState({ visits: listOtherVisits(visitId) });
    await storage.deleteVisit(visit);
    await deleteFiles(listFileNames(visit));
  }

  return {
    ...store,
    loadVisits,
    findVisit,
    removeVisit,
    addResult: (result) => store.setState(({ results }) => ({ results: [result, ...results] })),
    async putVisit(visit) {
      await storage.writeVisit(visit);
      store.setState({ visits: [...listOtherVisits(visit.id), visit] });
    },
    async updateVisit(visitId, getChanges) {
      const visit = findVisit(visitId);
      if (!visit) return;
      const updatedVisit = { ...visit, ...getChanges(visit) };
      store.setState({ visits: store.getState().visits.map((other) => (other === visit ? updatedVisit : other)) });
      await storage.writeVisit(updatedVisit);
    },
    async removeUserVisits(userId) {
      const visits = store.getState().visits.filter((visit) => visit.userId === userId);
      await Promise.all(visits.map((visit) => removeVisit(visit.id)));
      await storage.deleteUserVisits(userId);
    },
  };
}

function listFileNames(visit: QueuedVisit): string[] {
  return visit.photos.map((photo) => photo.fileName);
}
