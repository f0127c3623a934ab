import { createHash } from 'node:crypto';
import {
  DAY_MS,
  LIMITS,
  PHOTO_SIZES,
  type PhotoPurpose,
  type PhotoReference,
  type UploadPhotoQuery,
  type User,
} from '@drehpunkt/domain';
import type { ServiceContext } from '../context';
import { requireQuota, type RateLimit } from '../rateLimits';
import { encodePhoto } from './encodePhoto';
import { createPhotoReference, getPhotoCollection, getPhotoPath, type StoredPhoto } from './photoDocuments';

const ORPHAN_LIFETIME_MS = 7 * DAY_MS;
const UPLOAD_LIMIT: RateLimit = { errorCode: 'photo-daily-limit', maxCount: LIMITS.photoUploadsPerDay, period: 'day' };

interface NewPhoto {
  photoId: string;
  userId: string;
  purpose: PhotoPurpose;
  bytes: Uint8Array;
}

/**
 * Stores an unattached photo and its thumbnail. A repeated or concurrent call with the same `photoId` completes
 * the first one and counts once against `rateLimit`.
 */
export async function storePhoto(
  context: ServiceContext,
  { photoId, userId, purpose, bytes }: NewPhoto,
  rateLimit?: RateLimit,
): Promise<PhotoReference> {
  const { db, mediaStore, now } = context;
  const reference = getPhotoCollection(db).doc(photoId);
  const { width, height, bytesBySize } = await encodePhoto(bytes);
  const newPhoto: StoredPhoto = {
    id: photoId,
    width,
    height,
    userId,
    purpose,
    status: 'uploading',
    parentId: null,
    expiresAtMs: now.getTime() + ORPHAN_LIFETIME_MS,
  };

  // The document precedes the files, so that `deleteOrphanedPhotos` finds the files of an interrupted call.
  const photo = await db.runTransaction(async (transaction) => {
    const existingPhoto = (await transaction.get(reference)).data();
    if (existingPhoto) return existingPhoto;
    if (rateLimit) (await requireQuota(context, transaction, rateLimit, userId)).incrementCounter();
    transaction.create(reference, newPhoto);
    return newPhoto;
  });
  if (photo.status !== 'uploading') return createPhotoReference(photo);

  await Promise.all(
    PHOTO_SIZES.map((size) =>
      mediaStore.upload({ bytes: bytesBySize[size], contentType: 'image/jpeg' }, getPhotoPath(photoId, size)),
    ),
  );
  await db.runTransaction(async (transaction) => {
    const status = (await transaction.get(reference)).data()?.status;
    if (status === 'uploading') transaction.update(reference, { status: 'uploaded' });
  });
  return createPhotoReference(photo);
}

/** The photo id is a hash of the user id and `uploadId`: a retry gets the same id, and nobody can choose another's. */
export function uploadPhoto(
  context: ServiceContext,
  user: User,
  { uploadId, purpose }: UploadPhotoQuery,
  bytes: Uint8Array,
): Promise<PhotoReference> {
  const photoId = createHash('sha256').update(`${user.id}/${uploadId}`).digest('hex').slice(0, 32);
  return storePhoto(context, { photoId, userId: user.id, purpose, bytes }, UPLOAD_LIMIT);
}
