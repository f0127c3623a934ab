import type { PhotoReference, Shop, Visit } from '@drehpunkt/domain';
import { getOwnerReplyCollection, getVisitCollection } from '../collections';
import { preparePhotoAttachment } from '../media/photoAttachment';
import { prepareRatingUpdate } from '../ratings/shopRating';
import { updateShop } from '../shops/shopDocuments';
import type { TransactionScope } from '../transactionScope';
import { selectCoverPhotoId } from './coverPhoto';
import { getVisibleVisit, type VisitDraft } from './visitFields';

/** `previous` is `null` for a new visit, and `draft` is `null` for a deleted one. */
export type VisitChange = { previous: null; draft: VisitDraft } | { previous: Visit; draft: VisitDraft | null };

interface ReviewUpdate {
  authorId: string;
  /** The visit after the change. */
  visit: Visit | null;
  /** Must follow the transaction's last read. */
  writeChanges(): void;
}

function createVisit({ photoIds: _photoIds, ...fields }: VisitDraft, photos: PhotoReference[]): Visit {
  return { ...fields, photos };
}

/** Covers the visit, its photos and owner reply, and the shop's rating and cover photo; not prices or stats. */
export async function prepareReviewUpdate(
  scope: TransactionScope,
  shop: Shop,
  change: VisitChange,
): Promise<ReviewUpdate> {
  const { db, transaction } = scope;
  const { previous, draft } = change;
  const { id: visitId, userId } = previous === null ? draft : previous;
  const attachment = await preparePhotoAttachment(scope, transaction, {
    userId,
    purpose: 'visit',
    parentId: visitId,
    photoIds: draft?.photoIds ?? [],
    previousPhotoIds: previous?.photos.map(({ id }) => id) ?? [],
    isHidden: draft?.hidden,
  });

  const visit = draft && createVisit(draft, attachment.photos);
  const removed = getVisibleVisit(previous);
  const added = getVisibleVisit(visit);
  const [ratingUpdate, coverPhotoId] = await Promise.all([
    prepareRatingUpdate(scope, shop, { userId, removedStars: removed?.stars, addedStars: added?.stars }),
    selectCoverPhotoId(scope, shop, { visitId, previousPhotos: removed?.photos ?? [], photos: added?.photos ?? [] }),
  ]);

  function writeChanges(): void {
    attachment.writeChanges();
    ratingUpdate.writeChanges();
    updateShop(db, transaction, shop.id, { ...ratingUpdate.shopFields, coverPhotoId });
    if (visit) {
      transaction.set(getVisitCollection(db).doc(visitId), visit);
    } else {
      transaction.delete(getVisitCollection(db).doc(visitId));
      transaction.delete(getOwnerReplyCollection(db).doc(visitId));
    }
  }

  return { authorId: userId, visit, writeChanges };
}
