import { AppError, LIMITS, type LogVisitRequest, type LogVisitResponse, type User } from '@drehpunkt/domain';
import { getPriceReportCollection, getVisitCollection } from '../collections';
import type { ServiceContext } from '../context';
import { isOutlierReport, readPriceState, requireMenuItem } from '../prices/priceState';
import { requireQuota, type RateLimit } from '../rateLimits';
import { readActiveShop } from '../shops/shopDocuments';
import { runInTransaction, type TransactionScope } from '../transactionScope';
import { applyVisitChange } from './applyVisitChange';
import { runSerialized } from './runSerialized';
import { getVisitReceiptCollection, requireAuthor } from './visitDocuments';
import { createDish, resolveVisitTimeMs, type VisitDraft } from './visitFields';

const VISIT_LIMIT: RateLimit = { errorCode: 'visit-daily-limit', maxCount: LIMITS.visitsPerDay, period: 'day' };

/** Idempotent: a repeated `request.id` returns the first response and changes nothing. */
export function logVisit(context: ServiceContext, user: User, request: LogVisitRequest): Promise<LogVisitResponse> {
  // Concurrent transactions on one user or shop abort each other and back off for seconds, so they queue instead.
  return runSerialized(`users/${user.id}`, () =>
    runSerialized(`shops/${request.shopId}`, () =>
      runInTransaction(context, (scope) => logVisitOnce(scope, user, request)),
    ),
  );
}

async function logVisitOnce(scope: TransactionScope, user: User, request: LogVisitRequest): Promise<LogVisitResponse> {
  const { db, transaction } = scope;
  const receiptReference = getVisitReceiptCollection(db).doc(request.id);
  const receipt = (await transaction.get(receiptReference)).data();
  if (receipt) {
    requireAuthor(receipt, user.id);
    return receipt.response;
  }

  await requireUnusedId(scope, request);
  const quota = await requireQuota(scope, transaction, VISIT_LIMIT, user.id);
  const response = await createVisit(scope, user, request);
  quota.incrementCounter();
  transaction.create(receiptReference, { userId: user.id, response });
  scope.pendingEvents.push({ kind: 'friendVisit', actorId: user.id, visitId: request.id });
  return response;
}

/** The client chooses the id that the visit and its price report share, and must not overwrite either. */
async function requireUnusedId({ db, transaction }: TransactionScope, { id, shopId }: LogVisitRequest): Promise<void> {
  const snapshots = await Promise.all([
    transaction.get(getVisitCollection(db).doc(id)),
    transaction.get(getPriceReportCollection(db, shopId).doc(id)),
  ]);
  if (snapshots.some(({ exists }) => exists)) throw new AppError('permission-denied', `id ${id} is already in use`);
}

async function createVisit(scope: TransactionScope, user: User, request: LogVisitRequest): Promise<LogVisitResponse> {
  const { db, transaction, now } = scope;
  const { priceCents } = request;
  const visitedAtMs = resolveVisitTimeMs(request.visitedAtMs, now);
  const shop = await readActiveShop(db, transaction, request.shopId);
  if (shop.ownerId === user.id) throw new AppError('visit-own-shop', `userId ${user.id} owns shopId ${shop.id}`);

  const priceState = await readPriceState(scope, shop);
  const menuItem = requireMenuItem(priceState, request.menuItemId);
  const isPriceRefused = priceCents !== null && isOutlierReport(priceState, { ...request, priceCents }, now);
  const draft: VisitDraft = {
    ...request,
    userId: user.id,
    shopName: shop.name,
    municipalityKey: shop.municipalityKey,
    city: shop.city,
    state: shop.state,
    dish: createDish(menuItem),
    priceCents: isPriceRefused ? null : priceCents,
    visitedAtMs,
    createdAtMs: now.getTime(),
    hidden: false,
    hiddenReason: null,
    hasReply: false,
  };
  const earnedAchievementCodes = await applyVisitChange(scope, priceState, { previous: null, draft }, menuItem);
  return { earnedAchievementCodes, isPriceRefused };
}
