/** `shops`, `cities`, `states`, `categories` and `meats` count distinct values. */
export type AchievementMetric =
  | 'visits'
  | 'shops'
  | 'sameShopVisits'
  | 'cities'
  | 'states'
  | 'longestStreakWeeks'
  | 'durumVisits'
  | 'boxVisits'
  | 'plateVisits'
  | 'categories'
  | 'meats'
  | 'veggieVisits'
  | 'photoVisits'
  | 'commentVisits'
  | 'pricedVisits'
  | 'nightVisits'
  | 'morningVisits'
  | 'weekendVisits'
  | 'approvedMenuItems'
  | 'approvedShops';

export type AchievementMetrics = Record<AchievementMetric, number>;

/** In display order. Codes are stored in Firestore and must never change. */
export const ACHIEVEMENTS = [
  { code: 'first-visit', metric: 'visits', threshold: 1 },
  { code: 'visits-5', metric: 'visits', threshold: 5 },
  { code: 'visits-10', metric: 'visits', threshold: 10 },
  { code: 'visits-25', metric: 'visits', threshold: 25 },
  { code: 'visits-50', metric: 'visits', threshold: 50 },
  { code: 'visits-100', metric: 'visits', threshold: 100 },
  { code: 'visits-250', metric: 'visits', threshold: 250 },
  { code: 'shops-3', metric: 'shops', threshold: 3 },
  { code: 'shops-10', metric: 'shops', threshold: 10 },
  { code: 'shops-25', metric: 'shops', threshold: 25 },
  { code: 'shops-50', metric: 'shops', threshold: 50 },
  { code: 'same-shop-5', metric: 'sameShopVisits', threshold: 5 },
  { code: 'same-shop-20', metric: 'sameShopVisits', threshold: 20 },
  { code: 'cities-3', metric: 'cities', threshold: 3 },
  { code: 'cities-10', metric: 'cities', threshold: 10 },
  { code: 'states-2', metric: 'states', threshold: 2 },
  { code: 'states-4', metric: 'states', threshold: 4 },
  { code: 'states-8', metric: 'states', threshold: 8 },
  { code: 'states-16', metric: 'states', threshold: 16 },
  { code: 'streak-2', metric: 'longestStreakWeeks', threshold: 2 },
  { code: 'streak-4', metric: 'longestStreakWeeks', threshold: 4 },
  { code: 'streak-12', metric: 'longestStreakWeeks', threshold: 12 },
  { code: 'streak-26', metric: 'longestStreakWeeks', threshold: 26 },
  { code: 'streak-52', metric: 'longestStreakWeeks', threshold: 52 },
  { code: 'first-durum', metric: 'durumVisits', threshold: 1 },
  { code: 'first-box', metric: 'boxVisits', threshold: 1 },
  { code: 'first-plate', metric: 'plateVisits', threshold: 1 },
  { code: 'all-categories', metric: 'categories', threshold: 4 },
  { code: 'all-meats', metric: 'meats', threshold: 4 },
  { code: 'veggie-5', metric: 'veggieVisits', threshold: 5 },
  { code: 'first-photo', metric: 'photoVisits', threshold: 1 },
  { code: 'photo-critic', metric: 'photoVisits', threshold: 10 },
  { code: 'comments-10', metric: 'commentVisits', threshold: 10 },
  { code: 'first-price', metric: 'pricedVisits', threshold: 1 },
  { code: 'prices-25', metric: 'pricedVisits', threshold: 25 },
  { code: 'night-owl', metric: 'nightVisits', threshold: 1 },
  { code: 'early-bird', metric: 'morningVisits', threshold: 1 },
  { code: 'weekend-10', metric: 'weekendVisits', threshold: 10 },
  { code: 'first-menu-item', metric: 'approvedMenuItems', threshold: 1 },
  { code: 'first-shop', metric: 'approvedShops', threshold: 1 },
] as const;

export type Achievement = (typeof ACHIEVEMENTS)[number];
export type AchievementCode = Achievement['code'];

/** The document `profiles/{userId}/achievements/{code}`. */
export interface UserAchievement {
  userId: string;
  code: AchievementCode;
  earnedAtMs: number;
}
