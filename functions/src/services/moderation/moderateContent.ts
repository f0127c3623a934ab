import {
  AppError,
  canApplyAction,
  isHideableTarget,
  type HideableTarget,
  type ModerateContentRequest,
  type ModeratedContent,
  type User,
} from '@drehpunkt/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { getNewsCollection, getOfferCollection, getOwnerReplyCollection, getUserCollection } from '../collections';
import type { ServiceContext } from '../context';
import { requireDocument } from '../documentReads';
import { updateIdentity } from '../profile/updateIdentity';
import { updateShop } from '../shops/shopDocuments';
import { runInTransaction, type TransactionScope } from '../transactionScope';
import { hideVisit, restoreVisit } from '../visits/visitModeration';
import { writeLogEntry } from './moderationLog';
import { setPhotoHidden } from './photoVisibility';
import { readContent } from './readContent';

export function moderateContent(
  context: ServiceContext,
  moderator: User,
  request: ModerateContentRequest,
): Promise<void> {
  const { target, action } = request;

  return runInTransaction(context, async (scope) => {
    const content = await readContent(scope, target);
    if (!content) throw new AppError('not-found', `No content matches target ${JSON.stringify(target)}`);
    if (!canApplyAction(action, content)) {
      throw new AppError('already-decided', `action ${action} has no effect on target ${JSON.stringify(target)}`);
    }
    await applyContentAction(scope, moderator, request, content);
  });
}

/** Applies and logs the action. It reads and then writes. */
export async function applyContentAction(
  scope: TransactionScope,
  moderator: User,
  { target, action, reason }: ModerateContentRequest,
  { author, shopId }: ModeratedContent,
): Promise<void> {
  if (action === 'hide' || action === 'restore') {
    if (!isHideableTarget(target)) throw new AppError('invalid-request', `target kind ${target.kind} cannot be hidden`);
    await setContentHidden(scope, target, action === 'hide', reason);
    writeLogEntry(scope, moderator, { action, subject: target, shopId, userId: author?.id ?? null, reason });
  } else if (author) {
    if (author.id === moderator.id) throw new AppError('own-suspension', `userId ${author.id} is the caller`);
    const user = await requireDocument(scope, getUserCollection(scope.db), author.id);
    await updateIdentity(scope, user, { isSuspended: action === 'suspend' });
    writeLogEntry(scope, moderator, { action, subject: { kind: 'user' }, shopId, userId: author.id, reason });
  }
}

async function setContentHidden(
  scope: TransactionScope,
  target: HideableTarget,
  isHidden: boolean,
  reason: string,
): Promise<void> {
  const { db, transaction } = scope;
  const status = isHidden ? 'hidden' : 'active';
  const hiddenReason = isHidden ? reason : FieldValue.delete();

  switch (target.kind) {
    case 'shop':
      return updateShop(db, transaction, target.shopId, { status });
    case 'review':
      return isHidden ? hideVisit(scope, target.visitId, reason) : restoreVisit(scope, target.visitId);
    case 'photo':
      return setPhotoHidden(scope, target.photoId, isHidden);
    case 'reply':
      transaction.update(getOwnerReplyCollection(db).doc(target.visitId), { hidden: isHidden, hiddenReason });
      return;
    case 'offer':
      transaction.update(getOfferCollection(db, target.shopId).doc(target.offerId), { status, hiddenReason });
      return;
    case 'newsPost':
      transaction.update(getNewsCollection(db, target.shopId).doc(target.newsPostId), { status, hiddenReason });
  }
}
