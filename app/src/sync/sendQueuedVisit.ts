import { getErrorCode, type ErrorCode, type LogVisitRequest, type LogVisitResponse } from '@drehpunkt/domain';
import { randomUUID } from 'expo-crypto';
import type { LocalPhoto } from '../api/photos';
import { createLogVisitRequest, getSyncStatus, type QueuedPhoto, type QueuedVisit } from './queuedVisit';
import type { VisitQueueStore } from './visitQueueStore';

/** The request may have been committed. */
const UNKNOWN_OUTCOME_CODES: ErrorCode[] = ['offline', 'internal'];
/** The server stopped before it looked for a receipt, so an earlier request may still have been committed. */
const AUTHORIZATION_CODES: ErrorCode[] = ['unauthenticated', 'account-suspended'];

export interface VisitTransport {
  /** False without a connection, and unless `userId` is signed in. */
  canSend(userId: string): boolean;
  /** Resolves with the photo id. */
  uploadPhoto(photo: LocalPhoto): Promise<string>;
  logVisit(request: LogVisitRequest): Promise<LogVisitResponse>;
  onVisitSynced(visit: QueuedVisit): void;
}

export function isSendable(store: VisitQueueStore, transport: VisitTransport, visit: QueuedVisit): boolean {
  return (
    transport.canSend(visit.userId) &&
    visit.id !== store.getState().lockedVisitId &&
    getSyncStatus(visit.failure?.code) !== 'refused'
  );
}

/** Sends the photos and then the visit, and stops at the first failure, which it records in the visit. */
export async function sendQueuedVisit(
  store: VisitQueueStore,
  transport: VisitTransport,
  visitId: string,
): Promise<void> {
  // Read before each request, since the user can edit, discard or sign out during an upload.
  const visit = store.findVisit(visitId);
  if (!visit || !isSendable(store, transport, visit)) return;

  const photo = visit.photos.find(({ photoId }) => photoId === null);
  if (!photo) return commitVisit(store, transport, visit);

  try {
    const photoId = await transport.uploadPhoto(photo);
    await store.updateVisit(visitId, ({ photos }) => ({
      failure: null,
      photos: photos.map((other) => (other.uploadId === photo.uploadId ? { ...other, photoId } : other)),
    }));
  } catch (error) {
    return store.updateVisit(visitId, () => ({ failure: { stage: 'photos', code: getErrorCode(error) } }));
  }
  return sendQueuedVisit(store, transport, visitId);
}

async function commitVisit(store: VisitQueueStore, transport: VisitTransport, visit: QueuedVisit): Promise<void> {
  await store.updateVisit(visit.id, () => ({ mayBeCommitted: true, failure: null }));
  try {
    const response = await transport.logVisit(createLogVisitRequest(visit));
    store.addResult({ ...response, visit });
  } catch (error) {
    return store.updateVisit(visit.id, () => getFailureChanges(visit, getErrorCode(error)));
  }
  transport.onVisitSynced(visit);
  await store.removeVisit(visit.id);
}

/** `visit` is the state before the failed request. */
function getFailureChanges(visit: QueuedVisit, code: ErrorCode): Partial<QueuedVisit> {
  return {
    failure: { stage: 'visit', code },
    mayBeCommitted:
      UNKNOWN_OUTCOME_CODES.includes(code) || (AUTHORIZATION_CODES.includes(code) && visit.mayBeCommitted),
    photos: code === 'photo-not-found' ? visit.photos.map(resetUpload) : visit.photos,
  };
}

/** The previous `uploadId` may still name the expired photo on the server. */
function resetUpload({ fileName }: QueuedPhoto): QueuedPhoto {
  return { fileName, uploadId: randomUUID(), photoId: null };
}
