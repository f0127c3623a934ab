import { AppError, createFriendshipId, getOtherUserId, type Friendship, type User } from '@drehpunkt/domain';
import { FieldValue, type Firestore, type Query } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';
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

export async function readUser({ db, transaction }: TransactionScope, userId: string): Promise<User | undefined> {
  return (await transaction.get(getUserCollection(db).doc(userId))).data();
}

/** Reads the caller inside the transaction, which orders it with their account deletion and other `friendIds` writes. */
export async function readCaller(scope: TransactionScope, callerId: string): Promise<User> {
  const caller = await readUser(scope, callerId);
  if (!caller) throw new AppError('unauthenticated', `No user has userId ${callerId}`);
  return caller;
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
