// These figures change as time passes without a write, so they are computed when a profile is shown.
import { addDays, getBerlinDate } from '../common';
import type { ProfileStats } from './profile';
import { addWeeks, CHART_WEEK_COUNT, DAYS_PER_WEEK, getWeekStart } from './weeks';

const RANKING_DAY_COUNT = 30;

export interface WeeklyVisitCount {
  /** The week's Monday as `YYYY-MM-DD`. */
  weekStart: string;
  visitCount: number;
}

function countVisitsFrom(profile: ProfileStats, firstDate: string, dayCount: number): number {
  const endDate = addDays(firstDate, dayCount);
  return Object.entries(profile.dailyVisitCounts)
    .filter(([date]) => firstDate <= date && date < endDate)
    .reduce((sum, [, count]) => sum + count, 0);
}

/** The current week does not break a streak until it is over. */
export function getCurrentStreakWeeks({ latestStreak }: ProfileStats, now: Date): number {
  const previousWeekStart = addWeeks(getWeekStart(getBerlinDate(now)), -1);
  return latestStreak && latestStreak.lastWeekStart >= previousWeekStart ? latestStreak.weekCount : 0;
}

/** Returns 12 ISO weeks, oldest first, ending with the week of `now`. */
export function listWeeklyVisitCounts(profile: ProfileStats, now: Date): WeeklyVisitCount[] {
  const currentWeekStart = getWeekStart(getBerlinDate(now));
  return Array.from({ length: CHART_WEEK_COUNT }, (_, index) => {
    const weekStart = addWeeks(currentWeekStart, index + 1 - CHART_WEEK_COUNT);
    return { weekStart, visitCount: countVisitsFrom(profile, weekStart, DAYS_PER_WEEK) };
  });
}

/** Counts the visits of today and the 29 days before it. */
export function countRecentVisits(profile: ProfileStats, now: Date): number {
  return countVisitsFrom(profile, addDays(getBerlinDate(now), 1 - RANKING_DAY_COUNT), RANKING_DAY_COUNT);
}
