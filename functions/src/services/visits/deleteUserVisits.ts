import { getVisitCollection } from '../collections';
import type { ServiceContext } from '../context';
import { queryUserPriceReports } from '../prices/userPriceReports';
import { updateMatches } from '../queryWrites';
import { runInTransaction, type TransactionScope } from '../transactionScope';
import { prepareReviewUpdate } from './reviewUpdate';
import { readVisit, readVisitedShop } from './visitDocuments';

const PAGE_SIZE = 100;

/**
 * For account deletion: deletes the visits and their replies, detaches their photos and updates the ratings.
 * All price reports of the user stay without an author. Stats are not updated. Resumable.
 */
export async function deleteUserVisits(context: ServiceContext, userId: string): Promise<void> {
  const query = getVisitCollection(context.db).where('userId', '==', userId).select().limit(PAGE_SIZE);
  for (let page = await query.get(); !page.empty; page = await query.get()) {
    for (const { id } of page.docs) await runInTransaction(context, (scope) => deleteReview(scope, id));
  }
  await updateMatches(queryUserPriceReports(context.db, userId), { reportedBy: null });
}

async function deleteReview(scope: TransactionScope, visitId: string): Promise<void> {
  const previous = await readVisit(scope, visitId);
  if (!previous) return;
  const shop = await readVisitedShop(scope, previous);
  const reviewUpdate = await prepareReviewUpdate(scope, shop, { previous, draft: null });
  reviewUpdate.writeChanges();
}
