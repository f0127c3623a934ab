/** What an issue report is about. A review and its owner reply are identified by the visit's id. */
export type ReportTarget =
  | { kind: 'shop'; shopId: string }
  | { kind: 'price'; shopId: string; menuItemId: string }
  | { kind: 'review'; visitId: string }
  | { kind: 'reply'; visitId: string }
  | { kind: 'photo'; photoId: string }
  | { kind: 'offer'; shopId: string; offerId: string }
  | { kind: 'newsPost'; shopId: string; newsPostId: string }
  | { kind: 'user'; userId: string };

export const SHOP_ISSUE_REASONS = [
  'hours',
  'address',
  'facts',
  'price',
  'position',
  'closed',
  'duplicate',
  'other',
] as const;
export type ShopIssueReason = (typeof SHOP_ISSUE_REASONS)[number];

export const CONTENT_ISSUE_REASONS = ['offensive', 'spam', 'misleading', 'privacy', 'illegal', 'other'] as const;
export type IssueReason = ShopIssueReason | (typeof CONTENT_ISSUE_REASONS)[number];

export function listIssueReasons(targetKind: ReportTarget['kind']): readonly IssueReason[] {
  if (targetKind === 'shop') return SHOP_ISSUE_REASONS;
  return targetKind === 'price' ? ['price'] : CONTENT_ISSUE_REASONS;
}
