import { AppError, type GetPhotoQuery } from '@drehpunkt/domain';
import type { ServiceContext } from '../context';
import { getPhotoCollection, getPhotoPath } from './photoDocuments';

/** Returns an expiring URL. A private photo gets the same error as a missing one. */
export async function getPublicPhotoUrl(
  { db, mediaStore }: ServiceContext,
  { id, size }: GetPhotoQuery,
): Promise<string> {
  const photo = (await getPhotoCollection(db).doc(id).get()).data();
  if (photo?.status !== 'attached' || photo.purpose === 'claimProof') {
    throw new AppError('not-found', `No public photo has id ${id}`);
  }
  return mediaStore.getUrl(getPhotoPath(id, size));
}
