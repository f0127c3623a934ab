import type { UpdateProfileRequest, User } from '@drehpunkt/domain';
import { readCaller } from '../auth/userDocuments';
import type { ServiceContext } from '../context';
import { preparePhotoAttachment } from '../media/photoAttachment';
import { runInTransaction } from '../transactionScope';
import { updateIdentity } from './updateIdentity';

/** A replaced avatar is detached: it is no longer served, and `deleteOrphanedPhotos` deletes its files. */
export function updateProfile(context: ServiceContext, caller: User, request: UpdateProfileRequest): Promise<void> {
  return runInTransaction(context, async (scope) => {
    // Read again inside the transaction, so that concurrent updates leave no avatar attached without a reference.
    const user = await readCaller(scope, caller.id);

    const attachment = await preparePhotoAttachment(context, scope.transaction, {
      userId: user.id,
      purpose: 'avatar',
      parentId: user.id,
      photoIds: request.avatarPhotoId ? [request.avatarPhotoId] : [],
      previousPhotoIds: user.avatarPhotoId ? [user.avatarPhotoId] : [],
    });
    await updateIdentity(scope, user, request);
    attachment.writeChanges();
  });
}
