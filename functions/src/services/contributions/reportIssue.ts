import {
  AppError,
  createShopReference,
  LIMITS,
  type Correction,
  type ReportIssueRequest,
  type Shop,
} from '@drehpunkt/domain';
import type { ServiceContext } from '../context';
import { requireQuota, type RateLimit } from '../rateLimits';
import { readActiveShop } from '../shops/shopDocuments';
import { runInTransaction, type TransactionScope } from '../transactionScope';
import { createPendingFields, getIssueReportCollection, isRepeatedRequest, type Author } from './contributionDocuments';
import { readActiveMenuItem, readTargetShop } from './reportTargets';
import { requireMunicipality } from './requireMunicipality';

const DAILY_LIMIT: RateLimit = {
  errorCode: 'issue-report-daily-limit',
  maxCount: LIMITS.issueReportsPerDay,
  period: 'day',
};

export async function reportIssue(context: ServiceContext, author: Author, request: ReportIssueRequest): Promise<void> {
  if (request.correction?.kind === 'position') await requireMunicipality(request.correction);

  await runInTransaction(context, async (scope) => {
    const { db, transaction, now } = scope;
    const reference = getIssueReportCollection(db).doc(request.id);
    if (isRepeatedRequest((await transaction.get(reference)).data(), author)) return;

    const quota = await requireQuota(scope, transaction, DAILY_LIMIT, author.id);
    const shop = await readTargetShop(scope, request.target);
    const correction = shop && (await resolveCorrection(scope, shop, request));

    quota.incrementCounter();
    transaction.create(reference, {
      ...request,
      ...createPendingFields(request.id, author, now),
      correction,
      shop: shop && createShopReference(shop),
    });
  });
}

/** Replaces the client's names with the stored ones, so that a moderator sees what the ids really refer to. */
async function resolveCorrection(
  scope: TransactionScope,
  shop: Shop,
  { target, correction }: ReportIssueRequest,
): Promise<Correction | null> {
  if (correction?.kind === 'duplicate') {
    if (correction.originalShopId === shop.id) {
      throw new AppError('invalid-request', `originalShopId must differ from shopId ${shop.id}`);
    }
    const originalShop = await readActiveShop(scope.db, scope.transaction, correction.originalShopId);
    return { ...correction, originalShopName: originalShop.name };
  }
  if (correction?.kind === 'price') {
    const menuItemId = target.kind === 'price' ? target.menuItemId : correction.menuItemId;
    const { name, category, meat } = await readActiveMenuItem(scope, shop.id, menuItemId);
    return { ...correction, menuItemId, dish: { name, category, meat } };
  }
  return correction;
}
