import { AppError, createFriendRequest, LIMITS, type SendFriendRequestRequest, type User } from '@drehpunkt/domain';
import { getHandleReference } from '../auth/authCollections';
import { readCaller, readUser } from '../auth/userDocuments';
import type { ServiceContext } from '../context';
import { requireQuota, type RateLimit } from '../rateLimits';
import { runInTransaction, type TransactionScope } from '../transactionScope';
import { readBlock } from './blockDocuments';
import { requireFriendCapacity } from './friendLimit';
import { getFriendshipCollection, readFriendship } from './friendshipDocuments';

/** Bounds the notifications that repeated sending and cancelling can cause. */
const DAILY_LIMIT: RateLimit = {
  errorCode: 'friend-request-daily-limit',
  maxCount: LIMITS.friendRequestsPerDay,
  period: 'day',
};

export function sendFriendRequest(
  context: ServiceContext,
  caller: User,
  { handle }: SendFriendRequestRequest,
): Promise<void> {
  if (handle === caller.handle) throw new AppError('own-account', `handle ${handle} belongs to the caller`);

  return runInTransaction(context, async (scope) => {
    const requester = await readCaller(scope, caller.id);
    const addressee = await requireAddressee(scope, requester, handle);
    await rejectDuplicate(scope, requester, addressee);
    requireFriendCapacity(requester, addressee);
    await requireRequestCapacity(scope, requester);
    const quota = await requireQuota(scope, scope.transaction, DAILY_LIMIT, requester.id);

    const request = createFriendRequest(requester, addressee, scope.now);
    quota.incrementCounter();
    scope.transaction.create(getFriendshipCollection(scope.db).doc(request.id), request);
    scope.pendingEvents.push({ kind: 'friendRequest', actorId: requester.id, recipientId: addressee.id });
  });
}

async function requireAddressee(scope: TransactionScope, requester: User, handle: string): Promise<User> {
  const reservation = (await scope.transaction.get(getHandleReference(scope.db, handle))).data();
  const addressee = reservation && (await readUser(scope, reservation.userId));
  // One error for all three causes, so that it does not state that the requester is blocked.
  if (!addressee || addressee.isSuspended || (await readBlock(scope, addressee.id, requester.id))) {
    throw new AppError('friend-request-refused', `handle ${handle} cannot receive the request`);
  }

  // A refusal because of a review block would tell the requester whose review it was.
  const ownBlock = await readBlock(scope, requester.id, addressee.id);
  if (ownBlock?.source === 'friendship') throw new AppError('user-blocked', `The caller has blocked handle ${handle}`);
  return addressee;
}

async function rejectDuplicate(scope: TransactionScope, requester: User, { id, handle }: User): Promise<void> {
  const friendship = await readFriendship(scope, requester.id, id);
  if (!friendship) return;
  if (friendship.status === 'accepted') throw new AppError('already-friends', `handle ${handle} is already a friend`);

  const code = friendship.requesterId === requester.id ? 'friend-request-duplicate' : 'friend-request-incoming';
  throw new AppError(code, `A request between the caller and handle ${handle} is pending`);
}

async function requireRequestCapacity({ db, transaction }: TransactionScope, requester: User): Promise<void> {
  const query = getFriendshipCollection(db).where('requesterId', '==', requester.id).where('status', '==', 'pending');
  const { count } = (await transaction.get(query.count())).data();
  if (count >= LIMITS.outgoingFriendRequests) {
    throw new AppError('friend-request-open-limit', `The caller has ${count} pending outgoing requests`);
  }
}
