import { AppError, DAY_MS, HIDDEN_PHOTO_RETENTION_DAYS } from '@drehpunkt/domain';
import { getUserCollection } from '../collections';
import { requireDocument } from '../documentReads';
import { createPhotoReference, getPhotoCollection, type StoredPhoto } from '../media/photoDocuments';
import { updateIdentity } from '../profile/updateIdentity';
import type { TransactionScope } from '../transactionScope';
import { removeVisitPhoto, restoreVisitPhoto } from '../visits/visitModeration';

/**
 * A hidden photo leaves its visit or profile, so that no edit can publish it again. It expires, because deleting the
 * parent no longer reaches it. Reads and then writes.
 */
export async function setPhotoHidden(scope: TransactionScope, photoId: string, isHidden: boolean): Promise<void> {
  const collection = getPhotoCollection(scope.db);
  const photo = await requireDocument(scope, collection, photoId);
  const { parentId, purpose } = photo;
  if (parentId === null || purpose === 'claimProof') {
    throw new AppError('not-found', `photoId ${photoId} belongs to no visit or profile`);
  }

  if (purpose === 'avatar') await setAvatarHidden(scope, photo, isHidden);
  else if (isHidden) await removeVisitPhoto(scope, parentId, photoId);
  else await restoreVisitPhoto(scope, parentId, createPhotoReference(photo));

  if (isHidden) {
    const expiresAtMs = scope.now.getTime() + HIDDEN_PHOTO_RETENTION_DAYS * DAY_MS;
    scope.transaction.update(collection.doc(photoId), { status: 'hidden', parentId, expiresAtMs });
  }
}

async function setAvatarHidden(scope: TransactionScope, photo: StoredPhoto, isHidden: boolean): Promise<void> {
  const { db, transaction } = scope;
  const user = await requireDocument(scope, getUserCollection(db), photo.userId);
  if (isHidden) return updateIdentity(scope, user, { avatarPhotoId: null });

  if (user.avatarPhotoId !== null) throw new AppError('photo-replaced', `userId ${user.id} has another avatar`);
  await updateIdentity(scope, user, { avatarPhotoId: photo.id });
  transaction.update(getPhotoCollection(db).doc(photo.id), { status: 'attached', expiresAtMs: null });
}
