import { NOW } from '@drehpunkt/domain/test/fixtures';
import { seedUsers } from '../../../dev/seed/seedUsers';
import { seedVisits } from '../../../dev/seed/seedVisits';
import { generateFeaturedShops } from '../../../dev/seed/shops/featuredShops';
import { readCollection } from '../support/documents';
import { createTestBackend } from '../support/testBackend';
import { db } from '../support/testProject';
import { expectShopToMatchVisits, expectUserToMatchVisits, readVisibleVisits } from './recomputation';

async function seedGeneratedShop({ shop, menuItems, priceReports }) {
  const batch = db.batch().set(db.doc(`shops/${shop.id}`), shop);
  menuItems.forEach((item) => batch.set(db.doc(`shops/${shop.id}/menuItems/${item.id}`), item));
  priceReports.forEach((report) => batch.set(db.doc(`shops/${shop.id}/priceReports/${report.id}`), report));
  await batch.commit();
  return shop;
}

it('seeds ratings, prices and stats that equal a recomputation from the demo visits', async () => {
  const { context } = createTestBackend();
  await seedUsers(context);
  const shops = await Promise.all(generateFeaturedShops(1, NOW).map(seedGeneratedShop));

  await seedVisits(context, shops);

  const visits = await readVisibleVisits();
  const users = await readCollection('users');
  expect(visits.length).toBeGreaterThan(300);
  await Promise.all(shops.map((shop) => expectShopToMatchVisits(shop.id, visits, NOW)));
  await Promise.all(users.map((user) => expectUserToMatchVisits(user.id, visits, NOW)));
});
