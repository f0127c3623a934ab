import {
  AppError,
  getBerlinDate,
  getBerlinInstant,
  LIMITS,
  type CreateNewsPostRequest,
  type CreateOfferRequest,
  type DeletePostRequest,
  type NewsPost,
  type User,
} from '@drehpunkt/domain';
import type { Query } from 'firebase-admin/firestore';
import { getNewsCollection, getOfferCollection } from '../collections';
import type { ServiceContext } from '../context';
import { requireQuota, type RateLimit } from '../rateLimits';
import type { TransactionScope } from '../transactionScope';
import { runAsOwner } from './ownedShop';

const OFFER_LIMIT: RateLimit = { errorCode: 'offer-daily-limit', maxCount: LIMITS.offersPerDay, period: 'day' };
const NEWS_LIMIT: RateLimit = { errorCode: 'news-daily-limit', maxCount: LIMITS.newsPostsPerDay, period: 'day' };

/** Idempotent: a repeated `postId` writes nothing and notifies nobody. */
export function createOffer(context: ServiceContext, user: User, request: CreateOfferRequest): Promise<void> {
  const { postId, ...content } = request;
  const { shopId, validTo } = content;

  return runAsOwner(context, user, shopId, async (scope) => {
    const collection = getOfferCollection(scope.db, shopId);
    if ((await scope.transaction.get(collection.doc(postId))).exists) return;

    const today = getBerlinDate(scope.now);
    if (validTo < today) throw new AppError('offer-ends-in-past', `validTo ${validTo} precedes ${today}`);
    const quota = await requireQuota(scope, scope.transaction, OFFER_LIMIT, shopId);
    const offer = { ...content, id: postId, ...(await createPostFields(scope, user, collection)) };

    quota.incrementCounter();
    scope.transaction.create(collection.doc(postId), offer);
    scope.pendingEvents.push({ kind: 'newOffer', actorId: user.id, shopId, offerId: postId });
  });
}

/** Idempotent: a repeated `postId` writes nothing. */
export function createNewsPost(context: ServiceContext, user: User, request: CreateNewsPostRequest): Promise<void> {
  const { postId, ...content } = request;

  return runAsOwner(context, user, request.shopId, async (scope, shop) => {
    const collection = getNewsCollection(scope.db, shop.id);
    if ((await scope.transaction.get(collection.doc(postId))).exists) return;

    const quota = await requireQuota(scope, scope.transaction, NEWS_LIMIT, shop.id);
    const post = { ...content, id: postId, ...(await createPostFields(scope, user, collection)) };

    quota.incrementCounter();
    scope.transaction.create(collection.doc(postId), post);
  });
}

/** Idempotent. */
export function deleteOffer(context: ServiceContext, user: User, { shopId, postId }: DeletePostRequest): Promise<void> {
  return runAsOwner(context, user, shopId, ({ db, transaction }) => {
    transaction.delete(getOfferCollection(db, shopId).doc(postId));
  });
}

/** Idempotent. */
export function deleteNewsPost(context: ServiceContext, user: User, request: DeletePostRequest): Promise<void> {
  return runAsOwner(context, user, request.shopId, ({ db, transaction }, shop) => {
    transaction.delete(getNewsCollection(db, shop.id).doc(request.postId));
  });
}

/** A post is public, so `createdAtMs` holds no time of day: it is midnight plus 1 ms per earlier post of that day. */
async function createPostFields(
  { transaction, now }: TransactionScope,
  user: User,
  posts: Query,
): Promise<Omit<NewsPost, 'id' | 'shopId' | 'body'>> {
  const [latestPost] = (await transaction.get(posts.orderBy('createdAtMs', 'desc').limit(1))).docs;
  const latestMs: number = latestPost?.get('createdAtMs') ?? 0;
  const midnightMs = getBerlinInstant(getBerlinDate(now), '00:00').getTime();
  return { authorId: user.id, status: 'active', createdAtMs: Math.max(midnightMs, latestMs + 1) };
}
