import type { AchievementState } from '../achievements';
import type { User } from '../auth';
import { STATE_CODES, type StateCode } from '../shops';
import { computeMetrics } from './metrics';
import { createEmptyUserStats, type UserStats, type VisitedShop } from './userStats';
import { listStreaks, type Streak } from './weeks';

const TOP_SHOP_COUNT = 5;

export interface TopShop extends VisitedShop {
  shopId: string;
}

/** The fields of a profile that are derived from `UserStats`. */
export interface ProfileStats extends AchievementState {
  visitCount: number;
  spendCents: number;
  /** Over the visits with a price; `null` without any. */
  averagePriceCents: number | null;
  /** Most visited first. */
  topShops: TopShop[];
  states: StateCode[];
  /** It may have ended since; `getCurrentStreakWeeks` decides. */
  latestStreak: Streak | null;
  /** Visit counts by `YYYY-MM-DD`, for the recent days that the ranking and the weekly chart cover. */
  dailyVisitCounts: Record<string, number>;
}

/** The document `profiles/{id}`, readable by the user and their friends. */
export interface Profile extends Pick<User, 'id' | 'handle' | 'displayName' | 'avatarPhotoId'>, ProfileStats {}

function listTopShops(stats: UserStats): TopShop[] {
  return Object.entries(stats.shops)
    .map(([shopId, shop]) => ({ shopId, ...shop }))
    .sort((first, second) => second.visitCount - first.visitCount || (first.shopId < second.shopId ? -1 : 1))
    .slice(0, TOP_SHOP_COUNT);
}

export function summarizeStats(stats: UserStats): ProfileStats {
  return {
    visitCount: stats.visitCount,
    spendCents: stats.spendCents,
    averagePriceCents: stats.pricedVisitCount === 0 ? null : Math.round(stats.spendCents / stats.pricedVisitCount),
    topShops: listTopShops(stats),
    states: STATE_CODES.filter((state) => state in stats.stateCounts),
    latestStreak: listStreaks(Object.keys(stats.weekCounts)).at(-1) ?? null,
    dailyVisitCounts: stats.dayCounts,
    metrics: computeMetrics(stats),
    achievementCodes: stats.achievementCodes,
  };
}

export function createEmptyProfile({ id, handle, displayName, avatarPhotoId }: User): Profile {
  return { id, handle, displayName, avatarPhotoId, ...summarizeStats(createEmptyUserStats(id)) };
}
