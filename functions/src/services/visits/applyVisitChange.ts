import { isDeepStrictEqual } from 'node:util';
import {
  applyVisitToStats,
  createVisitPriceReport,
  type AchievementCode,
  type MenuItem,
  type Visit,
} from '@drehpunkt/domain';
import { readPriceState, type PriceState } from '../prices/priceState';
import { applyPriceUpdate } from '../prices/priceUpdate';
import { prepareStatsUpdate } from '../stats/statsUpdate';
import type { TransactionScope } from '../transactionScope';
import { prepareReviewUpdate, type VisitChange } from './reviewUpdate';
import { readVisitedShop } from './visitDocuments';
import { getVisibleVisit, type VisitDraft } from './visitFields';

/**
 * The one update path of log, edit, delete, hide and restore; returns the newly earned achievements.
 * `chosenMenuItem` joins the menu if it is not on it. It reads and then writes, so it must follow all other reads.
 */
export async function applyVisitChange(
  scope: TransactionScope,
  priceState: PriceState,
  change: VisitChange,
  chosenMenuItem?: MenuItem,
): Promise<AchievementCode[]> {
  const reviewUpdate = await prepareReviewUpdate(scope, priceState.shop, change);
  const removed = getVisibleVisit(change.previous);
  const added = getVisibleVisit(reviewUpdate.visit);
  const statsUpdate = await prepareStatsUpdate(scope, reviewUpdate.authorId, (stats) => {
    const remainingStats = removed ? applyVisitToStats(stats, removed, -1, scope.now) : stats;
    return added ? applyVisitToStats(remainingStats, added, 1, scope.now) : remainingStats;
  });

  const removedReport = removed && createVisitPriceReport(removed);
  const addedReport = added && createVisitPriceReport(added);
  const isMenuChanged = chosenMenuItem !== undefined && !priceState.menuItems.includes(chosenMenuItem);
  if (isMenuChanged || !isDeepStrictEqual(removedReport, addedReport)) {
    await applyPriceUpdate(scope, priceState, {
      actorId: reviewUpdate.authorId,
      addedReports: addedReport ? [addedReport] : [],
      removedReports: removedReport ? [removedReport] : [],
      addedMenuItem: chosenMenuItem,
    });
  }

  reviewUpdate.writeChanges();
  statsUpdate.writeChanges();
  return statsUpdate.earnedAchievementCodes;
}

/** Replaces a stored visit with `draft`, which keeps its menu item, or deletes it if `draft` is `null`. */
export async function replaceVisit(scope: TransactionScope, previous: Visit, draft: VisitDraft | null): Promise<void> {
  const priceState = await readPriceState(scope, await readVisitedShop(scope, previous));
  await applyVisitChange(scope, priceState, { previous, draft });
}
