import {
  applyVisitToStats,
  countRecentVisits,
  createEmptyUserStats,
  derivePrices,
  groupBy,
  listNewAchievementCodes,
  listWeeklyVisitCounts,
  summarizeStats,
} from '@drehpunkt/domain';
import { readCollection, readDocument } from '../support/documents';

function computeMean(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);
}

export async function readVisibleVisits() {
  return (await readCollection('visits')).filter((visit) => !visit.hidden);
}

/** Compares the stored rating and prices with a recomputation from `allVisits` and the reports without an author. */
export async function expectShopToMatchVisits(shopId: string, allVisits, now: Date) {
  const [shop, menuItems, reports] = await Promise.all([
    readDocument(`shops/${shopId}`),
    readCollection(`shops/${shopId}/menuItems`),
    readCollection(`shops/${shopId}/priceReports`),
  ]);
  const visits = allVisits.filter((visit) => visit.shopId === shopId);

  const visitsByUser = [...groupBy(visits, (visit) => visit.userId).values()];
  const raterMeans = visitsByUser.map((userVisits) => computeMean(userVisits.map((visit) => visit.stars)));
  expect(shop.ratingAvg).toBeCloseTo(computeMean(raterMeans), 5);
  expect(shop.ratingCount).toBe(visits.length);
  expect(shop.ratingDistribution).toEqual(
    [1, 2, 3, 4, 5].map((stars) => visits.filter((visit) => visit.stars === stars).length),
  );

  const visitReports = reports.filter((report) => report.reportedBy !== null);
  const pricedVisits = visits.filter((visit) => visit.priceCents !== null);
  expect(visitReports.map((report) => [report.id, report.menuItemId, report.priceCents, report.reportedAtMs])).toEqual(
    pricedVisits.map((visit) => [visit.id, visit.menuItemId, visit.priceCents, visit.visitedAtMs]),
  );

  const { shopPrices, itemPrices } = derivePrices(reports, now);
  expect(shop.price).toEqual(shopPrices.price);
  expect(shop.monthlyPrices).toEqual(shopPrices.monthlyPrices);
  expect(shop.priceExpiryDate).toBe(shopPrices.priceExpiryDate);
  expect(menuItems.map((item) => item.price)).toEqual(menuItems.map((item) => itemPrices[item.id] ?? null));
}

/** Compares the stored stats, profile and achievements with a recomputation from `allVisits`. */
export async function expectUserToMatchVisits(userId: string, allVisits, now: Date) {
  const [stats = createEmptyUserStats(userId), profile, achievements] = await Promise.all([
    readDocument(`userStats/${userId}`),
    readDocument(`profiles/${userId}`),
    readCollection(`profiles/${userId}/achievements`),
  ]);
  const initialStats = { ...createEmptyUserStats(userId), achievementCodes: stats.achievementCodes };
  const expected = allVisits
    .filter((visit) => visit.userId === userId)
    .reduce((sum, visit) => applyVisitToStats(sum, visit, 1, now), initialStats);
  const expectedProfile = { ...profile, ...summarizeStats(expected) };

  // A day that has left the weekly chart stays stored until the next write, so days are compared as they are shown.
  expect({ ...stats, dayCounts: null }).toEqual({ ...expected, dayCounts: null });
  expect({ ...profile, dailyVisitCounts: null }).toEqual({ ...expectedProfile, dailyVisitCounts: null });
  expect(listWeeklyVisitCounts(profile, now)).toEqual(listWeeklyVisitCounts(expectedProfile, now));
  expect(countRecentVisits(profile, now)).toBe(countRecentVisits(expectedProfile, now));
  expect(listNewAchievementCodes(profile)).toEqual([]);
  expect(achievements.map(({ code }) => code)).toEqual([...stats.achievementCodes].sort());
}
