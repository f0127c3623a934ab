import { countDaysBetween, getBerlinDate } from '../common';
import { getPriceExpiryDate } from '../prices';
import type { MenuItem } from '../shops';

const WARNING_DAYS = 14;

interface ExpiringPrices {
  priceCount: number;
  /** Until the first of them expires; at least 1. */
  remainingDayCount: number;
}

export function countVerifiedPrices(menuItems: MenuItem[]): number {
  return menuItems.filter(({ price }) => price?.source === 'owner').length;
}

/** Returns `null` unless a verified price expires within 14 days. */
export function findExpiringPrices(menuItems: MenuItem[], now: Date): ExpiringPrices | null {
  const dayCounts = menuItems
    .flatMap(({ price }) => (price?.source === 'owner' ? getPriceExpiryDate(price.reportDate) : []))
    .map((expiryDate) => countDaysBetween(getBerlinDate(now), expiryDate))
    .filter((dayCount) => dayCount <= WARNING_DAYS);
  if (dayCounts.length === 0) return null;
  return { priceCount: dayCounts.length, remainingDayCount: Math.max(1, Math.min(...dayCounts)) };
}
