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
  'closed',
  'duplicate',
  'position',
  'address',
  'hours',
  'facts',
  'price',
  'other',
] as const;
export type ShopIssueReason = (typeof SHOP_ISSUE_REASONS)[number];
