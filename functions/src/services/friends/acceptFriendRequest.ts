import { AppError, getOtherUserId, type FriendRequest, type OtherUserRequest, type User } from '@drehpunkt/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { readCaller, readUser } from '../auth/userDocuments';
import { getUserCollection } from '../collections';
import type { ServiceContext } from '../context';
import { runInTransaction, type TransactionScope } from '../transactionScope';
import { getBlockReference, readBlock } from './blockDocuments';
import { requireFriendCapacity } from './friendLimit';
import { getFriendshipCollection, readFriendship } from './friendshipDocuments';

/** Idempotent. */
export async function acceptFriendRequest(
  context: ServiceContext,
  caller: User,
  { userId }: OtherUserRequest,
): Promise<void> {
  const isAccepted = await runInTransaction(context, async (scope) => {
    const request = await readFriendship(scope, caller.id, userId);
    if (!request) return false;
    if (request.status === 'accepted') return true;
    if (request.addresseeId !== caller.id) {
      throw new AppError('permission-denied', `userId ${caller.id} is not the request's addresseeId`);
    }

    const requester = await readUser(scope, request.requesterId);
    if (!requester || (await isWithdrawnByBlock(scope, request))) {
      scope.transaction.delete(getFriendshipCollection(scope.db).doc(request.id));
      return false;
    }

    requireFriendCapacity(await readCaller(scope, caller.id), requester);
    writeAcceptance(scope, request);
    return true;
  });
  if (!isAccepted) throw new AppError('friend-request-not-found', `No request from userId ${userId} is pending`);
}

/** A review block leaves an earlier request in place. Deleting it only now looks like a decline to the requester. */
async function isWithdrawnByBlock(scope: TransactionScope, request: FriendRequest): Promise<boolean> {
  const block = await readBlock(scope, request.requesterId, request.addresseeId);
  return block !== undefined && block.createdAtMs >= request.createdAtMs;
}

function writeAcceptance({ db, transaction, pendingEvents }: TransactionScope, request: FriendRequest): void {
  const { id, requesterId, addresseeId, userIds, createdAtMs } = request;
  transaction.set(getFriendshipCollection(db).doc(id), {
    id,
    requesterId,
    addresseeId,
    userIds,
    createdAtMs,
    status: 'accepted',
  });

  for (const userId of userIds) {
    const friendId = getOtherUserId(request, userId);
    transaction.update(getUserCollection(db).doc(userId), { friendIds: FieldValue.arrayUnion(friendId) });
    // Both users have consented since any review block between them.
    transaction.delete(getBlockReference(db, userId, friendId));
  }
  pendingEvents.push({ kind: 'friendAccepted', actorId: addresseeId, recipientId: requesterId });
}
