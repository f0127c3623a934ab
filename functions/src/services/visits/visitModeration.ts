// Each function reads and then writes: call it after the transaction's last read and before its first write.
import { AppError, applyVisitToStats, LIMITS, type PhotoReference, type Shop } from '@drehpunkt/domain';
import { getPriceReportCollection } from '../collections';
import { readPriceState } from '../prices/priceState';
import { applyPriceUpdate } from '../prices/priceUpdate';
import { prepareStatsUpdate } from '../stats/statsUpdate';
import type { TransactionScope } from '../transactionScope';
import { replaceVisit } from './applyVisitChange';
import { prepareReviewUpdate } from './reviewUpdate';
import { readVisit, readVisitedShop, requireVisit } from './visitDocuments';
import { createVisitDraft } from './visitFields';

/** The author still sees the visit, with `reason`. */
export async function hideVisit(scope: TransactionScope, visitId: string, reason: string): Promise<void> {
  const visit = await requireVisit(scope, visitId);
  await replaceVisit(scope, visit, { ...createVisitDraft(visit), hidden: true, hiddenReason: reason });
}

export async function restoreVisit(scope: TransactionScope, visitId: string): Promise<void> {
  const visit = await requireVisit(scope, visitId);
  await replaceVisit(scope, visit, { ...createVisitDraft(visit), hidden: false, hiddenReason: null });
}

export async function removeVisitPhoto(scope: TransactionScope, visitId: string, photoId: string): Promise<void> {
  const visit = await requireVisit(scope, visitId);
  const draft = createVisitDraft(visit);
  await replaceVisit(scope, visit, { ...draft, photoIds: draft.photoIds.filter((id) => id !== photoId) });
}

export async function restoreVisitPhoto(
  scope: TransactionScope,
  visitId: string,
  photo: PhotoReference,
): Promise<void> {
  const previous = await requireVisit(scope, visitId);
  if (previous.photos.length >= LIMITS.photosPerVisit) {
    throw new AppError('photo-replaced', `visitId ${visitId} has ${previous.photos.length} photos`);
  }

  // Only a fresh upload can be newly attached, so the photo is passed as part of both sides of the change.
  const visit = { ...previous, photos: [...previous.photos, photo] };
  const shop = await readVisitedShop(scope, visit);
  const reviewUpdate = await prepareReviewUpdate(scope, shop, { previous: visit, draft: createVisitDraft(visit) });
  const statsUpdate = await prepareStatsUpdate(scope, visit.userId, (stats) =>
    visit.hidden ? stats : applyVisitToStats(applyVisitToStats(stats, previous, -1, scope.now), visit, 1, scope.now),
  );

  reviewUpdate.writeChanges();
  statsUpdate.writeChanges();
}

/** A visit loses its price with its report, so that a later edit or restore does not recreate the report. */
export async function voidPriceReport(scope: TransactionScope, shop: Shop, reportId: string): Promise<void> {
  const report = (await scope.transaction.get(getPriceReportCollection(scope.db, shop.id).doc(reportId))).data();
  if (!report) throw new AppError('not-found', `shopId ${shop.id} has no reportId ${reportId}`);

  const visit = await readVisit(scope, reportId);
  if (visit?.shopId === shop.id) return replaceVisit(scope, visit, { ...createVisitDraft(visit), priceCents: null });
  return applyPriceUpdate(scope, await readPriceState(scope, shop), { actorId: null, removedReports: [report] });
}
