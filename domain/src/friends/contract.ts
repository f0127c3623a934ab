export const FRIEND_ERROR_CODES = [] as const;

export type FriendCallables = object;
