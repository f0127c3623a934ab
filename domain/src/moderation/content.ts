import type { User } from '../auth';
import type { ReportTarget } from '../contributions';
import type { PhotoReference } from '../media';

/** A hidden photo can be restored for this long. Then its files are deleted. */
export const HIDDEN_PHOTO_RETENTION_DAYS = 30;

/** `suspend` and `unsuspend` apply to the target's author. */
export const CONTENT_ACTIONS = ['hide', 'restore', 'suspend', 'unsuspend'] as const;
export type ContentAction = (typeof CONTENT_ACTIONS)[number];

export type HideableTarget = Exclude<ReportTarget, { kind: 'price' | 'user' }>;

export interface SignedPhoto extends PhotoReference {
  /** Expires. */
  url: string;
}

/** A moderator's view of a report's target, hidden or not. */
export interface ModeratedContent {
  /** `null` if there is none, or if the account is deleted. */
  author: Pick<User, 'id' | 'handle' | 'isSuspended'> | null;
  shopId: string | null;
  isHidden: boolean;
  title: string;
  text: string;
  stars: number | null;
  photos: SignedPhoto[];
}

export function isHideableTarget(target: { kind: string }): target is HideableTarget {
  return ['shop', 'review', 'reply', 'photo', 'offer', 'newsPost'].includes(target.kind);
}

/** False if the action would change nothing. */
export function canApplyAction(action: ContentAction, { isHidden, author }: ModeratedContent): boolean {
  switch (action) {
    case 'hide':
      return !isHidden;
    case 'restore':
      return isHidden;
    case 'suspend':
      return author?.isSuspended === false;
    case 'unsuspend':
      return author?.isSuspended === true;
  }
}
