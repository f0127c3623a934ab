import { LIMITS } from '../common';
import type { IssueReport, ShopReference, ShopSubmission, Submission } from '../contributions';
import type { Claim } from '../owner';
import type { NearbyShop } from '../recommendations';
import { normalizeSearchText } from '../search';

export const QUEUE_KINDS = ['claim', 'shop', 'menuItem', 'report'] as const;
export type QueueKind = (typeof QUEUE_KINDS)[number];

export const QUEUE_COLLECTION_IDS: Record<QueueKind, string> = {
  claim: 'claims',
  shop: 'submissions',
  menuItem: 'submissions',
  report: 'issueReports',
};

export type QueueItem = Submission | (Claim & { kind: 'claim' }) | (IssueReport & { kind: 'report' });

/** `null` for a report about a user or an avatar. */
export function getQueueItemShop(item: QueueItem): ShopReference | null {
  return item.kind === 'report' ? item.shop : item;
}

/** False for a report about user content or a user. */
export function isShopReport({ target }: IssueReport): boolean {
  return target.kind === 'shop' || target.kind === 'price';
}

/** `resolve` changes nothing but the report's status. */
export type ReportEffect = 'hide' | 'suspend' | 'correct' | 'resolve';

/** Returns what approving the report does to its target. */
export function getReportEffect(report: IssueReport): ReportEffect {
  const { target, correction } = report;
  if (target.kind === 'user') return 'suspend';
  if (!isShopReport(report)) return 'hide';
  if (correction === null) return 'resolve';
  return correction.kind === 'closed' || correction.kind === 'duplicate' ? 'hide' : 'correct';
}

/** A nearby shop with the same name counts beyond the duplicate radius too, since a pin can be misplaced. */
export function isPossibleDuplicate({ shopName }: ShopSubmission, { shop, distanceMeters }: NearbyShop): boolean {
  return (
    distanceMeters <= LIMITS.duplicateShopRadiusMeters ||
    normalizeSearchText(shop.name) === normalizeSearchText(shopName)
  );
}
