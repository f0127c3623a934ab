import { DAY_MS } from '@drehpunkt/domain';
import { NOW } from '@drehpunkt/domain/test/fixtures';
import { readCollection, readDocument, seedDocument, seedShop, seedUser } from '../support/documents';
import { createTestBackend, expectErrorCode } from '../support/testBackend';

const REQUEST = { shopId: 'shop-1', menuItemId: 'doner-veal', priceCents: 700 };

let backend;

function reportPrice(userId, overrides = {}) {
  return backend.callFunction('reportPrice', userId, { ...REQUEST, ...overrides });
}

beforeEach(async () => {
  backend = createTestBackend();
  await Promise.all([
    seedShop({ ownerId: 'olga' }),
    ...['alice', 'bob', 'olga'].map((id) => seedUser({ id })),
    seedUser({ id: 'suspended', isSuspended: true }),
  ]);
});

it('creates the standard menu item with its first price', async () => {
  await reportPrice('alice');

  expect(await readDocument('shops/shop-1/menuItems/doner-veal')).toMatchObject({
    status: 'active',
    price: { priceCents: 700, source: 'community', reportCount: 1 },
  });
});

it("sets the shop's price to the median of the reports", async () => {
  await reportPrice('alice');
  await reportPrice('bob', { priceCents: 800 });

  expect((await readDocument('shops/shop-1')).price).toMatchObject({ priceCents: 750, reportCount: 2 });
});

it('ignores a source in the request', async () => {
  await reportPrice('alice', { source: 'owner' });

  expect((await readDocument('shops/shop-1')).price.source).toBe('community');
});

it('refuses more than three times the current price', async () => {
  await reportPrice('alice');

  await expectErrorCode(reportPrice('bob', { priceCents: 2101 }), 'price-outlier');
});

it('refuses a second report for an item within a week', async () => {
  await reportPrice('alice');
  backend.advanceClock(7 * DAY_MS - 1);

  await expectErrorCode(reportPrice('alice'), 'price-report-weekly-limit');
});

it('accepts a second report for an item after exactly a week', async () => {
  await reportPrice('alice');
  backend.advanceClock(7 * DAY_MS);
  await reportPrice('alice');

  expect(await readCollection('shops/shop-1/priceReports')).toHaveLength(2);
});

it('counts the price of a visit towards the weekly limit', async () => {
  const visit = {
    ...REQUEST,
    id: crypto.randomUUID(),
    stars: 4,
    comment: '',
    photoIds: [],
    visitedAtMs: NOW.getTime(),
  };
  await backend.callFunction('logVisit', 'alice', visit);

  await expectErrorCode(reportPrice('alice'), 'price-report-weekly-limit');
});

it('stores one of two concurrent reports by the same user', async () => {
  await Promise.allSettled([reportPrice('alice'), reportPrice('alice')]);

  expect(await readCollection('shops/shop-1/priceReports')).toHaveLength(1);
});

it('refuses the 21st report of a day', async () => {
  await seedDocument('rateLimits/price-report-daily-limit_alice', { periodKey: '2027-01-09', count: 18 });
  await reportPrice('alice');
  await reportPrice('alice', { menuItemId: 'durum-veal' });

  await expectErrorCode(reportPrice('alice', { menuItemId: 'box-veal' }), 'price-report-daily-limit');
});

it.each([
  [null, 'unauthenticated'],
  ['suspended', 'account-suspended'],
  ['olga', 'fact-own-shop'],
])('refuses the caller %s with %s', async (userId, expected) => {
  await expectErrorCode(reportPrice(userId), expected);
});

it.each([
  [{ priceCents: 49 }, 'price-out-of-range'],
  [{ priceCents: 750.5 }, 'invalid-price'],
  [{ menuItemId: 'unknown-item' }, 'menu-item-not-found'],
  [{ shopId: 'unknown-shop' }, 'shop-not-found'],
])('refuses %j with %s', async (overrides, expected) => {
  await expectErrorCode(reportPrice('alice', overrides), expected);
});

it.each([
  ['alice', ['doner-veal']],
  ['bob', []],
])('after a report by alice, tells %s that they have priced %j', async (userId, expected) => {
  await reportPrice('alice');

  const actual = await backend.callFunction('getOwnShopReports', userId, { shopId: 'shop-1' });

  expect(actual.recentlyPricedItemIds).toEqual(expected);
});
