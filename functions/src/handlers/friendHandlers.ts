import {
  blockReviewAuthorSchema,
  emptyRequestSchema,
  otherUserSchema,
  searchUsersSchema,
  sendFriendRequestSchema,
  unblockUserSchema,
  type FriendCallables,
} from '@drehpunkt/domain';
import type { ContextFactory } from '../services/context';
import { acceptFriendRequest } from '../services/friends/acceptFriendRequest';
import { blockReviewAuthor, blockUser, listBlockedUsers, unblockUser } from '../services/friends/blocks';
import { cancelFriendRequest, declineFriendRequest, removeFriend } from '../services/friends/friendshipRemoval';
import { searchUsers } from '../services/friends/searchUsers';
import { sendFriendRequest } from '../services/friends/sendFriendRequest';
import { requireActiveUser, requireUser } from './authorization';
import { createCallable, type CallableHandler } from './callable';

/** A suspended user can end a friendship and block, but cannot start a friendship. */
export function createFriendHandlers(createContext: ContextFactory): Record<keyof FriendCallables, CallableHandler> {
  return {
    searchUsers: createCallable(createContext, {
      authorizer: requireUser,
      schema: searchUsersSchema,
      service: searchUsers,
    }),
    sendFriendRequest: createCallable(createContext, {
      authorizer: requireActiveUser,
      schema: sendFriendRequestSchema,
      service: sendFriendRequest,
    }),
    acceptFriendRequest: createCallable(createContext, {
      authorizer: requireActiveUser,
      schema: otherUserSchema,
      service: acceptFriendRequest,
    }),
    declineFriendRequest: createCallable(createContext, {
      authorizer: requireUser,
      schema: otherUserSchema,
      service: declineFriendRequest,
    }),
    cancelFriendRequest: createCallable(createContext, {
      authorizer: requireUser,
      schema: otherUserSchema,
      service: cancelFriendRequest,
    }),
    removeFriend: createCallable(createContext, {
      authorizer: requireUser,
      schema: otherUserSchema,
      service: removeFriend,
    }),
    blockUser: createCallable(createContext, { authorizer: requireUser, schema: otherUserSchema, service: blockUser }),
    blockReviewAuthor: createCallable(createContext, {
      authorizer: requireUser,
      schema: blockReviewAuthorSchema,
      service: blockReviewAuthor,
    }),
    unblockUser: createCallable(createContext, {
      authorizer: requireUser,
      schema: unblockUserSchema,
      service: unblockUser,
    }),
    listBlockedUsers: createCallable(createContext, {
      authorizer: requireUser,
      schema: emptyRequestSchema,
      service: listBlockedUsers,
    }),
  };
}
