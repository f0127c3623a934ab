import { getVisibleIdentity, type User, type UserIdentity } from '@drehpunkt/domain';
import { getProfileCollection, getUserCollection } from '../collections';
import { queryFriendships } from '../friends/friendshipDocuments';
import type { TransactionScope } from '../transactionScope';

/** Updates the user and the copies that others read: the profile and each pending request. Reads and then writes. */
export async function updateIdentity(
  { db, transaction }: TransactionScope,
  user: User,
  fields: Partial<UserIdentity & Pick<User, 'isSuspended'>>,
): Promise<void> {
  const requests = await transaction.get(queryFriendships(db, user.id).where('status', '==', 'pending'));
  const identity = getVisibleIdentity({ ...user, ...fields });

  transaction.update(getUserCollection(db).doc(user.id), fields);
  transaction.update(getProfileCollection(db).doc(user.id), identity);
  for (const snapshot of requests.docs) {
    const role = snapshot.data().requesterId === user.id ? 'requester' : 'addressee';
    transaction.update(snapshot.ref, `${role}.avatarPhotoId`, identity.avatarPhotoId);
  }
}
