import { listRecentMonths } from '../common';

const TREND_MONTH_COUNT = 12;

export interface TrendPoint {
  /** `YYYY-MM`. */
  month: string;
  /** `null` for a month without enough data. */
  priceCents: number | null;
}

export interface TrendChange {
  deltaCents: number;
  startMonth: string;
}

export function listTrendMonths(now: Date): string[] {
  return listRecentMonths(now, TREND_MONTH_COUNT);
}

export function listTrendPoints(monthlyCents: Record<string, number>, now: Date): TrendPoint[] {
  return listTrendMonths(now).map((month) => ({ month, priceCents: monthlyCents[month] ?? null }));
}

/** Compares the last month that has a price with the first one; `null` with fewer than two such months. */
export function computeTrendChange(points: readonly TrendPoint[]): TrendChange | null {
  const [first, ...laterPoints] = points.flatMap(({ month, priceCents }) =>
    priceCents === null ? [] : [{ month, priceCents }],
  );
  const last = laterPoints.at(-1);
  return first && last ? { deltaCents: last.priceCents - first.priceCents, startMonth: first.month } : null;
}
