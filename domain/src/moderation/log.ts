import type { ReportTarget } from '../contributions';
import { isHideableTarget, type ContentAction, type HideableTarget, type ModeratedContent } from './content';

export type ModerationAction = ContentAction | 'approve' | 'reject' | 'revokeOwnership' | 'voidPrice';

/** It never contains a user id: the subject `user` is the entry's `userId`. */
export type ModerationSubject =
  HideableTarget | { kind: 'claim' | 'menuItem' | 'report' | 'price'; id: string } | { kind: 'user' };

/** The document `moderationLog/{id}`. It copies no name and no content, so account deletion only clears the two ids. */
export interface ModerationLogEntry {
  id: string;
  action: ModerationAction;
  subject: ModerationSubject;
  shopId: string | null;
  /** The affected author, claimant or owner; `null` if there is none or the account is deleted. */
  userId: string | null;
  /** `null` once the account is deleted. */
  moderatorId: string | null;
  /** May be empty. */
  reason: string;
  createdAtMs: number;
}

/** An entry with today's names. */
export interface ModerationLogItem extends ModerationLogEntry {
  shopName: string | null;
  userHandle: string | null;
  moderatorHandle: string | null;
  /** Set for `hide` and `suspend` while the subject exists. */
  content: ModeratedContent | null;
}

/** Tells a user the reason for a measure that their content cannot show. It does not name the moderator. */
export interface ModerationNotice {
  id: string;
  kind: 'photoHidden' | 'shopHidden' | 'ownershipRevoked' | 'suspended';
  shopName: string | null;
  reason: string;
}

/** Returns the action that reverses the entry, or `null` if it is final. */
export function getUndoRequest({
  action,
  subject,
  userId,
}: ModerationLogEntry): { action: ContentAction; target: ReportTarget } | null {
  if (action === 'hide' && isHideableTarget(subject)) return { action: 'restore', target: subject };
  if (action === 'suspend' && userId !== null) return { action: 'unsuspend', target: { kind: 'user', userId } };
  return null;
}
