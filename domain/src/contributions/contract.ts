import type { Callable } from '../common';
import type { ReportIssueRequest, SubmitMenuItemRequest, SubmitShopRequest } from './schemas';

export const CONTRIBUTION_ERROR_CODES = [
  'choice-required',
  'outside-germany',
  'invalid-postcode',
  'menu-item-exists',
  'menu-item-pending',
  'correction-unchanged',
  'shop-daily-limit',
  'menu-item-daily-limit',
  'issue-report-daily-limit',
] as const;

/** Each request carries a client-chosen `id`; repeating it succeeds and writes nothing. */
export interface ContributionCallables {
  submitShop: Callable<SubmitShopRequest>;
  submitMenuItem: Callable<SubmitMenuItemRequest>;
  reportIssue: Callable<ReportIssueRequest>;
}
