import type { User } from './user';

/** The same in every language. The handle cannot replace the name, because it would link a user to their reviews. */
const MASKED_IDENTITY: UserIdentity = { displayName: '***', avatarPhotoId: null };

export type UserIdentity = Pick<User, 'displayName' | 'avatarPhotoId'>;

/** Returns what other users see. A suspension masks the name and the avatar, either of which may be the abuse. */
export function getVisibleIdentity({ displayName, avatarPhotoId, isSuspended }: User): UserIdentity {
  return isSuspended ? MASKED_IDENTITY : { displayName, avatarPhotoId };
}
