import { groupBy, type Shop, type Visit } from '@drehpunkt/domain';
import { getMenuItemCollection, getPriceReportCollection } from '@drehpunkt/functions/src/services/collections';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import { DEMO_USERS } from './demoUsers';
import { createRandom } from './shops/random';
import { generateVisit } from './visits/generateVisit';
import { seedReviewers } from './visits/reviewers';
import { attachDemoPhotos } from './visits/visitPhotos';
import { scheduleVisits, type ScheduledVisit } from './visits/visitSchedule';
import { writeShopVisits, writeUserVisits } from './visits/writeVisits';

const SCHEDULE_SEED = 1;
/** For the first featured shops; the others get a random mean and no photos. */
const LEADING_SHOPS = [
  { meanStars: 4.8, photoVisitCount: 6 },
  { meanStars: 4.5, photoVisitCount: 3 },
  { meanStars: 4.7, photoVisitCount: 3 },
  { meanStars: 4.0, photoVisitCount: 2 },
  { meanStars: 4.3, photoVisitCount: 1 },
  { meanStars: 4.2, photoVisitCount: 1 },
];

export async function seedVisits(context: ServiceContext, featuredShops: Shop[]): Promise<void> {
  const reviewerIds = [DEMO_USERS.emre.id, DEMO_USERS.sofia.id, ...(await seedReviewers(context))];
  const random = createRandom(SCHEDULE_SEED);
  const schedule = scheduleVisits({ random, shops: featuredShops, now: context.now }, reviewerIds);

  const visitsByShop = await Promise.all(
    featuredShops.map((shop, shopIndex) => {
      const shopSchedule = schedule.filter((scheduledVisit) => scheduledVisit.shop === shop);
      return seedShopVisits(context, shop, shopIndex, shopSchedule);
    }),
  );
  const visits = visitsByShop.flat().sort((first, second) => first.visitedAtMs - second.visitedAtMs);
  const visitsByUserId = groupBy(visits, (visit) => visit.userId);
  await Promise.all([...visitsByUserId].map(([userId, userVisits]) => writeUserVisits(context, userId, userVisits)));
}

async function seedShopVisits(
  context: ServiceContext,
  shop: Shop,
  shopIndex: number,
  schedule: ScheduledVisit[],
): Promise<Visit[]> {
  const random = createRandom(shopIndex);
  const { meanStars = random.nextInteger(30, 47) / 10, photoVisitCount = 0 } = LEADING_SHOPS[shopIndex] ?? {};
  const menuItems = (await getMenuItemCollection(context.db, shop.id).get()).docs.map((item) => item.data());
  const priceReports = (await getPriceReportCollection(context.db, shop.id).get()).docs.map((report) => report.data());

  const visits = await Promise.all(
    schedule.map((scheduledVisit, index) => {
      const visit = generateVisit(random, scheduledVisit, { menuItems, priceReports, meanStars }, index);
      // Every second visit gets photos, starting with the newest.
      const newerVisitCount = schedule.length - 1 - index;
      const hasPhotos = newerVisitCount % 2 === 0 && newerVisitCount < 2 * photoVisitCount;
      return hasPhotos ? attachDemoPhotos(context, random, visit) : visit;
    }),
  );
  await writeShopVisits(context, shop, priceReports, visits);
  return visits;
}
