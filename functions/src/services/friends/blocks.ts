import { randomUUID } from 'node:crypto';
import {
  AppError,
  getVisibleIdentity,
  LIMITS,
  summarizeUser,
  type BlockedUser,
  type BlockReviewAuthorRequest,
  type OtherUserRequest,
  type UnblockUserRequest,
  type User,
} from '@drehpunkt/domain';
import { readCaller, readUser } from '../auth/userDocuments';
import { getUserCollection } from '../collections';
import type { ServiceContext } from '../context';
import { runInTransaction, type TransactionScope } from '../transactionScope';
import { readVisit } from '../visits/visitDocuments';
import { getBlockReference, queryBlocks, readBlock, type UserBlock } from './blockDocuments';
import { deleteFriendship, readFriendship } from './friendshipDocuments';

/**
 * Blocks a friend or the sender of a request, who have both offered the caller their visits. For any other user,
 * the reviews that the block hides would link their handle to those reviews.
 */
export function blockUser(context: ServiceContext, caller: User, { userId }: OtherUserRequest): Promise<void> {
  return runInTransaction(context, async (scope) => {
    if ((await readBlock(scope, caller.id, userId))?.source === 'friendship') return;

    const friendship = await readFriendship(scope, caller.id, userId);
    if (!friendship || (friendship.status === 'pending' && friendship.requesterId === caller.id)) {
      throw new AppError('not-found', `userId ${userId} is neither a friend nor the sender of a pending request`);
    }
    await requireBlockCapacity(scope, caller.id);

    await deleteFriendship(scope, friendship);
    writeBlock(scope, { blockerId: caller.id, blockedId: userId, source: 'friendship' });
  });
}

/** Leaves a pending request in place, because its removal would show the caller the author's handle. */
export function blockReviewAuthor(
  context: ServiceContext,
  caller: User,
  { reviewId }: BlockReviewAuthorRequest,
): Promise<void> {
  return runInTransaction(context, async (scope) => {
    const visit = await readVisit(scope, reviewId);
    const author = visit && !visit.hidden ? await readUser(scope, visit.userId) : undefined;
    if (!author) throw new AppError('not-found', `No public review has reviewId ${reviewId}`);
    if (author.id === caller.id) throw new AppError('own-account', `reviewId ${reviewId} belongs to the caller`);
    if (await readBlock(scope, caller.id, author.id)) return;

    const friendship = await readFriendship(scope, caller.id, author.id);
    await requireBlockCapacity(scope, caller.id);

    if (friendship?.status === 'accepted') await deleteFriendship(scope, friendship);
    writeBlock(scope, { blockerId: caller.id, blockedId: author.id, source: 'review' });
  });
}

export async function unblockUser(
  { db }: ServiceContext,
  caller: User,
  { blockId }: UnblockUserRequest,
): Promise<void> {
  const { docs } = await queryBlocks(db, caller.id).where('blockId', '==', blockId).get();
  await docs[0]?.ref.delete();
}

/** Newest first. A block of a deleted account is omitted. */
export async function listBlockedUsers({ db }: ServiceContext, caller: User): Promise<BlockedUser[]> {
  const { docs } = await queryBlocks(db, caller.id).orderBy('createdAtMs', 'desc').get();
  const blockedUsers = await Promise.all(
    docs.map(async (snapshot) => {
      const block = snapshot.data();
      const user = (await getUserCollection(db).doc(block.blockedId).get()).data();
      return user ? createBlockedUser(block, user) : null;
    }),
  );
  return blockedUsers.filter((blockedUser) => blockedUser !== null);
}

function createBlockedUser({ blockId, createdAtMs, source }: UserBlock, user: User): BlockedUser {
  if (source === 'review') return { blockId, createdAtMs, source, displayName: getVisibleIdentity(user).displayName };
  return { blockId, createdAtMs, source, ...summarizeUser(user) };
}

async function requireBlockCapacity(scope: TransactionScope, callerId: string): Promise<void> {
  const blocker = await readCaller(scope, callerId);
  const { count } = (await scope.transaction.get(queryBlocks(scope.db, blocker.id).count())).data();
  if (count >= LIMITS.blockedUsers) throw new AppError('block-limit', `The caller has blocked ${count} users`);
}

function writeBlock(
  { db, transaction, now }: TransactionScope,
  fields: Pick<UserBlock, 'blockerId' | 'blockedId' | 'source'>,
): void {
  const reference = getBlockReference(db, fields.blockerId, fields.blockedId);
  transaction.set(reference, { ...fields, blockId: randomUUID(), createdAtMs: now.getTime() });
}
