import { object, type InferType } from 'yup';
import { handleSchema } from '../auth';
import { idSchema, nameSchema } from '../common';

export const searchUsersSchema = object({ handlePrefix: nameSchema });
export type SearchUsersRequest = InferType<typeof searchUsersSchema>;

export const sendFriendRequestSchema = object({ handle: handleSchema });
export type SendFriendRequestRequest = InferType<typeof sendFriendRequestSchema>;

/** `userId` is the other user of the caller's friendship or request. */
export const otherUserSchema = object({ userId: idSchema });
export type OtherUserRequest = InferType<typeof otherUserSchema>;

export const blockReviewAuthorSchema = object({ reviewId: idSchema });
export type BlockReviewAuthorRequest = InferType<typeof blockReviewAuthorSchema>;

export const unblockUserSchema = object({ blockId: idSchema });
export type UnblockUserRequest = InferType<typeof unblockUserSchema>;
