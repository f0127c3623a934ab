import { randomUUID } from 'node:crypto';
import { AppError, DAY_MS, LIMITS, type PriceReport, type ReportPriceRequest, type User } from '@drehpunkt/domain';
import type { Query } from 'firebase-admin/firestore';
import { getPriceReportCollection } from '../collections';
import type { ServiceContext } from '../context';
import { readPriceState, rejectOutlierReport, requireMenuItem } from '../prices/priceState';
import { applyPriceUpdate } from '../prices/priceUpdate';
import { requireQuota, type RateLimit } from '../rateLimits';
import { runInTransaction } from '../transactionScope';
import { readReportableShop } from './readReportableShop';

const REPORT_INTERVAL_MS = 7 * DAY_MS;
const DAILY_LIMIT: RateLimit = {
  errorCode: 'price-report-daily-limit',
  maxCount: LIMITS.directPriceReportsPerDay,
  period: 'day',
};

/** The user's reports of the last week, those of visits included, so that a price paid cannot be counted twice. */
export function queryRecentOwnReports({ db, now }: ServiceContext, shopId: string, userId: string): Query<PriceReport> {
  return getPriceReportCollection(db, shopId)
    .where('reportedBy', '==', userId)
    .where('reportedAtMs', '>', now.getTime() - REPORT_INTERVAL_MS);
}

/** Stores a community price report without a visit. */
export function reportPrice(context: ServiceContext, user: User, request: ReportPriceRequest): Promise<void> {
  const { shopId, menuItemId } = request;

  return runInTransaction(context, async (scope) => {
    const shop = await readReportableShop(scope, shopId, user.id);
    const quota = await requireQuota(scope, scope.transaction, DAILY_LIMIT, user.id);
    const ownReports = await scope.transaction.get(queryRecentOwnReports(scope, shopId, user.id));
    if (ownReports.docs.some((snapshot) => snapshot.data().menuItemId === menuItemId)) {
      throw new AppError(
        'price-report-weekly-limit',
        `userId ${user.id} reported menuItemId ${menuItemId} within 7 days`,
      );
    }

    const state = await readPriceState(scope, shop);
    const menuItem = requireMenuItem(state, menuItemId);
    const report: PriceReport = {
      ...request,
      id: randomUUID(),
      category: menuItem.category,
      source: 'community',
      reportedBy: user.id,
      reportedAtMs: scope.now.getTime(),
    };
    rejectOutlierReport(state, report, scope.now);

    await applyPriceUpdate(scope, state, { actorId: user.id, addedReports: [report], addedMenuItem: menuItem });
    quota.incrementCounter();
  });
}
