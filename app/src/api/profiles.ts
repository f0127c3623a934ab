import { AppError, type AchievementCode, type Profile, type UserAchievement } from '@drehpunkt/domain';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../services/appServices';
import { createUserKey } from './queryKeys';
import type { QueryState } from './queryState';
import { useLiveQuery } from './useLiveQuery';

/** One document holds every figure and achievement. It is readable by `userId` and their friends. */
export function useProfile(userId: string): QueryState<Profile> {
  const { backend } = useServices();
  return useLiveQuery<Profile>(createUserKey(userId, 'profile'), ({ onData, onError }) =>
    backend.watchDocument<Profile>(`profiles/${userId}`, {
      onData: (profile) => {
        if (profile) onData(profile);
        else onError(new AppError('not-found', `No profile has userId ${userId}`));
      },
      onError,
    }),
  );
}

export function useEarnedAchievement(userId: string, code: AchievementCode): QueryState<UserAchievement | null> {
  const { backend } = useServices();
  return useQuery({
    queryKey: createUserKey(userId, 'achievement', code),
    queryFn: () => backend.getDocument<UserAchievement>(`profiles/${userId}/achievements/${code}`),
    staleTime: Infinity,
  });
}
