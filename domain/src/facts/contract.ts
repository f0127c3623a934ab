import type { Callable } from '../common';
import type { FactAnswers } from './factVotes';
import type { GetOwnShopReportsRequest, ReportPriceRequest, SubmitFactVoteRequest } from './schemas';

export const FACT_ERROR_CODES = [
  'fact-own-shop',
  'fact-vote-daily-limit',
  'price-report-daily-limit',
  'price-report-weekly-limit',
] as const;

/** What the caller has already reported about one shop, so that the app does not ask again. */
export interface OwnShopReports {
  factAnswers: FactAnswers;
  /** Menu items whose price the caller has reported within the last week. */
  recentlyPricedItemIds: string[];
}

export interface FactCallables {
  submitFactVote: Callable<SubmitFactVoteRequest>;
  reportPrice: Callable<ReportPriceRequest>;
  getOwnShopReports: Callable<GetOwnShopReportsRequest, OwnShopReports>;
}
