import { AppError, LIMITS, type User } from '@drehpunkt/domain';

export function requireFriendCapacity(caller: User, otherUser: User): void {
  if (caller.friendIds.length >= LIMITS.friends) {
    throw new AppError('friend-limit', `The caller has reached the limit of ${LIMITS.friends} friends`);
  }
  if (otherUser.friendIds.length >= LIMITS.friends) {
    throw new AppError(
      'other-friend-limit',
      `handle ${otherUser.handle} has reached the limit of ${LIMITS.friends} friends`,
    );
  }
}
