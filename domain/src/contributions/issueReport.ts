import type { Correction } from './correction';
import { SHOP_ISSUE_REASONS, type IssueReason, type ReportTarget } from './reportTarget';
import type { ContributionFields, ShopReference } from './submission';

/** The document `issueReports/{id}`. The reporter can read it, so it never names the author of reported content. */
export interface IssueReport extends ContributionFields {
  target: ReportTarget;
  /** The reporter's reason; `reason` is the moderator's. */
  issue: IssueReason;
  text: string;
  /** Its `kind` equals `issue`. */
  correction: Correction | null;
  /** `null` if the target is a user or an avatar. */
  shop: ShopReference | null;
}

/** True for `other`, and for any issue of a shop that comes without a correction. */
export function isReportTextRequired(issue: IssueReason, correction: Correction | null): boolean {
  return correction === null && SHOP_ISSUE_REASONS.some((reason) => reason === issue);
}
