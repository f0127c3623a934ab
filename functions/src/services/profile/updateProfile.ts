import type { UpdateProfileRequest, User } from '@drehpunkt/domain';
import { readCaller } from '../auth/userDocuments';
import { getProfileCollection, getUserCollection } from '../collections';
import type { ServiceContext } from '../context';
import { prepareRequestAvatarUpdate } from '../friends/requestAvatars';
import { preparePhotoAttachment } from '../media/photoAttachment';
import { runInTransaction } from '../transactionScope';

/** A replaced avatar is detached: it is no longer served, and `deleteOrphanedPhotos` deletes its files. */
export function updateProfile(context: ServiceContext, caller: User, request: UpdateProfileRequest): Promise<void> {
  return runInTransaction(context, async (scope) => {
    const { db, transaction } = scope;
    // Read again inside the transaction, so that concurrent updates leave no avatar attached without a reference.
    const user = await readCaller(scope, caller.id);

    const attachment = await preparePhotoAttachment(context, transaction, {
      userId: user.id,
      purpose: 'avatar',
      parentId: user.id,
      photoIds: request.avatarPhotoId ? [request.avatarPhotoId] : [],
      previousPhotoIds: user.avatarPhotoId ? [user.avatarPhotoId] : [],
    });
    const requestAvatars = await prepareRequestAvatarUpdate(db, transaction, user.id);

    attachment.writeChanges();
    requestAvatars.writeAvatar(request.avatarPhotoId);
    transaction.update(getUserCollection(db).doc(user.id), request);
    transaction.update(getProfileCollection(db).doc(user.id), request);
  });
}
