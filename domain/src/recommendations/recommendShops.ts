import { getBerlinTime, MINUTE_MS, type Coordinates } from '../common';
import { getOpenStatus, isOpenAt } from '../hours';
import type { ShopSummary } from '../shops';
import { findNearbyShops, type NearbyShop } from './nearbyShops';
import { findBestShop, type SortOrder } from './shopOrder';

export const MAX_WALKING_MINUTES = 20;
const MIN_OPEN_MINUTES_AFTER_ARRIVAL = 10;
/** 4.8 km/h on a route that is a quarter longer than the straight line. */
const STRAIGHT_LINE_METERS_PER_MINUTE = 64;
const REASONS: SortOrder[] = ['distance', 'price', 'rating'];

interface WalkableShop extends NearbyShop {
  walkingMinutes: number;
}

export interface Recommendation extends WalkableShop {
  /** The orders in which the shop comes first, or `opensNext` alone. */
  reasons: (SortOrder | 'opensNext')[];
}

function addMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() + minuteCount * MINUTE_MS);
}

function findWalkableShops(shops: readonly ShopSummary[], origin: Coordinates): WalkableShop[] {
  return findNearbyShops(shops, origin, MAX_WALKING_MINUTES * STRAIGHT_LINE_METERS_PER_MINUTE).map((item) => ({
    ...item,
    walkingMinutes: Math.max(1, Math.ceil(item.distanceMeters / STRAIGHT_LINE_METERS_PER_MINUTE)),
  }));
}

function filterOpenAfterArrival(items: WalkableShop[], now: Date): WalkableShop[] {
  const timesByMinute = Array.from({ length: MAX_WALKING_MINUTES + MIN_OPEN_MINUTES_AFTER_ARRIVAL + 1 }, (_, minute) =>
    getBerlinTime(addMinutes(now, minute)),
  );
  return items.filter(({ shop, walkingMinutes }) =>
    timesByMinute
      .slice(walkingMinutes, walkingMinutes + MIN_OPEN_MINUTES_AFTER_ARRIVAL + 1)
      .every((time) => isOpenAt(shop.hours, time)),
  );
}

/** Returns `Infinity` when the hours are unknown or the shop stays closed for a week. */
function getNextOpeningMs({ shop, walkingMinutes }: WalkableShop, now: Date): number {
  const arrivalStatus = getOpenStatus(shop.hours, addMinutes(now, walkingMinutes));
  const status =
    arrivalStatus.kind === 'closingSoon' ? getOpenStatus(shop.hours, arrivalStatus.closesAt) : arrivalStatus;
  return status.kind === 'closed' && status.opensAt ? status.opensAt.getTime() : Infinity;
}

function findNextToOpen(items: WalkableShop[], now: Date): WalkableShop | undefined {
  const openingsMs = items.map((item) => getNextOpeningMs(item, now));
  const earliestMs = Math.min(...openingsMs);
  if (earliestMs === Infinity) return undefined;

  const earliestItems = items.filter((_, index) => openingsMs[index] === earliestMs);
  return findBestShop(earliestItems, 'distance');
}

/**
 * Returns the nearest, the cheapest and the best rated of the shops within walking distance that are open from
 * arrival until 10 minutes later, each shop once. If there is none, returns the shop that opens next.
 */
export function recommendShops(shops: readonly ShopSummary[], origin: Coordinates, now: Date): Recommendation[] {
  const walkableShops = findWalkableShops(shops, origin);
  const openShops = filterOpenAfterArrival(walkableShops, now);
  if (openShops.length === 0) {
    const nextToOpen = findNextToOpen(walkableShops, now);
    return nextToOpen ? [{ ...nextToOpen, reasons: ['opensNext'] }] : [];
  }

  const reasonsByShop = new Map<WalkableShop, SortOrder[]>();
  for (const reason of REASONS) {
    const bestShop = findBestShop(openShops, reason);
    if (bestShop) reasonsByShop.set(bestShop, [...(reasonsByShop.get(bestShop) ?? []), reason]);
  }
  return [...reasonsByShop].map(([item, reasons]) => ({ ...item, reasons }));
}
