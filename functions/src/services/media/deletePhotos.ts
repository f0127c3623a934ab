import { PHOTO_SIZES, splitIntoChunks } from '@drehpunkt/domain';
import type { ServiceContext } from '../context';
import { getPhotoCollection, getPhotoPath } from './photoDocuments';

const BATCH_SIZE = 25;

/** The document is deleted last, so that a failed call can be repeated. */
async function deletePhoto({ db, mediaStore }: ServiceContext, photoId: string): Promise<void> {
  await Promise.all(PHOTO_SIZES.map((size) => mediaStore.delete(getPhotoPath(photoId, size))));
  await getPhotoCollection(db).doc(photoId).delete();
}

/** Deletes the documents and their files. An unknown id is ignored. */
export async function deletePhotos(context: ServiceContext, photoIds: string[]): Promise<void> {
  for (const chunk of splitIntoChunks(photoIds, BATCH_SIZE)) {
    await Promise.all(chunk.map((photoId) => deletePhoto(context, photoId)));
  }
}

/** Deletes detached photos, and uploads that were not attached before their expiry. */
export async function deleteOrphanedPhotos(context: ServiceContext): Promise<void> {
  const orphans = await getPhotoCollection(context.db).where('expiresAtMs', '<=', context.now.getTime()).select().get();
  const photoIds = orphans.docs.map((snapshot) => snapshot.id);
  await deletePhotos(context, photoIds);
}
