import {
  AppError,
  getBerlinDate,
  type ListPriceReportsRequest,
  type ModerationPage,
  type PriceReport,
  type PriceReportItem,
  type RevokeOwnershipRequest,
  type User,
  type VoidPriceReportRequest,
} from '@drehpunkt/domain';
import { readUser } from '../auth/userDocuments';
import { getMenuItemCollection, getPriceReportCollection, getShopCollection, getUserCollection } from '../collections';
import type { ServiceContext } from '../context';
import { readDocument, requireDocument } from '../documentReads';
import { removeShopOwner } from '../owner/removeShopOwner';
import { runInTransaction, runReadOnly, type TransactionScope } from '../transactionScope';
import { createDish } from '../visits/visitFields';
import { voidPriceReport } from '../visits/visitModeration';
import { writeLogEntry } from './moderationLog';
import { readPage } from './readPage';

export async function revokeOwnership(
  context: ServiceContext,
  moderator: User,
  { shopId, ownerId, reason }: RevokeOwnershipRequest,
): Promise<void> {
  const subject = { kind: 'shop', shopId } as const;
  const userId = (await getUserCollection(context.db).doc(ownerId).get()).exists ? ownerId : null;
  const isRemoved = await removeShopOwner(context, shopId, ownerId, (scope) =>
    writeLogEntry(scope, moderator, { action: 'revokeOwnership', subject, shopId, userId, reason }),
  );
  if (!isRemoved) throw new AppError('already-decided', `ownerId ${ownerId} does not own shopId ${shopId}`);
}

export function voidShopPriceReport(
  context: ServiceContext,
  moderator: User,
  { shopId, reportId, reason }: VoidPriceReportRequest,
): Promise<void> {
  return runInTransaction(context, async (scope) => {
    const shop = await requireDocument(scope, getShopCollection(scope.db), shopId);
    const report = await readDocument(scope, getPriceReportCollection(scope.db, shopId), reportId);
    if (!report) throw new AppError('already-decided', `shopId ${shopId} no longer has reportId ${reportId}`);
    const author = await readUser(scope, report.reportedBy);

    await voidPriceReport(scope, shop, reportId);
    const subject = { kind: 'price', id: reportId } as const;
    writeLogEntry(scope, moderator, { action: 'voidPrice', subject, shopId, userId: author?.id ?? null, reason });
  });
}

export function listPriceReports(
  context: ServiceContext,
  { shopId, cursor }: ListPriceReportsRequest,
): Promise<ModerationPage<PriceReportItem>> {
  return runReadOnly(context, async (scope) => {
    const page = await readPage(scope, getPriceReportCollection(scope.db, shopId), 'reportedAtMs', cursor);
    return { ...page, items: await Promise.all(page.items.map((report) => readPriceReportItem(scope, report))) };
  });
}

async function readPriceReportItem(scope: TransactionScope, report: PriceReport): Promise<PriceReportItem> {
  const { id, shopId, menuItemId, priceCents, source, reportedBy } = report;
  const [menuItem, author] = await Promise.all([
    requireDocument(scope, getMenuItemCollection(scope.db, shopId), menuItemId),
    readUser(scope, reportedBy),
  ]);
  const reportDate = getBerlinDate(new Date(report.reportedAtMs));
  return { id, priceCents, source, dish: createDish(menuItem), reportDate, authorHandle: author?.handle ?? null };
}
