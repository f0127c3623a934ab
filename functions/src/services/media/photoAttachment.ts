import { AppError, HOUR_MS, type PhotoPurpose, type PhotoReference } from '@drehpunkt/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServiceContext } from '../context';
import { createPhotoReference, getPhotoCollection, type StoredPhoto } from './photoDocuments';

/** A photo this close to its expiry is refused, so that `deleteOrphanedPhotos` never races with an attachment. */
const EXPIRY_MARGIN_MS = HOUR_MS;

interface AttachmentRequest {
  userId: string;
  purpose: PhotoPurpose;
  /** The id of the visit, user or claim. */
  parentId: string;
  photoIds: string[];
  /** The parent's photos before this change. Those missing from `photoIds` are detached. */
  previousPhotoIds: string[];
  isHidden?: boolean;
}

interface PhotoAttachment {
  /** In the order of `photoIds`. */
  photos: PhotoReference[];
  /** Writes the photo documents, so it must follow the transaction's last read. */
  writeChanges(): void;
}

function isAttachable(photo: StoredPhoto, request: AttachmentRequest, now: Date): boolean {
  if (photo.userId !== request.userId || photo.purpose !== request.purpose) return false;
  if (request.previousPhotoIds.includes(photo.id)) return true;
  return photo.status === 'uploaded' && (photo.expiresAtMs ?? 0) > now.getTime() + EXPIRY_MARGIN_MS;
}

/** Reads the photos and throws `photo-not-found` unless each of `photoIds` is available to this parent. */
export async function preparePhotoAttachment(
  { db, now }: ServiceContext,
  transaction: Transaction,
  request: AttachmentRequest,
): Promise<PhotoAttachment> {
  const { parentId, photoIds, previousPhotoIds, isHidden } = request;
  const collection = getPhotoCollection(db);
  const allPhotoIds = [...new Set([...photoIds, ...previousPhotoIds])];
  const snapshots = await Promise.all(allPhotoIds.map((photoId) => transaction.get(collection.doc(photoId))));
  const storedPhotos = snapshots.flatMap((snapshot) => snapshot.data() ?? []);

  const photos = [...new Set(photoIds)].map((photoId) => {
    const photo = storedPhotos.find(({ id }) => id === photoId);
    if (photo && isAttachable(photo, request, now)) return createPhotoReference(photo);
    throw new AppError('photo-not-found', `photoId ${photoId} is not an available ${request.purpose} photo`);
  });

  function writeChanges(): void {
    for (const { id } of storedPhotos) {
      const fields: Partial<StoredPhoto> = photoIds.includes(id)
        ? { status: isHidden ? 'hidden' : 'attached', parentId, expiresAtMs: null }
        : { status: 'detached', parentId: null, expiresAtMs: now.getTime() };
      transaction.update(collection.doc(id), fields);
    }
  }

  return { photos, writeChanges };
}
