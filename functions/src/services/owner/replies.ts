import {
  AppError,
  type DeleteReplyRequest,
  type OwnerReply,
  type SaveReplyRequest,
  type User,
} from '@drehpunkt/domain';
import { getOwnerReplyCollection, getVisitCollection } from '../collections';
import type { ServiceContext } from '../context';
import type { TransactionScope } from '../transactionScope';
import { readVisit } from '../visits/visitDocuments';
import { runAsOwner } from './ownedShop';

/** Creates the review's one reply, or replaces its text. */
export function saveReply(context: ServiceContext, user: User, request: SaveReplyRequest): Promise<void> {
  const { shopId, visitId } = request;

  return runAsOwner(context, user, shopId, async (scope) => {
    const { db, transaction, now } = scope;
    const createdAtMs = (await readEditableReply(scope, request))?.createdAtMs ?? now.getTime();
    const reply: OwnerReply = { ...request, ownerId: user.id, hidden: false, createdAtMs };

    transaction.set(getOwnerReplyCollection(db).doc(visitId), reply);
    transaction.update(getVisitCollection(db).doc(visitId), { hasReply: true });
  });
}

/** Idempotent. */
export function deleteReply(context: ServiceContext, user: User, request: DeleteReplyRequest): Promise<void> {
  return runAsOwner(context, user, request.shopId, async (scope) => {
    if (await readEditableReply(scope, request)) writeReplyDeletion(scope, request.visitId);
  });
}

export function writeReplyDeletion({ db, transaction }: TransactionScope, visitId: string): void {
  transaction.delete(getOwnerReplyCollection(db).doc(visitId));
  transaction.update(getVisitCollection(db).doc(visitId), { hasReply: false });
}

/** A hidden reply is locked, since deleting it and replying again would undo the moderator's decision. */
async function readEditableReply(
  scope: TransactionScope,
  { shopId, visitId }: DeleteReplyRequest,
): Promise<OwnerReply | undefined> {
  const visit = await readVisit(scope, visitId);
  if (visit?.shopId !== shopId || visit.hidden) {
    throw new AppError('not-found', `shopId ${shopId} has no review with visitId ${visitId}`);
  }

  const reply = (await scope.transaction.get(getOwnerReplyCollection(scope.db).doc(visitId))).data();
  if (reply?.hidden) throw new AppError('reply-hidden', `The reply to visitId ${visitId} is hidden`);
  return reply;
}
