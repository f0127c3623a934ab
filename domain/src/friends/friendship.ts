import { getVisibleIdentity, type User } from '../auth';

/** What a stranger may see of a user. The display name is left out, because it would link the handle to reviews. */
export type UserSummary = Pick<User, 'handle' | 'avatarPhotoId'>;

interface FriendshipFields {
  id: string;
  requesterId: string;
  addresseeId: string;
  /** Both ids, for the security rule and for `array-contains`. */
  userIds: string[];
  createdAtMs: number;
}

export interface FriendRequest extends FriendshipFields {
  status: 'pending';
  requester: UserSummary;
  addressee: UserSummary;
}

/** Holds no summaries, because friends can read each other's profile. */
interface AcceptedFriendship extends FriendshipFields {
  status: 'accepted';
}

/** The document `friendships/{id}`, readable by its two users. */
export type Friendship = FriendRequest | AcceptedFriendship;

/** The same id in both directions, so that two users have at most one friendship or request. */
export function createFriendshipId(firstUserId: string, secondUserId: string): string {
  return [firstUserId, secondUserId].sort().join('_');
}

export function getOtherUserId({ requesterId, addresseeId }: Friendship, userId: string): string {
  return requesterId === userId ? addresseeId : requesterId;
}

export function summarizeUser(user: User): UserSummary {
  return { handle: user.handle, avatarPhotoId: getVisibleIdentity(user).avatarPhotoId };
}

export function createFriendRequest(requester: User, addressee: User, now: Date): FriendRequest {
  return {
    id: createFriendshipId(requester.id, addressee.id),
    requesterId: requester.id,
    addresseeId: addressee.id,
    userIds: [requester.id, addressee.id],
    createdAtMs: now.getTime(),
    status: 'pending',
    requester: summarizeUser(requester),
    addressee: summarizeUser(addressee),
  };
}
