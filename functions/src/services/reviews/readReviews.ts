import { createReview, getVisibleIdentity, type Review, type Visit } from '@drehpunkt/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getOwnerReplyCollection, getUserCollection } from '../collections';

/** Converts `visits` in order, with current display names and replies. A visit of a deleted account is omitted. */
export async function readReviews(db: Firestore, visits: Visit[], callerId: string | null): Promise<Review[]> {
  const reviews = await Promise.all(visits.map((visit) => readReview(db, visit, callerId)));
  return reviews.filter((review) => review !== null);
}

async function readReview(db: Firestore, visit: Visit, callerId: string | null): Promise<Review | null> {
  const [authorSnapshot, replySnapshot] = await Promise.all([
    getUserCollection(db).doc(visit.userId).get(),
    getOwnerReplyCollection(db).doc(visit.id).get(),
  ]);
  const author = authorSnapshot.data();
  if (!author) return null;
  const { displayName } = getVisibleIdentity(author);
  return createReview({ visit, displayName, reply: replySnapshot.data(), callerId });
}
