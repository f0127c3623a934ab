import type { ErrorCode, LogVisitRequest, Visit } from '@drehpunkt/domain';
import type { LocalPhoto } from '../api/photos';

const TRANSIENT_ERROR_CODES: ErrorCode[] = ['offline', 'internal', 'unauthenticated', 'photo-not-found'];
const DAILY_LIMIT_ERROR_CODES: ErrorCode[] = ['visit-daily-limit', 'photo-daily-limit'];

export interface QueuedPhoto extends LocalPhoto {
  /** `null` until the upload has succeeded. */
  photoId: string | null;
}

/** What the user enters, apart from photos. */
export type VisitDetails = Pick<Visit, 'menuItemId' | 'dish' | 'stars' | 'priceCents' | 'comment' | 'visitedAtMs'>;

/** The fields that a queued visit shares with a stored one. */
export type VisitSummary = VisitDetails & Pick<Visit, 'id' | 'userId' | 'shopId' | 'shopName'>;

export interface VisitDraft extends VisitSummary {
  photos: QueuedPhoto[];
}

export interface SyncFailure {
  stage: 'photos' | 'visit';
  code: ErrorCode;
}

/** Persisted: a change to this type needs a new format version in `visitQueueStorage.ts`. */
export interface QueuedVisit extends VisitDraft {
  /** A `logVisit` request was sent and its outcome is unknown. */
  mayBeCommitted: boolean;
  /** Why the last attempt failed. */
  failure: SyncFailure | null;
}

/** `pending` is retried with backoff, `deferred` waits for the next day, and `refused` waits for the user. */
type SyncStatus = 'pending' | 'deferred' | 'refused';

export function getSyncStatus(errorCode: ErrorCode | null | undefined): SyncStatus {
  if (!errorCode || TRANSIENT_ERROR_CODES.includes(errorCode)) return 'pending';
  return DAILY_LIMIT_ERROR_CODES.includes(errorCode) ? 'deferred' : 'refused';
}

/** The server answers a known visit id with its first result, so it would ignore an edit or a discard. */
export function canEditQueuedVisit(visit: QueuedVisit): boolean {
  return !visit.mayBeCommitted;
}

/** The photos that the server does not have yet. */
export function listMissingPhotos(visit: VisitDraft | undefined): QueuedPhoto[] {
  return visit?.photos.filter((photo) => photo.photoId === null) ?? [];
}

export function createLogVisitRequest(visit: VisitDraft): LogVisitRequest {
  const { id, shopId, menuItemId, stars, priceCents, comment, visitedAtMs } = visit;
  const photoIds = visit.photos.flatMap((photo) => photo.photoId ?? []);
  return { id, shopId, menuItemId, stars, priceCents, comment, visitedAtMs, photoIds };
}
