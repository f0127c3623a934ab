import type { UserAchievement, UserStats } from '@drehpunkt/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';

export function getUserStatsCollection(db: Firestore): Collection<UserStats> {
  return getCollection(db, 'userStats');
}

export function getAchievementCollection(db: Firestore, userId: string): Collection<UserAchievement> {
  return getCollection(db, `profiles/${userId}/achievements`);
}
