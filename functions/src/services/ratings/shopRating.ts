import {
  applyRaterToRating,
  applyStarsToRater,
  countRatings,
  createEmptyRater,
  type Rater,
  type Shop,
  type ShopRating,
} from '@drehpunkt/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';
import type { TransactionScope } from '../transactionScope';

interface StarChange {
  userId: string;
  removedStars?: number;
  addedStars?: number;
}

interface RatingUpdate {
  /** For `updateShop`; empty if the rating does not change. */
  shopFields: Partial<ShopRating>;
  /** Writes the rater, so it must follow the transaction's last read. */
  writeChanges(): void;
}

export function getRaterCollection(db: Firestore, shopId: string): Collection<Rater> {
  return getCollection(db, `shops/${shopId}/raters`);
}

async function readRater({ db, transaction }: TransactionScope, shopId: string, userId: string): Promise<Rater> {
  return (await transaction.get(getRaterCollection(db, shopId).doc(userId))).data() ?? createEmptyRater(userId);
}

export async function prepareRatingUpdate(
  scope: TransactionScope,
  shop: Shop,
  { userId, removedStars, addedStars }: StarChange,
): Promise<RatingUpdate> {
  const previousRater = await readRater(scope, shop.id, userId);
  let rater = previousRater;
  if (removedStars) rater = applyStarsToRater(rater, removedStars, -1);
  if (addedStars) rater = applyStarsToRater(rater, addedStars, 1);

  const isRatingChanged = userId !== shop.ownerId && removedStars !== addedStars;
  const reference = getRaterCollection(scope.db, shop.id).doc(userId);
  return {
    shopFields: isRatingChanged ? applyRaterToRating(applyRaterToRating(shop, previousRater, -1), rater, 1) : {},
    writeChanges() {
      if (countRatings(rater) === 0) scope.transaction.delete(reference);
      else scope.transaction.set(reference, rater);
    },
  };
}

/** Returns the fields for `updateShop` that make `ownerId` the owner, whose visits leave the rating. Only reads. */
export async function readOwnerChangeFields(
  scope: TransactionScope,
  shop: Shop,
  ownerId: string | null,
): Promise<Partial<Shop>> {
  let rating: ShopRating | null = null;
  if (shop.ownerId) rating = applyRaterToRating(shop, await readRater(scope, shop.id, shop.ownerId), 1);
  if (ownerId) rating = applyRaterToRating(rating ?? shop, await readRater(scope, shop.id, ownerId), -1);
  return { ...rating, ownerId };
}
