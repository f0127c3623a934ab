import { removeShopOwner } from '../../src/services/owner/removeShopOwner';
import { readOwnerChangeFields } from '../../src/services/ratings/shopRating';
import { updateShop } from '../../src/services/shops/shopDocuments';
import { readAllDocuments, readCollection, readDocument, seedShop } from '../support/documents';
import { db } from '../support/testProject';
import { createOwnerBackend, OFFER_FIELDS } from './ownerFixtures';

let backend;

function removeOwner(writeWithRemoval?) {
  return removeShopOwner(backend.context, 'shop-1', 'owner', writeWithRemoval);
}

function seedNews(postCount: number) {
  const batch = db.batch();
  for (let index = 0; index < postCount; index++) batch.set(db.doc(`shops/shop-1/news/${index}`), { body: 'News' });
  return batch.commit();
}

beforeEach(async () => {
  backend = await createOwnerBackend();
});

it("counts the former owner's earlier visits in the rating again", async () => {
  await seedShop();
  await backend.logVisit({ id: 'own-visit', stars: 5 }, 'owner');
  await backend.logVisit({ stars: 3 });
  await backend.runWithShop(async (scope, shop) =>
    updateShop(scope.db, scope.transaction, shop.id, await readOwnerChangeFields(scope, shop, 'owner')),
  );

  await removeOwner();

  expect(await readDocument('shops/shop-1')).toMatchObject({ ownerId: null, ratingAvg: 4, ratingCount: 2 });
});

it('falls back to the community price', async () => {
  await backend.logVisit({ priceCents: 700 });
  await backend.callAsOwner('setVerifiedPrice', { menuItemId: 'doner-veal', priceCents: 800 });

  await removeOwner();

  const expected = { price: { priceCents: 700, source: 'community' } };
  expect(await readDocument('shops/shop-1')).toMatchObject(expected);
  expect(await readDocument('shops/shop-1/menuItems/doner-veal')).toMatchObject(expected);
});

it('deletes offers, news and replies', async () => {
  await backend.logVisit();
  await backend.callAsOwner('saveReply', { visitId: 'visit-1', text: 'Thank you' });
  await backend.callAsOwner('createOffer', { ...OFFER_FIELDS, postId: 'post-1' });
  await seedNews(1);

  await removeOwner();

  const paths = Object.keys(await readAllDocuments());
  expect(paths.filter((path) => /\/offers\/|\/news\/|^ownerReplies/.test(path))).toEqual([]);
  expect(await readDocument('visits/visit-1')).toMatchObject({ hasReply: false });
});

it('keeps facts without naming the owner as their source', async () => {
  await seedShop({ ownerId: 'owner', halal: true, factSources: { name: 'import', hours: 'owner', halal: 'owner' } });

  await removeOwner();

  const { halal, factSources } = await readDocument('shops/shop-1');
  expect({ halal, factSources }).toEqual({ halal: true, factSources: { name: 'import' } });
});

it('removes the owner of a hidden shop with several pages of content', async () => {
  await seedShop({ ownerId: 'owner', status: 'hidden' });
  await seedNews(101);

  expect(await removeOwner()).toBe(true);

  expect(await readCollection('shops/shop-1/news')).toEqual([]);
});

it('keeps the owner if the accompanying write fails, so that the removal can be repeated', async () => {
  const removal = removeOwner(({ transaction }) => transaction.create(db.doc('users/alice'), {}));

  await expect(removal).rejects.toThrow('ALREADY_EXISTS');

  expect(await readDocument('shops/shop-1')).toMatchObject({ ownerId: 'owner' });
});

it('changes nothing if the shop has another owner', async () => {
  await seedShop({ ownerId: 'bob' });
  await seedNews(1);
  const documents = await readAllDocuments();

  expect(await removeOwner()).toBe(false);

  expect(await readAllDocuments()).toEqual(documents);
});
