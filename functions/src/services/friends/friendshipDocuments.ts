import { createFriendshipId, getOtherUserId, type Friendship } from '@drehpunkt/domain';
import { FieldValue, type Firestore, type Query } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';
import { readUser } from '../auth/userDocuments';
import { getUserCollection } from '../collections';
import type { TransactionScope } from '../transactionScope';

export function getFriendshipCollection(db: Firestore): Collection<Friendship> {
  return getCollection(db, 'friendships');
}

/** Matches friendships and requests in both directions. */
export function queryFriendships(db: Firestore, userId: string): Query<Friendship> {
  return getFriendshipCollection(db).where('userIds', 'array-contains', userId);
}

export async function readFriendship(
  { db, transaction }: TransactionScope,
  firstUserId: string,
  secondUserId: string,
): Promise<Friendship | undefined> {
  const reference = getFriendshipCollection(db).doc(createFriendshipId(firstUserId, secondUserId));
  return (await transaction.get(reference)).data();
}

/** Reads, then writes. Either user's account may already be deleted. */
export async function deleteFriendship(scope: TransactionScope, friendship: Friendship): Promise<void> {
  const { db, transaction } = scope;
  const users = await Promise.all(friendship.userIds.map((userId) => readUser(scope, userId)));

  transaction.delete(getFriendshipCollection(db).doc(friendship.id));
  for (const user of users) {
    if (!user) continue;
    const friendIds = FieldValue.arrayRemove(getOtherUserId(friendship, user.id));
    transaction.update(getUserCollection(db).doc(user.id), { friendIds });
  }
}
