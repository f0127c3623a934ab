import { DAY_MS, type Shop } from '@drehpunkt/domain';
import type { ServiceContext } from '@drehpunkt/functions/src/services/context';
import { getWatchItemCollection } from '@drehpunkt/functions/src/services/notifications/watchItems';
import { DEMO_USERS } from './demoUsers';

const WATCHERS = [
  { userId: DEMO_USERS.deniz.id, shopCount: 5 },
  { userId: DEMO_USERS.mira.id, shopCount: 3 },
  { userId: DEMO_USERS.jonas.id, shopCount: 2 },
  { userId: DEMO_USERS.amal.id, shopCount: 1 },
];

export async function seedWatchlist({ db, now }: ServiceContext, featuredShops: Shop[]): Promise<void> {
  const batch = db.batch();
  for (const { userId, shopCount } of WATCHERS) {
    featuredShops.slice(0, shopCount).forEach(({ id: shopId }, index) => {
      const createdAtMs = now.getTime() - (index + 1) * DAY_MS;
      batch.set(getWatchItemCollection(db, userId).doc(shopId), { userId, shopId, createdAtMs });
    });
  }
  await batch.commit();
}
