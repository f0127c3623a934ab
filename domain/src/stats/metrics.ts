import type { AchievementMetrics } from '../achievements';
import { STANDARD_CATEGORIES } from '../shops';
import type { UserStats } from './userStats';
import { listStreaks } from './weeks';

export function computeMetrics(stats: UserStats): AchievementMetrics {
  const shops = Object.values(stats.shops);
  const streaks = listStreaks(Object.keys(stats.weekCounts));
  return {
    visits: stats.visitCount,
    shops: shops.length,
    sameShopVisits: Math.max(0, ...shops.map((shop) => shop.visitCount)),
    cities: Object.keys(stats.cityCounts).length,
    states: Object.keys(stats.stateCounts).length,
    longestStreakWeeks: Math.max(0, ...streaks.map((streak) => streak.weekCount)),
    durumVisits: stats.categoryCounts.durum ?? 0,
    boxVisits: stats.categoryCounts.box ?? 0,
    plateVisits: stats.categoryCounts.plate ?? 0,
    categories: STANDARD_CATEGORIES.filter((category) => category in stats.categoryCounts).length,
    meats: Object.keys(stats.meatCounts).length,
    veggieVisits: stats.meatCounts.veggie ?? 0,
    photoVisits: stats.photoVisitCount,
    commentVisits: stats.commentVisitCount,
    pricedVisits: stats.pricedVisitCount,
    nightVisits: stats.nightVisitCount,
    morningVisits: stats.morningVisitCount,
    weekendVisits: stats.weekendVisitCount,
    approvedMenuItems: stats.approvedMenuItemCount,
    approvedShops: stats.approvedShopCount,
  };
}
