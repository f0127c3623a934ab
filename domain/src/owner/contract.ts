import type { Callable } from '../common';
import type { ListReviewsRequest, Review, ReviewPage } from '../reviews';
import type { ClaimShopRequest } from './claim';
import type {
  AddMenuItemRequest,
  CreateNewsPostRequest,
  CreateOfferRequest,
  DeletePostRequest,
  DeleteReplyRequest,
  OwnedShopRequest,
  RemoveMenuItemRequest,
  SaveReplyRequest,
  SetOpeningHoursRequest,
  SetShopFactsRequest,
  SetVerifiedPriceRequest,
} from './schemas';

export const OWNER_ERROR_CODES = [
  'claim-proof-required',
  'claim-already-pending',
  'claim-daily-limit',
  'shop-already-claimed',
  'hours-overlap',
  'hours-too-many-intervals',
  'too-many-closure-days',
  'menu-full',
  'menu-item-already-listed',
  'menu-update-daily-limit',
  'offer-ends-before-start',
  'offer-ends-in-past',
  'offer-daily-limit',
  'news-daily-limit',
  'reply-hidden',
] as const;

export interface OwnerFigures {
  /** Visits of the last 30 days. */
  recentVisitCount: number;
  watcherCount: number;
  unansweredCount: number;
}

export interface OwnerReview extends Review {
  /** Set if a moderator has hidden the reply, which can then be neither edited nor deleted. */
  replyHiddenReason: string | null;
}

export interface OwnerReviewPage extends ReviewPage {
  reviews: OwnerReview[];
}

export interface OwnerCallables {
  claimShop: Callable<ClaimShopRequest>;
  getOwnerFigures: Callable<OwnedShopRequest, OwnerFigures>;
  setOpeningHours: Callable<SetOpeningHoursRequest>;
  setShopFacts: Callable<SetShopFactsRequest>;
  addMenuItem: Callable<AddMenuItemRequest>;
  removeMenuItem: Callable<RemoveMenuItemRequest>;
  setVerifiedPrice: Callable<SetVerifiedPriceRequest>;
  confirmVerifiedPrices: Callable<OwnedShopRequest>;
  createOffer: Callable<CreateOfferRequest>;
  deleteOffer: Callable<DeletePostRequest>;
  createNewsPost: Callable<CreateNewsPostRequest>;
  deleteNewsPost: Callable<DeletePostRequest>;
  listOwnerReviews: Callable<ListReviewsRequest, OwnerReviewPage>;
  saveReply: Callable<SaveReplyRequest>;
  deleteReply: Callable<DeleteReplyRequest>;
}
