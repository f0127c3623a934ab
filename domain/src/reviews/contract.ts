import type { Callable } from '../common';
import type { Review } from './review';
import type { ListReviewsRequest } from './schemas';

export const REVIEW_ERROR_CODES = ['review-cursor-invalid'] as const;

export interface ReviewPage {
  /** May be empty although `nextCursor` is set, if every review of the page was omitted. */
  reviews: Review[];
  /** A visit's random id; `null` on the last page. */
  nextCursor: string | null;
}

export interface ReviewCallables {
  listReviews: Callable<ListReviewsRequest, ReviewPage>;
}
