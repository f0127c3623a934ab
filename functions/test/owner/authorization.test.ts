import { createOwnerHandlers } from '../../src/handlers/ownerHandlers';
import { readAllDocuments, seedDocument, seedShop, seedUser } from '../support/documents';
import { callEveryFunction, createExpectedCodes } from '../support/refusals';
import { db } from '../support/testProject';
import { createOwnerBackend, OFFER_FIELDS } from './ownerFixtures';

const REQUESTS = {
  getOwnerFigures: {},
  setOpeningHours: { intervals: [{ weekday: 0, opens: '11:00', closes: '22:00' }], closureDays: [] },
  setShopFacts: { halal: true },
  addMenuItem: { category: 'box', meat: 'lamb', priceCents: 700 },
  setVerifiedPrice: { menuItemId: 'doner-veal', priceCents: 800 },
  confirmVerifiedPrices: {},
  removeMenuItem: { menuItemId: 'doner-veal' },
  createOffer: { ...OFFER_FIELDS, postId: 'new-post' },
  deleteOffer: { postId: 'post-1' },
  createNewsPost: { postId: 'new-post', body: 'New sauce' },
  deleteNewsPost: { postId: 'post-1' },
  listOwnerReviews: {},
  saveReply: { visitId: 'visit-1', text: 'Thank you' },
  deleteReply: { visitId: 'visit-1' },
};

let backend;

function callOwnerFunctions(userId: string | null) {
  return callEveryFunction(backend, REQUESTS, userId, { shopId: 'shop-1' });
}

beforeEach(async () => {
  backend = await createOwnerBackend();
  await backend.logVisit({ priceCents: 700 });
  await backend.callAsOwner('saveReply', { visitId: 'visit-1', text: 'Thanks' });
  await seedDocument('shops/shop-1/offers/post-1', { id: 'post-1' });
  await seedDocument('shops/shop-1/news/post-1', { id: 'post-1' });
});

it('has a request for every function that requires ownership', () => {
  const names = Object.keys(createOwnerHandlers(() => backend.context));

  expect(['claimShop', ...Object.keys(REQUESTS)].sort()).toEqual(names.sort());
});

it('accepts every request from the owner', async () => {
  expect(await callOwnerFunctions('owner')).toEqual(createExpectedCodes(REQUESTS, null));
});

it.each([
  { caller: 'a guest', userId: null, code: 'unauthenticated' },
  { caller: 'a user', userId: 'alice', code: 'permission-denied' },
  {
    caller: 'a moderator',
    userId: 'bob',
    code: 'permission-denied',
    arrangeCaller: () => seedUser({ id: 'bob', role: 'moderator' }),
  },
  {
    caller: "another shop's owner",
    userId: 'bob',
    code: 'permission-denied',
    arrangeCaller: () => seedShop({ id: 'shop-2', ownerId: 'bob' }),
  },
  {
    caller: 'the suspended owner',
    userId: 'owner',
    code: 'account-suspended',
    arrangeCaller: () => seedUser({ id: 'owner', isSuspended: true }),
  },
  {
    caller: 'the deleted owner',
    userId: 'owner',
    code: 'unauthenticated',
    arrangeCaller: () => db.doc('users/owner').delete(),
  },
  {
    caller: 'the owner of a hidden shop',
    userId: 'owner',
    code: 'shop-not-found',
    arrangeCaller: () => db.doc('shops/shop-1').update({ status: 'hidden' }),
  },
])('refuses every request from $caller and writes nothing', async ({ userId, code, arrangeCaller }) => {
  await arrangeCaller?.();
  const documents = await readAllDocuments();
  const events = [...backend.enqueuedEvents];

  expect(await callOwnerFunctions(userId)).toEqual(createExpectedCodes(REQUESTS, code));

  expect(await readAllDocuments()).toEqual(documents);
  expect(backend.enqueuedEvents).toEqual(events);
});
