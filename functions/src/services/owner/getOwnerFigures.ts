import {
  addDays,
  getBerlinDate,
  getBerlinInstant,
  type OwnedShopRequest,
  type OwnerFigures,
  type User,
} from '@drehpunkt/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { getVisitCollection } from '../collections';
import type { ServiceContext } from '../context';
import { queryBlocks } from '../friends/blockDocuments';
import { queryShopWatchItems } from '../notifications/watchItems';
import { requireOwnership } from './ownedShop';

const RECENT_DAY_COUNT = 30;

/** Uses only count aggregations, which read index entries and no visits. */
export async function getOwnerFigures(
  context: ServiceContext,
  user: User,
  { shopId }: OwnedShopRequest,
): Promise<OwnerFigures> {
  const { db, now } = context;
  await requireOwnership(context, user, shopId);

  // Whole days, because a sliding window would reveal each visit's time of day when the count drops.
  const startMs = getBerlinInstant(addDays(getBerlinDate(now), 1 - RECENT_DAY_COUNT), '00:00').getTime();
  const visits = getVisitCollection(db).where('shopId', '==', shopId).where('hidden', '==', false);
  const [recentVisitCount, watcherCount, unansweredCount] = await Promise.all([
    countDocuments(visits.where('visitedAtMs', '>=', startMs)),
    countDocuments(queryShopWatchItems(db, shopId)),
    countListedVisits(db, visits.where('hasReply', '==', false), user.id),
  ]);
  return { recentVisitCount, watcherCount, unansweredCount };
}

async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

/** Leaves out what the review list omits: the owner's own visits and those of users whom the owner has blocked. */
async function countListedVisits(db: Firestore, visits: Query, ownerId: string): Promise<number> {
  const blocks = await queryBlocks(db, ownerId).get();
  const omittedUserIds = [ownerId, ...blocks.docs.map((block) => block.data().blockedId)];
  const [totalCount, omittedCounts] = await Promise.all([
    countDocuments(visits),
    Promise.all(omittedUserIds.map((userId) => countDocuments(visits.where('userId', '==', userId)))),
  ]);
  return omittedCounts.reduce((count, omittedCount) => count - omittedCount, totalCount);
}
