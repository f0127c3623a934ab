import { AppError, type ListReviewsRequest, type ReviewPage, type Visit } from '@drehpunkt/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { getShopCollection, getVisitCollection } from '../collections';
import type { ServiceContext } from '../context';
import { getBlockReference } from '../friends/blockDocuments';
import { readReviews } from './readReviews';

const PAGE_SIZE = 20;

/** Newest first. A sort order of `visitQuery` takes precedence. */
export async function listReviews(
  { db }: ServiceContext,
  callerId: string | null,
  request: ListReviewsRequest,
  visitQuery: Query<Visit> = getVisitCollection(db),
): Promise<ReviewPage> {
  const shop = (await getShopCollection(db).doc(request.shopId).get()).data();
  if (shop?.status !== 'active') throw new AppError('shop-not-found', `No active shop has shopId ${request.shopId}`);

  const { visits, nextCursor } = await readVisitPage(db, visitQuery, request);
  const blockedIds = callerId ? await readBlockedAuthorIds(db, callerId, visits) : [];
  // The owner's visits from before the claim do not count towards the rating either.
  const listedVisits = visits.filter(({ userId }) => userId !== shop.ownerId && !blockedIds.includes(userId));
  return { reviews: await readReviews(db, listedVisits, callerId), nextCursor };
}

/** Sorted by creation time: an order by visit time would let an author bisect other visits' times by editing their own. */
async function readVisitPage(
  db: Firestore,
  visitQuery: Query<Visit>,
  { shopId, cursor }: ListReviewsRequest,
): Promise<{ visits: Visit[]; nextCursor: string | null }> {
  let query = visitQuery
    .where('shopId', '==', shopId)
    .where('hidden', '==', false)
    .orderBy('createdAtMs', 'desc')
    .limit(PAGE_SIZE + 1);

  if (cursor) {
    const cursorSnapshot = await getVisitCollection(db).doc(cursor).get();
    if (cursorSnapshot.data()?.shopId !== shopId) {
      throw new AppError('review-cursor-invalid', `cursor ${cursor} is not a visit of shopId ${shopId}`);
    }
    query = query.startAfter(cursorSnapshot);
  }

  const { docs } = await query.get();
  const visits = docs.slice(0, PAGE_SIZE).map((snapshot) => snapshot.data());
  const lastVisit = visits.at(-1);
  return { visits, nextCursor: lastVisit && docs.length > PAGE_SIZE ? lastVisit.id : null };
}

async function readBlockedAuthorIds(db: Firestore, blockerId: string, visits: Visit[]): Promise<string[]> {
  if (visits.length === 0) return [];
  const blocks = await db.getAll(...visits.map(({ userId }) => getBlockReference(db, blockerId, userId)));
  return blocks.filter((block) => block.exists).map((block) => block.get('blockedId'));
}
