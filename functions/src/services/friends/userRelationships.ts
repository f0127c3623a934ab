import { getOtherUserId, type BlockedUser, type Friendship, type User } from '@drehpunkt/domain';
import { getUserCollection } from '../collections';
import type { ServiceContext } from '../context';
import { deleteMatches } from '../queryWrites';
import { runInTransaction } from '../transactionScope';
import { getBlockCollection } from './blockDocuments';
import { listBlockedUsers } from './blocks';
import { deleteFriendship, queryFriendships } from './friendshipDocuments';

interface ExportedFriendship extends Pick<Friendship, 'status' | 'createdAtMs'> {
  /** Of the other user; `null` while their account is being deleted. */
  handle: string | null;
  direction: 'outgoing' | 'incoming';
}

interface UserRelationships {
  friendships: ExportedFriendship[];
  blockedUsers: BlockedUser[];
}

/** For the data export. It tells no more about other users than the app does, so it omits who has blocked `user`. */
export async function listUserRelationships(context: ServiceContext, user: User): Promise<UserRelationships> {
  const { docs } = await queryFriendships(context.db, user.id).get();
  return {
    friendships: await Promise.all(docs.map((snapshot) => exportFriendship(context, snapshot.data(), user.id))),
    blockedUsers: await listBlockedUsers(context, user),
  };
}

async function exportFriendship(
  { db }: ServiceContext,
  friendship: Friendship,
  userId: string,
): Promise<ExportedFriendship> {
  const otherUser = (await getUserCollection(db).doc(getOtherUserId(friendship, userId)).get()).data();
  return {
    handle: otherUser?.handle ?? null,
    direction: friendship.requesterId === userId ? 'outgoing' : 'incoming',
    status: friendship.status,
    createdAtMs: friendship.createdAtMs,
  };
}

/**
 * Deletes friendships, requests and blocks in both directions. Resumable.
 * Once `users/{userId}` is deleted no new ones can be created, so one pass finds them all.
 */
export async function deleteUserRelationships(context: ServiceContext, userId: string): Promise<void> {
  const friendships = await queryFriendships(context.db, userId).get();
  for (const snapshot of friendships.docs) {
    await runInTransaction(context, (scope) => deleteFriendship(scope, snapshot.data()));
  }

  for (const field of ['blockerId', 'blockedId']) {
    await deleteMatches(getBlockCollection(context.db).where(field, '==', userId));
  }
}
