// Applies the domain rules of `logVisit` in memory, because one transaction a visit would slow the seed down.
import {
  applyRaterToRating,
  applyStarsToRater,
  applyVisitToStats,
  createEmptyRater,
  createEmptyUserStats,
  createVisitPriceReport,
  derivePrices,
  groupBy,
  listNewAchievementCodes,
  summarizeStats,
  type PriceReport,
  type Shop,
  type ShopRating,
  type Visit,
} from '@drehpunkt/domain';
import {
  getMenuItemCollection,
  getPriceReportCollection,
  getProfileCollection,
  getShopCollection,
  getVisitCollection,
} from '@drehpunkt/functions/src/services/collections';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import { getRaterCollection } from '@drehpunkt/functions/src/services/ratings/shopRating';
import { markShopChanged } from '@drehpunkt/functions/src/services/shops/shopChanges';
import {
  getAchievementCollection,
  getUserStatsCollection,
} from '@drehpunkt/functions/src/services/stats/statsCollections';
import { getVisitReceiptCollection } from '@drehpunkt/functions/src/services/visits/visitDocuments';

/** Writes the rating, prices and cover photo of an unrated shop. `visits` is oldest first. */
export async function writeShopVisits(
  { db, now }: ServiceContext,
  shop: Shop,
  storedReports: PriceReport[],
  visits: Visit[],
): Promise<void> {
  const batch = db.batch();
  const reports = visits.flatMap((visit) => createVisitPriceReport(visit) ?? []);
  for (const report of reports) batch.set(getPriceReportCollection(db, shop.id).doc(report.id), report);

  const { shopPrices, itemPrices } = derivePrices([...storedReports, ...reports], now);
  for (const menuItemId of new Set(reports.map((report) => report.menuItemId))) {
    batch.update(getMenuItemCollection(db, shop.id).doc(menuItemId), { price: itemPrices[menuItemId] ?? null });
  }

  let rating: ShopRating = shop;
  for (const [userId, userVisits] of groupBy(visits, (visit) => visit.userId)) {
    const rater = userVisits.reduce((sum, { stars }) => applyStarsToRater(sum, stars, 1), createEmptyRater(userId));
    rating = applyRaterToRating(rating, rater, 1);
    batch.set(getRaterCollection(db, shop.id).doc(userId), rater);
  }

  batch.update(getShopCollection(db).doc(shop.id), {
    ...rating,
    ...shopPrices,
    coverPhotoId: visits.flatMap((visit) => visit.photos)[0]?.id ?? null,
  });
  markShopChanged(db, batch, shop.id);
  await batch.commit();
}

/** Writes the visits, stats and achievements of a user who has none yet. `visits` is oldest first. */
export async function writeUserVisits({ db, now }: ServiceContext, userId: string, visits: Visit[]): Promise<void> {
  const batch = db.batch();
  let stats = createEmptyUserStats(userId);
  for (const visit of visits) {
    stats = applyVisitToStats(stats, visit, 1, now);
    const earnedAchievementCodes = listNewAchievementCodes(summarizeStats(stats));
    stats = { ...stats, achievementCodes: [...stats.achievementCodes, ...earnedAchievementCodes] };

    const response = { earnedAchievementCodes, isPriceRefused: false };
    batch.set(getVisitCollection(db).doc(visit.id), visit);
    batch.set(getVisitReceiptCollection(db).doc(visit.id), { userId, response });
    for (const code of earnedAchievementCodes) {
      batch.set(getAchievementCollection(db, userId).doc(code), { userId, code, earnedAtMs: visit.createdAtMs });
    }
  }

  batch.set(getUserStatsCollection(db).doc(userId), stats);
  batch.update(getProfileCollection(db).doc(userId), { ...summarizeStats(stats) });
  await batch.commit();
}
