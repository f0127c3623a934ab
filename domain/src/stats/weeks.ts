import { addDays, getWeekday } from '../common';

export const DAYS_PER_WEEK = 7;
export const CHART_WEEK_COUNT = 12;

/** Consecutive ISO weeks with at least one visit. */
export interface Streak {
  weekCount: number;
  /** The Monday of the last week, as `YYYY-MM-DD`. */
  lastWeekStart: string;
}

/** Returns the Monday that identifies the ISO week of `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, -getWeekday(date));
}

export function addWeeks(date: string, weekCount: number): string {
  return addDays(date, weekCount * DAYS_PER_WEEK);
}

/** Oldest first. `weekStarts` are distinct Mondays in any order. */
export function listStreaks(weekStarts: readonly string[]): Streak[] {
  const streaks: Streak[] = [];
  for (const weekStart of [...weekStarts].sort()) {
    const streak = streaks.at(-1);
    if (streak?.lastWeekStart === addWeeks(weekStart, -1)) {
      streak.weekCount += 1;
      streak.lastWeekStart = weekStart;
    } else {
      streaks.push({ weekCount: 1, lastWeekStart: weekStart });
    }
  }
  return streaks;
}
