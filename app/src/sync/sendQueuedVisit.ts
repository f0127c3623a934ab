import { getErrorCode, type ErrorCode, type LogVisitRequest, type LogVisitResponse } from '@drehpunkt/domain';
import { randomUUID } from 'expo-crypto';
import type { LocalPhoto } from '../api/photos';
import {
  createLogVisitRequest,
  getSyncStatus,
  listMissingPhotos,
  type QueuedPhoto,
  type QueuedVisit,
} from './queuedVisit';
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

/** Uploads the missing photos, and sends the visit once it has them all. A failure is recorded in the visit. */
export async function sendQueuedVisit(
  store: VisitQueueStore,
  transport: VisitTransport,
  visitId: string,
): Promise<void> {
  // Called before each request, since the user can edit, discard or sign out during an upload.
  function findSendableVisit(): QueuedVisit | undefined {
    const visit = store.findVisit(visitId);
    return visit && isSendable(store, transport, visit) ? visit : undefined;
  }

  let photoErrorCode: ErrorCode | undefined;
  for (const { uploadId } of listMissingPhotos(findSendableVisit())) {
    const photo = listMissingPhotos(findSendableVisit()).find((missingPhoto) => missingPhoto.uploadId === uploadId);
    try {
      if (photo) await uploadQueuedPhoto(store, transport, visitId, photo);
    } catch (error) {
      photoErrorCode = getErrorCode(error);
      // Each further photo would wait for its own timeout.
      if (photoErrorCode === 'offline') break;
    }
  }

  const visit = findSendableVisit();
  if (!visit) return;
  if (listMissingPhotos(visit).length === 0) await commitVisit(store, transport, visit);
  else if (photoErrorCode)
    await store.updateVisit(visitId, () => ({ failure: { stage: 'photos', code: photoErrorCode } }));
}

async function uploadQueuedPhoto(
  store: VisitQueueStore,
  transport: VisitTransport,
  visitId: string,
  photo: QueuedPhoto,
): Promise<void> {
  const photoId = await transport.uploadPhoto(photo);
  await store.updateVisit(visitId, ({ photos }) => ({
    photos: photos.map((other) => (other.uploadId === photo.uploadId ? { ...other, photoId } : other)),
  }));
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
