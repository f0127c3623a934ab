import type { Callable } from '../common';
import type { BlockedUser } from './blockedUser';
import type { UserSummary } from './friendship';
import type {
  BlockReviewAuthorRequest,
  OtherUserRequest,
  SearchUsersRequest,
  SendFriendRequestRequest,
  UnblockUserRequest,
} from './schemas';

export const FRIEND_ERROR_CODES = [
  'own-account',
  'already-friends',
  'friend-request-duplicate',
  'friend-request-incoming',
  'friend-request-refused',
  'friend-request-not-found',
  'friend-request-open-limit',
  'friend-request-daily-limit',
  'friend-limit',
  'other-friend-limit',
  'user-blocked',
  'block-limit',
] as const;

export interface FriendCallables {
  searchUsers: Callable<SearchUsersRequest, UserSummary[]>;
  sendFriendRequest: Callable<SendFriendRequestRequest>;
  acceptFriendRequest: Callable<OtherUserRequest>;
  declineFriendRequest: Callable<OtherUserRequest>;
  cancelFriendRequest: Callable<OtherUserRequest>;
  removeFriend: Callable<OtherUserRequest>;
  blockUser: Callable<OtherUserRequest>;
  blockReviewAuthor: Callable<BlockReviewAuthorRequest>;
  unblockUser: Callable<UnblockUserRequest>;
  listBlockedUsers: Callable<object, BlockedUser[]>;
}
