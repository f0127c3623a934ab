import {
  AppError,
  canApplyAction,
  createCorrectedFields,
  getBerlinMonth,
  getPriceCutoffMs,
  getReportEffect,
  isPriceOutlier,
  UNKNOWN_HOURS,
  type Correction,
  type IssueReport,
  type Shop,
  type User,
} from '@drehpunkt/domain';
import { getOpeningHoursCollection, getPriceReportCollection, getShopCollection } from '../collections';
import { readActiveMenuItem } from '../contributions/reportTargets';
import { requireMunicipality } from '../contributions/requireMunicipality';
import { readDocument, requireDocument } from '../documentReads';
import { readPriceState } from '../prices/priceState';
import { applyPriceUpdate } from '../prices/priceUpdate';
import { getMonthStartMs } from '../prices/recentReports';
import { updateShop } from '../shops/shopDocuments';
import type { TransactionScope } from '../transactionScope';
import { applyContentAction } from './moderateContent';
import { readContent } from './readContent';
import { createContributedReport } from './submissionDecisions';

/** Several users can report the same content, so a target that is deleted or already dealt with is no error. */
export async function approveReport(
  scope: TransactionScope,
  moderator: User,
  report: IssueReport,
  reason: string,
): Promise<void> {
  const { target, correction, shop } = report;
  const effect = getReportEffect(report);

  if (effect === 'hide' || effect === 'suspend') {
    if (reason === '')
      throw new AppError('required', `reason is required for the effect ${effect}`, { field: 'reason' });
    const content = await readContent(scope, target);
    if (content && canApplyAction(effect, content)) {
      await applyContentAction(scope, moderator, { target, action: effect, reason }, content);
    }
  } else if (correction && shop) {
    await applyCorrection(scope, report, shop.shopId, correction);
  }
}

async function applyCorrection(
  scope: TransactionScope,
  report: IssueReport,
  shopId: string,
  correction: Correction,
): Promise<void> {
  // Loading the boundaries takes about a second, so it precedes the read that locks the shop.
  const municipality = correction.kind === 'position' ? await requireMunicipality(correction) : null;
  const shop = await requireDocument(scope, getShopCollection(scope.db), shopId);
  if (correction.kind === 'price') return correctPrice(scope, report, shop, correction);

  if (correction.kind === 'hours') {
    const collection = getOpeningHoursCollection(scope.db);
    const hours = (await readDocument(scope, collection, shopId)) ?? UNKNOWN_HOURS;
    scope.transaction.set(collection.doc(shopId), { ...hours, intervals: correction.intervals });
  }
  updateShop(scope.db, scope.transaction, shopId, { ...createCorrectedFields(shop, correction), ...municipality });
}

/**
 * One more report would not move a median or an owner price, so the item's contradicting reports stop counting.
 * Those of earlier months may have been true then and stay in the monthly history, unless they are outliers.
 */
async function correctPrice(
  scope: TransactionScope,
  issueReport: IssueReport,
  shop: Shop,
  { menuItemId, priceCents }: { menuItemId: string; priceCents: number },
): Promise<void> {
  const menuItem = await readActiveMenuItem(scope, shop.id, menuItemId);
  const state = await readPriceState(scope, shop);
  const query = getPriceReportCollection(scope.db, shop.id).where('reportedAtMs', '>=', getPriceCutoffMs(scope.now));
  const contradictingReports = (await scope.transaction.get(query)).docs
    .map((snapshot) => snapshot.data())
    .filter((report) => report.menuItemId === menuItemId && report.priceCents !== priceCents);
  const monthStartMs = getMonthStartMs(getBerlinMonth(new Date(issueReport.createdAtMs)));
  const supersededReports = contradictingReports
    .filter((report) => report.reportedAtMs < monthStartMs && !isPriceOutlier(report.priceCents, priceCents))
    .map((report) => ({ ...report, isSuperseded: true }));
  await applyPriceUpdate(scope, state, {
    actorId: issueReport.userId,
    addedReports: [createContributedReport(issueReport, menuItem, priceCents), ...supersededReports],
    removedReports: contradictingReports,
  });
}
