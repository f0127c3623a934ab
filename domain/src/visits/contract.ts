import type { AchievementCode } from '../achievements';
import type { Callable } from '../common';
import type { DeleteVisitRequest, LogVisitRequest, UpdateVisitRequest } from './schemas';

export const VISIT_ERROR_CODES = [
  'stars-required',
  'too-many-photos',
  'visit-daily-limit',
  'visit-edit-daily-limit',
  'visit-time-in-future',
  'visit-own-shop',
  'visit-hidden',
  'menu-item-not-found',
  'price-outlier',
] as const;

export interface UpdateVisitResponse {
  earnedAchievementCodes: AchievementCode[];
}

export interface LogVisitResponse extends UpdateVisitResponse {
  /** The price was an outlier, and the visit was saved without it. */
  isPriceRefused: boolean;
}

export interface VisitCallables {
  logVisit: Callable<LogVisitRequest, LogVisitResponse>;
  updateVisit: Callable<UpdateVisitRequest, UpdateVisitResponse>;
  deleteVisit: Callable<DeleteVisitRequest>;
}
