import {
  AppError,
  getQueueItemShop,
  QUEUE_COLLECTION_IDS,
  type Claim,
  type DecideQueueItemRequest,
  type QueueItem,
  type User,
} from '@drehpunkt/domain';
import * as logger from 'firebase-functions/logger';
import { readUser } from '../auth/userDocuments';
import type { ServiceContext } from '../context';
import { getIssueReportCollection, getSubmissionCollection } from '../contributions/contributionDocuments';
import { requireDocument } from '../documentReads';
import { deletePhotos } from '../media/deletePhotos';
import { preparePhotoAttachment } from '../media/photoAttachment';
import { getClaimCollection } from '../owner/claims';
import { readOwnerChangeFields } from '../ratings/shopRating';
import { readActiveShop, updateShop } from '../shops/shopDocuments';
import { runInTransaction, type TransactionScope } from '../transactionScope';
import { approveReport } from './approveReport';
import { writeLogEntry } from './moderationLog';
import { approveMenuItem, approveShop, rejectMenuItem, rejectShop } from './submissionDecisions';

/** The status check and the decision share a transaction, so only one of two moderators succeeds. */
export async function decideQueueItem(
  context: ServiceContext,
  moderator: User,
  request: DecideQueueItemRequest,
): Promise<void> {
  const { id, action, reason } = request;

  const decidedItem = await runInTransaction(context, async (scope) => {
    const { db, transaction } = scope;
    const item = await readQueueItem(scope, request);
    if (item.status !== 'pending') throw new AppError('already-decided', `id ${id} has status ${item.status}`);
    const author = await readUser(scope, item.userId);
    if (!author && action === 'approve') throw new AppError('not-found', `The author of id ${id} is deleted`);

    await applyDecision(scope, moderator, item, request);
    const status = action === 'approve' ? 'approved' : 'rejected';
    transaction.update(db.collection(QUEUE_COLLECTION_IDS[item.kind]).doc(id), { status, reason: reason || null });
    writeLogEntry(scope, moderator, {
      action,
      subject: item.kind === 'shop' ? { kind: 'shop', shopId: id } : { kind: item.kind, id },
      shopId: getQueueItemShop(item)?.shopId ?? null,
      userId: author?.id ?? null,
      reason,
    });
    return item;
  });

  if (decidedItem.kind === 'claim' && decidedItem.proofPhotoId !== null) {
    // The decision has detached the proof, so `deleteOrphanedPhotos` repeats a failed deletion.
    await deletePhotos(context, [decidedItem.proofPhotoId]).catch((error) =>
      logger.warn(`Failed to delete the proof of claim ${id}`, error),
    );
  }
}

async function readQueueItem(scope: TransactionScope, { kind, id }: DecideQueueItemRequest): Promise<QueueItem> {
  const { db } = scope;
  if (kind === 'claim') return { ...(await requireDocument(scope, getClaimCollection(db), id)), kind };
  if (kind === 'report') return { ...(await requireDocument(scope, getIssueReportCollection(db), id)), kind };
  return requireDocument(scope, getSubmissionCollection(db), id);
}

async function applyDecision(
  scope: TransactionScope,
  moderator: User,
  item: QueueItem,
  { action, reason }: DecideQueueItemRequest,
): Promise<void> {
  const isApproved = action === 'approve';
  switch (item.kind) {
    case 'claim':
      return decideClaim(scope, moderator, item, isApproved);
    case 'shop':
      return isApproved ? approveShop(scope, item) : rejectShop(scope, item);
    case 'menuItem':
      return isApproved ? approveMenuItem(scope, item) : rejectMenuItem(scope, item);
    case 'report':
      if (isApproved) await approveReport(scope, moderator, item, reason);
  }
}

async function decideClaim(scope: TransactionScope, moderator: User, claim: Claim, isApproved: boolean): Promise<void> {
  const { db, transaction } = scope;
  if (claim.userId === moderator.id) throw new AppError('own-claim', `Claim ${claim.id} is the caller's`);
  const proofDetachment = await preparePhotoAttachment(scope, transaction, {
    userId: claim.userId,
    purpose: 'claimProof',
    parentId: claim.id,
    photoIds: [],
    previousPhotoIds: claim.proofPhotoId ? [claim.proofPhotoId] : [],
  });

  if (isApproved) {
    const shop = await readActiveShop(db, transaction, claim.shopId);
    updateShop(db, transaction, shop.id, await readOwnerChangeFields(scope, shop, claim.userId));
  }
  proofDetachment.writeChanges();
  transaction.update(getClaimCollection(db).doc(claim.id), { proofPhotoId: null });
}
