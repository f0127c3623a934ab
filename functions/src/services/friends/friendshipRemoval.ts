// Each function succeeds if the document is already gone, so that a retry after a lost response shows no error.
import { AppError, type OtherUserRequest, type User } from '@drehpunkt/domain';
import type { ServiceContext } from '../context';
import { runInTransaction } from '../transactionScope';
import { deleteFriendship, getFriendshipCollection, readFriendship } from './friendshipDocuments';

export function declineFriendRequest(
  context: ServiceContext,
  caller: User,
  { userId }: OtherUserRequest,
): Promise<void> {
  return deleteRequest(context, userId, caller.id);
}

export function cancelFriendRequest(
  context: ServiceContext,
  caller: User,
  { userId }: OtherUserRequest,
): Promise<void> {
  return deleteRequest(context, caller.id, userId);
}

export function removeFriend(context: ServiceContext, caller: User, { userId }: OtherUserRequest): Promise<void> {
  return runInTransaction(context, async (scope) => {
    const friendship = await readFriendship(scope, caller.id, userId);
    if (friendship?.status === 'accepted') await deleteFriendship(scope, friendship);
  });
}

function deleteRequest(context: ServiceContext, requesterId: string, addresseeId: string): Promise<void> {
  return runInTransaction(context, async (scope) => {
    const request = await readFriendship(scope, requesterId, addresseeId);
    if (!request) return;
    if (request.status === 'accepted') throw new AppError('already-friends', `Request ${request.id} is accepted`);
    if (request.requesterId !== requesterId) {
      throw new AppError('permission-denied', `requesterId must be ${requesterId}, found ${request.requesterId}`);
    }
    scope.transaction.delete(getFriendshipCollection(scope.db).doc(request.id));
  });
}
