import { AppError, type UpdateProfileRequest, type User } from '@drehpunkt/domain';
import { getProfileCollection, getUserCollection } from '../collections';
import type { ServiceContext } from '../context';
import { preparePhotoAttachment } from '../media/photoAttachment';

/** A replaced avatar is detached: it is no longer served, and `deleteOrphanedPhotos` deletes its files. */
export function updateProfile(context: ServiceContext, caller: User, request: UpdateProfileRequest): Promise<void> {
  const { db } = context;
  const userReference = getUserCollection(db).doc(caller.id);

  return db.runTransaction(async (transaction) => {
    // Read again inside the transaction, so that concurrent updates leave no avatar attached without a reference.
    const user = (await transaction.get(userReference)).data();
    if (!user) throw new AppError('unauthenticated', `No user has userId ${caller.id}`);

    const attachment = await preparePhotoAttachment(context, transaction, {
      userId: user.id,
      purpose: 'avatar',
      parentId: user.id,
      photoIds: request.avatarPhotoId ? [request.avatarPhotoId] : [],
      previousPhotoIds: user.avatarPhotoId ? [user.avatarPhotoId] : [],
    });

    attachment.write();
    transaction.update(userReference, request);
    transaction.update(getProfileCollection(db).doc(user.id), request);
  });
}
