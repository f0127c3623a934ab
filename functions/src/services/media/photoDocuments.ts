import type { PhotoPurpose, PhotoReference, PhotoSize } from '@drehpunkt/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';

/** The document `photos/{id}`. */
export interface StoredPhoto extends PhotoReference {
  userId: string;
  purpose: PhotoPurpose;
  /** Only `uploaded` can be attached, and only `attached` is served. */
  status: 'uploading' | 'uploaded' | 'attached' | 'hidden' | 'detached';
  /** The id of the visit, user or claim that holds the photo. */
  parentId: string | null;
  /** When `deleteOrphanedPhotos` may delete the photo; `null` while it has a parent. */
  expiresAtMs: number | null;
}

export function getPhotoCollection(db: Firestore): Collection<StoredPhoto> {
  return getCollection(db, 'photos');
}

/** The path appears in public URLs, so it contains neither a user id nor a time. */
export function getPhotoPath(photoId: string, size: PhotoSize): string {
  return `photos/${photoId}-${size}.jpg`;
}

export function createPhotoReference({ id, width, height }: StoredPhoto): PhotoReference {
  return { id, width, height };
}
