import type { ListReviewsRequest, OwnerReview, OwnerReviewPage, Review, User } from '@drehpunkt/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getOwnerReplyCollection, getVisitCollection } from '../collections';
import type { ServiceContext } from '../context';
import { listReviews } from '../reviews/listReviews';
import { requireOwnership } from './ownedShop';

/** The public reviews, with the unanswered ones first. */
export async function listOwnerReviews(
  context: ServiceContext,
  user: User,
  request: ListReviewsRequest,
): Promise<OwnerReviewPage> {
  const { db } = context;
  await requireOwnership(context, user, request.shopId);
  const page = await listReviews(context, user.id, request, getVisitCollection(db).orderBy('hasReply'));
  return { ...page, reviews: await Promise.all(page.reviews.map((review) => addHiddenReason(db, review))) };
}

async function addHiddenReason(db: Firestore, review: Review): Promise<OwnerReview> {
  const reply = (await getOwnerReplyCollection(db).doc(review.id).get()).data();
  return { ...review, replyHiddenReason: reply?.hidden ? (reply.hiddenReason ?? '') : null };
}
