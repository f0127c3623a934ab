import type { UserSummary } from './friendship';

interface BlockFields {
  /** Random, so that it reveals nothing about the blocked user. */
  blockId: string;
  createdAtMs: number;
}

/** Blocked as a friend or as the sender of a request. */
interface BlockedContact extends BlockFields, UserSummary {
  source: 'friendship';
}

/** Holds only what the review showed. */
interface BlockedReviewAuthor extends BlockFields {
  source: 'review';
  displayName: string;
}

/** A block as its blocker sees it. */
export type BlockedUser = BlockedContact | BlockedReviewAuthor;
