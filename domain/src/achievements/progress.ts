import { ACHIEVEMENTS, type Achievement, type AchievementCode, type AchievementMetrics } from './definitions';

export interface AchievementState {
  metrics: AchievementMetrics;
  /** In the order earned. */
  achievementCodes: AchievementCode[];
}

export interface AchievementProgress {
  achievement: Achievement;
  isEarned: boolean;
  /** In [0, threshold]. An earned achievement stays at its threshold when the metric falls. */
  value: number;
}

/** Returns all achievements in display order. */
export function listAchievementProgress({ metrics, achievementCodes }: AchievementState): AchievementProgress[] {
  return ACHIEVEMENTS.map((achievement) => {
    const { code, metric, threshold } = achievement;
    const isEarned = achievementCodes.includes(code);
    return { achievement, isEarned, value: isEarned ? threshold : Math.min(metrics[metric], threshold) };
  });
}

export function listNewAchievementCodes(state: AchievementState): AchievementCode[] {
  return listAchievementProgress(state)
    .filter(({ achievement, isEarned, value }) => !isEarned && value === achievement.threshold)
    .map(({ achievement }) => achievement.code);
}

/** Returns the locked achievement with the highest completed fraction, or `null` once all are earned. */
export function findNextAchievement(state: AchievementState): AchievementProgress | null {
  const [nextProgress] = listAchievementProgress(state)
    .filter((progress) => !progress.isEarned)
    .sort((first, second) => second.value / second.achievement.threshold - first.value / first.achievement.threshold);
  return nextProgress ?? null;
}
