import { AppError, type GetPhotoQuery } from '@drehpunkt/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getUserCollection } from '../collections';
import type { ServiceContext } from '../context';
import { getPhotoCollection, getPhotoPath, type StoredPhoto } from './photoDocuments';

/** Returns an expiring URL. A private photo gets the same error as a missing one. */
export async function getPublicPhotoUrl(
  { db, mediaStore }: ServiceContext,
  { id, size }: GetPhotoQuery,
): Promise<string> {
  const photo = (await getPhotoCollection(db).doc(id).get()).data();
  if (!photo || !(await isPhotoPublic(db, photo))) {
    throw new AppError('not-found', `No public photo has id ${id}`);
  }
  return mediaStore.getUrl(getPhotoPath(id, size));
}

async function isPhotoPublic(db: Firestore, { status, purpose, userId }: StoredPhoto): Promise<boolean> {
  if (status !== 'attached' || purpose === 'claimProof') return false;
  if (purpose === 'visit') return true;
  const user = (await getUserCollection(db).doc(userId).get()).data();
  return !user?.isSuspended;
}
