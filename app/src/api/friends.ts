import {
  compareFeedVisits,
  MINUTE_MS,
  type BlockedUser,
  type FriendRequest,
  type Profile,
  type User,
  type UserSummary,
  type Visit,
} from '@drehpunkt/domain';
import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useServices } from '../services/appServices';
import { fetchLatestShopVisits, fetchProfiles, splitUserIds, watchFriendRequests } from './friendQueries';
import { createShopKey, createUserKey } from './queryKeys';
import type { QueryState } from './queryState';
import { useLiveQuery } from './useLiveQuery';

const SEARCH_DEBOUNCE_DELAY_MS = 250;
const IDENTITY_STALE_TIME_MS = 10 * MINUTE_MS;

/** Pending requests in both directions, newest first. `user` is `null` for a guest. */
export function useFriendRequests(user: User | null): QueryState<FriendRequest[]> {
  const { backend } = useServices();
  return useLiveQuery<FriendRequest[]>(
    createUserKey(user?.id ?? '', 'friendRequests'),
    user && ((observer) => watchFriendRequests(backend, user.id, observer)),
  );
}

/** The profiles of `user` and of their friends. */
export function useRankingProfiles(user: User): UseQueryResult<Profile[]> {
  const { backend } = useServices();
  const userIds = [user.id, ...user.friendIds];
  return useQuery({
    queryKey: createUserKey(user.id, 'rankingProfiles', userIds),
    queryFn: () => fetchProfiles(backend, userIds),
    placeholderData: keepPreviousData,
    // The placeholder can contain a friend who was just removed.
    select: (profiles) => profiles.filter((profile) => userIds.includes(profile.id)),
  });
}

/** Returns a friend's name and avatar, or a placeholder until they have loaded. All their visits share one read. */
export function useFriendIdentity(friendId: string): Pick<Profile, 'displayName' | 'avatarPhotoId'> {
  const { backend } = useServices();
  const { data } = useQuery({
    queryKey: createUserKey(friendId, 'identity'),
    queryFn: () => backend.getDocument<Profile>(`profiles/${friendId}`),
    staleTime: IDENTITY_STALE_TIME_MS,
  });
  return data ?? { displayName: '…', avatarPhotoId: null };
}

export function useUserSearch(handlePrefix: string): QueryState<UserSummary[]> {
  const { backend } = useServices();
  const [debouncedPrefix] = useDebounce(handlePrefix, SEARCH_DEBOUNCE_DELAY_MS);
  return useQuery({
    queryKey: ['userSearch', debouncedPrefix],
    queryFn: () => backend.callFunction('searchUsers', { handlePrefix: debouncedPrefix }),
    placeholderData: keepPreviousData,
  });
}

/** Each friend's latest visit to `shopId`, newest first. */
export function useFriendShopVisits(shopId: string, friendIds: string[]): QueryState<Visit[]> {
  const { backend } = useServices();
  return useQuery({
    queryKey: createShopKey(shopId, 'friendVisits', friendIds),
    queryFn: async () => {
      const requests = splitUserIds(friendIds).map((chunk) => fetchLatestShopVisits(backend, shopId, chunk));
      return (await Promise.all(requests)).flat().sort(compareFeedVisits);
    },
  });
}

export function createBlockedUsersKey(userId: string): QueryKey {
  return createUserKey(userId, 'blockedUsers');
}

export function useBlockedUsers(userId: string): QueryState<BlockedUser[]> {
  const { backend } = useServices();
  return useQuery({
    queryKey: createBlockedUsersKey(userId),
    queryFn: () => backend.callFunction('listBlockedUsers', {}),
    refetchOnMount: 'always',
  });
}
