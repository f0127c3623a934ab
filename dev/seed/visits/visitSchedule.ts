import { addDays, getBerlinDate, getBerlinInstant, getWeekday, MINUTE_MS, type Shop } from '@drehpunkt/domain';
import { DEMO_USERS } from '../demoUsers';
import type { Random } from '../shops/random';

/** Deniz's visits in each week, the current one first: a running streak of 7 weeks after one of 11. */
// prettier-ignore
const DENIZ_WEEKLY_COUNTS = [
  3, 2, 1, 4, 2, 2, 1, 0, 3, 1, 2, 1, 1, 2, 1, 1, 2, 1, 1, 0, 0, 2, 1, 0, 1, 2,
  0, 1, 1, 2, 0, 0, 2, 1, 1, 0, 2, 0, 1, 1, 2, 0, 1, 2, 0, 1, 1, 0, 2, 1, 1, 1,
];
/** Indexes of featured shops; a repeated index is visited more often. */
const FAVOURITE_SHOP_INDEXES = [0, 1, 0, 2, 0, 1, 3, 0, 4, 2, 1, 0, 5, 6];
const TRIP_CITIES = ['Leipzig', 'Köln', 'Hamburg', 'München'];
const VISITS_PER_TRIP = 11;

const FRIEND_SCHEDULES = [
  { userId: DEMO_USERS.mira.id, newestAgeMinutes: 12, earlierVisitCount: 21 },
  { userId: DEMO_USERS.jonas.id, newestAgeMinutes: 130, earlierVisitCount: 15 },
  { userId: DEMO_USERS.amal.id, newestAgeMinutes: 310, earlierVisitCount: 10 },
  { userId: DEMO_USERS.priya.id, newestAgeMinutes: 1400, earlierVisitCount: 7 },
  { userId: DEMO_USERS.luc.id, newestAgeMinutes: 2900, earlierVisitCount: 4 },
];
const FRIEND_SHOP_COUNT = 6;
const FRIEND_HISTORY_DAYS = 55;
const REVIEW_HISTORY_DAYS = 300;

export interface ScheduledVisit {
  userId: string;
  shop: Shop;
  visitedAtMs: number;
}

interface ScheduleInput {
  random: Random;
  shops: Shop[];
  now: Date;
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

/** Returns a time between 12:00 and 20:00 on the day `ageDays` before today. */
function generateMealTimeMs({ random, now }: ScheduleInput, ageDays: number): number {
  const noon = getBerlinInstant(addDays(getBerlinDate(now), -ageDays), '12:00');
  return noon.getTime() + random.nextInteger(0, 8 * 60) * MINUTE_MS;
}

function scheduleDenizVisits(input: ScheduleInput): ScheduledVisit[] {
  const { random, shops, now } = input;
  const today = getBerlinDate(now);
  const mealTimesMs = DENIZ_WEEKLY_COUNTS.flatMap((visitCount, ageWeeks) => {
    const mondayAgeDays = getWeekday(today) + 7 * ageWeeks;
    return Array.from({ length: visitCount }, () => {
      const ageDays = random.nextInteger(Math.max(0, mondayAgeDays - 6), mondayAgeDays);
      return Math.min(generateMealTimeMs(input, ageDays), now.getTime());
    });
  });
  const nightTimeMs = getBerlinInstant(addDays(today, -20), '01:15').getTime();

  const tripShops = shops.filter(({ city }) => TRIP_CITIES.includes(city));
  return [nightTimeMs, ...mealTimesMs].map((visitedAtMs, index) => {
    const isTrip = (index + 1) % VISITS_PER_TRIP === 0;
    const shop = isTrip
      ? getCyclicItem(tripShops, Math.floor(index / VISITS_PER_TRIP))
      : getCyclicItem(shops, getCyclicItem(FAVOURITE_SHOP_INDEXES, index));
    return { userId: DEMO_USERS.deniz.id, shop, visitedAtMs };
  });
}

function scheduleFriendVisits(input: ScheduleInput): ScheduledVisit[] {
  const { random, shops, now } = input;
  return FRIEND_SCHEDULES.flatMap(({ userId, newestAgeMinutes, earlierVisitCount }, index) => [
    { userId, shop: getCyclicItem(shops, index), visitedAtMs: now.getTime() - newestAgeMinutes * MINUTE_MS },
    ...Array.from({ length: earlierVisitCount }, () => ({
      userId,
      shop: random.pickItem(shops.slice(index, index + FRIEND_SHOP_COUNT)),
      visitedAtMs: generateMealTimeMs(input, random.nextInteger(3, FRIEND_HISTORY_DAYS)),
    })),
  ]);
}

/** Every reviewer visits the first shop; the other shops get a few reviewers each. */
function scheduleReviewerVisits(input: ScheduleInput, reviewerIds: string[]): ScheduledVisit[] {
  const { random, shops } = input;
  return shops.flatMap((shop, shopIndex) => {
    const visitCount = Math.max(reviewerIds.length - 3 * shopIndex, random.nextInteger(3, 7));
    return Array.from({ length: visitCount }, (_, index) => ({
      userId: getCyclicItem(reviewerIds, shopIndex + index),
      shop,
      visitedAtMs: generateMealTimeMs(input, Math.ceil(REVIEW_HISTORY_DAYS * random.nextFraction() ** 2)),
    }));
  });
}

/** Oldest first. */
export function scheduleVisits(input: ScheduleInput, reviewerIds: string[]): ScheduledVisit[] {
  return [
    ...scheduleDenizVisits(input),
    ...scheduleFriendVisits(input),
    ...scheduleReviewerVisits(input, reviewerIds),
  ].sort((first, second) => first.visitedAtMs - second.visitedAtMs);
}
