import { AppError, LIMITS, type UpdateVisitRequest, type UpdateVisitResponse, type User } from '@drehpunkt/domain';
import type { ServiceContext } from '../context';
import { readPriceState, rejectOutlierReport, requireMenuItem } from '../prices/priceState';
import { requireQuota, type RateLimit } from '../rateLimits';
import { runInTransaction } from '../transactionScope';
import { applyVisitChange } from './applyVisitChange';
import { readVisitedShop, requireAuthor, requireVisit } from './visitDocuments';
import { createDish, createVisitDraft, resolveVisitTimeMs, type VisitDraft } from './visitFields';

/** Each edit of a price can send an alert to the shop's watchers. */
const EDIT_LIMIT: RateLimit = { errorCode: 'visit-edit-daily-limit', maxCount: LIMITS.visitEditsPerDay, period: 'day' };

export function updateVisit(
  context: ServiceContext,
  user: User,
  request: UpdateVisitRequest,
): Promise<UpdateVisitResponse> {
  const { id, menuItemId, priceCents } = request;

  return runInTransaction(context, async (scope) => {
    const previous = await requireVisit(scope, id);
    requireAuthor(previous, user.id);
    if (previous.hidden) throw new AppError('visit-hidden', `visitId ${id} is hidden and cannot be edited`);
    const quota = await requireQuota(scope, scope.transaction, EDIT_LIMIT, user.id);

    // An unchanged item or price stays valid even if the menu or the shop's price has changed since.
    const priceState = await readPriceState(scope, await readVisitedShop(scope, previous));
    const chosenMenuItem = menuItemId === previous.menuItemId ? undefined : requireMenuItem(priceState, menuItemId);
    if (priceCents !== null && (chosenMenuItem || priceCents !== previous.priceCents)) {
      rejectOutlierReport(priceState, { id, menuItemId, priceCents }, scope.now);
    }

    const draft: VisitDraft = {
      ...createVisitDraft(previous),
      ...request,
      shopName: priceState.shop.name,
      dish: chosenMenuItem ? createDish(chosenMenuItem) : previous.dish,
      visitedAtMs: resolveVisitTimeMs(request.visitedAtMs, scope.now),
    };
    const earnedAchievementCodes = await applyVisitChange(scope, priceState, { previous, draft }, chosenMenuItem);
    quota.incrementCounter();
    return { earnedAchievementCodes };
  });
}
