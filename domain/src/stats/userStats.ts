import type { AchievementCode } from '../achievements';
import { addDays, getBerlinDate, getBerlinTime } from '../common';
import type { Visit } from '../visits';
import { CHART_WEEK_COUNT, DAYS_PER_WEEK, getWeekStart } from './weeks';

/** Keeps the document below 1 MiB even with the longest shop names and every municipality of Germany. */
const MAX_VISITED_SHOP_COUNT = 2000;
const NIGHT_END_TIME = '04:00';
const MORNING_END_TIME = '10:00';
const SATURDAY = 5;

/** Visit counts by key. A count of zero has no entry. */
type VisitCounts = Record<string, number>;

export interface VisitedShop {
  name: string;
  city: string;
  visitCount: number;
}

/** The document `userStats/{userId}`: counters over the user's visits that are not hidden. */
export interface UserStats {
  userId: string;
  visitCount: number;
  spendCents: number;
  pricedVisitCount: number;
  photoVisitCount: number;
  commentVisitCount: number;
  nightVisitCount: number;
  morningVisitCount: number;
  weekendVisitCount: number;
  /** By shop id. */
  shops: Record<string, VisitedShop>;
  /** By municipality key. */
  cityCounts: VisitCounts;
  stateCounts: VisitCounts;
  categoryCounts: VisitCounts;
  meatCounts: VisitCounts;
  /** By the `YYYY-MM-DD` of the week's Monday. */
  weekCounts: VisitCounts;
  /** By `YYYY-MM-DD`, for the days that the weekly chart covers. */
  dayCounts: VisitCounts;
  approvedMenuItemCount: number;
  approvedShopCount: number;
  /** In the order earned; never revoked. */
  achievementCodes: AchievementCode[];
}

export function createEmptyUserStats(userId: string): UserStats {
  return {
    userId,
    visitCount: 0,
    spendCents: 0,
    pricedVisitCount: 0,
    photoVisitCount: 0,
    commentVisitCount: 0,
    nightVisitCount: 0,
    morningVisitCount: 0,
    weekendVisitCount: 0,
    shops: {},
    cityCounts: {},
    stateCounts: {},
    categoryCounts: {},
    meatCounts: {},
    weekCounts: {},
    dayCounts: {},
    approvedMenuItemCount: 0,
    approvedShopCount: 0,
    achievementCodes: [],
  };
}

function adjustCount(counts: VisitCounts, key: string, delta: number): VisitCounts {
  const { [key]: count = 0, ...otherCounts } = counts;
  return count + delta > 0 ? { ...otherCounts, [key]: count + delta } : otherCounts;
}

function adjustShopCount(shops: UserStats['shops'], visit: Visit, delta: number): UserStats['shops'] {
  const { [visit.shopId]: shop, ...otherShops } = shops;
  const visitCount = (shop?.visitCount ?? 0) + delta;
  if (visitCount <= 0 || Object.keys(otherShops).length >= MAX_VISITED_SHOP_COUNT) return otherShops;

  // A removed visit may carry a former name of the shop.
  const { name, city } = shop && delta < 0 ? shop : { name: visit.shopName, city: visit.city };
  return { ...otherShops, [visit.shopId]: { name, city, visitCount } };
}

function selectRecentDays(dayCounts: VisitCounts, now: Date): VisitCounts {
  const firstDate = addDays(getBerlinDate(now), 1 - CHART_WEEK_COUNT * DAYS_PER_WEEK);
  return Object.fromEntries(Object.entries(dayCounts).filter(([date]) => date >= firstDate));
}

/** Adds (`sign` 1) or removes (`sign` -1) one visit. */
export function applyVisitToStats(stats: UserStats, visit: Visit, sign: 1 | -1, now: Date): UserStats {
  const { date, time, weekday } = getBerlinTime(new Date(visit.visitedAtMs));
  const countIf = (condition: boolean): number => (condition ? sign : 0);
  return {
    ...stats,
    visitCount: stats.visitCount + sign,
    spendCents: stats.spendCents + sign * (visit.priceCents ?? 0),
    pricedVisitCount: stats.pricedVisitCount + countIf(visit.priceCents !== null),
    photoVisitCount: stats.photoVisitCount + countIf(visit.photos.length > 0),
    commentVisitCount: stats.commentVisitCount + countIf(visit.comment !== ''),
    nightVisitCount: stats.nightVisitCount + countIf(time < NIGHT_END_TIME),
    morningVisitCount: stats.morningVisitCount + countIf(time >= NIGHT_END_TIME && time < MORNING_END_TIME),
    weekendVisitCount: stats.weekendVisitCount + countIf(weekday >= SATURDAY),
    shops: adjustShopCount(stats.shops, visit, sign),
    cityCounts: adjustCount(stats.cityCounts, visit.municipalityKey, sign),
    stateCounts: adjustCount(stats.stateCounts, visit.state, sign),
    categoryCounts: adjustCount(stats.categoryCounts, visit.dish.category, sign),
    meatCounts: adjustCount(stats.meatCounts, visit.dish.meat, sign),
    weekCounts: adjustCount(stats.weekCounts, getWeekStart(date), sign),
    dayCounts: selectRecentDays(adjustCount(stats.dayCounts, date, sign), now),
  };
}
