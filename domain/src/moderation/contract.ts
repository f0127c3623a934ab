import type { Callable } from '../common';
import type { Dish, PriceReport } from '../shops';
import type { ModeratedContent } from './content';
import type { ModerationLogItem, ModerationNotice } from './log';
import type {
  DecideQueueItemRequest,
  GetModeratedContentRequest,
  ListModerationLogRequest,
  ListPriceReportsRequest,
  ModerateContentRequest,
  ModerationCursor,
  RevokeOwnershipRequest,
  VoidPriceReportRequest,
} from './schemas';

export const MODERATION_ERROR_CODES = ['already-decided', 'own-claim', 'own-suspension', 'photo-replaced'] as const;

export interface ModerationPage<Item> {
  items: Item[];
  /** `null` on the last page. */
  nextCursor: ModerationCursor;
}

export interface PriceReportItem extends Pick<PriceReport, 'id' | 'priceCents' | 'source'> {
  dish: Dish;
  /** `YYYY-MM-DD` */
  reportDate: string;
  authorHandle: string | null;
}

export interface ModerationCallables {
  decideQueueItem: Callable<DecideQueueItemRequest>;
  moderateContent: Callable<ModerateContentRequest>;
  revokeOwnership: Callable<RevokeOwnershipRequest>;
  voidPriceReport: Callable<VoidPriceReportRequest>;
  /** Returns `null` for deleted content. It also serves a claim's proof, as a photo. */
  getModeratedContent: Callable<GetModeratedContentRequest, ModeratedContent | null>;
  listPriceReports: Callable<ListPriceReportsRequest, ModerationPage<PriceReportItem>>;
  listModerationLog: Callable<ListModerationLogRequest, ModerationPage<ModerationLogItem>>;
  /** The only function here that needs no moderator role. */
  listModerationNotices: Callable<object, ModerationNotice[]>;
}
