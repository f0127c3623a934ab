import { HOUR_MS, MINUTE_MS } from '@drehpunkt/domain';
import { createVisitFixture, NOW } from '@drehpunkt/domain/test/fixtures';
import { seedPhoto } from '../media/photoFixtures';
import { readAllDocuments, readCollection, readDocument, seedDocument, seedShop } from '../support/documents';
import { expectErrorCode } from '../support/testBackend';
import { createVisitBackend } from './visitFixtures';

const LAHMACUN = { id: 'lahmacun', shopId: 'shop-1', name: 'Lahmacun', category: 'other', meat: 'lamb', price: null };

let backend;

beforeEach(async () => {
  backend = await createVisitBackend();
});

async function logVisits(visitCount: number) {
  for (let index = 0; index < visitCount; index++) await backend.logVisit({ id: `earlier-${index}` });
}

describe('a logged visit', () => {
  it('is stored with its shop and dish, and without unknown fields', async () => {
    await backend.logVisit({ priceCents: 750, comment: ' <b>Gut</b> ', hidden: true, userId: 'bob' });

    const expected = createVisitFixture({ priceCents: 750, comment: '<b>Gut</b>' });
    expect(await readDocument('visits/visit-1')).toEqual(expected);
  });

  it("updates the shop's rating and price", async () => {
    await backend.logVisit({ stars: 4, priceCents: 750 });

    expect(await readDocument('shops/shop-1')).toMatchObject({
      ratingAvg: 4,
      ratingCount: 1,
      price: { priceCents: 750, source: 'community', reportCount: 1, reportDate: '2027-01-09' },
      monthlyPrices: { '2027-01': { priceCents: 750, reportCount: 1 } },
    });
  });

  it("schedules the shop's tile for publication", async () => {
    await backend.logVisit();

    expect(await readDocument('shopChanges/shop-1')).toBeDefined();
  });

  it('earns and records the first-visit achievement', async () => {
    const response = await backend.logVisit();

    expect(response).toEqual({ earnedAchievementCodes: ['first-visit'], isPriceRefused: false });
    expect(await readCollection('profiles/alice/achievements')).toEqual([
      { userId: 'alice', code: 'first-visit', earnedAtMs: NOW.getTime() },
    ]);
  });

  it('creates a standard menu item on first use and adds its meat to the shop', async () => {
    await backend.logVisit({ menuItemId: 'durum-lamb' });

    expect(await readCollection('shops/shop-1/menuItems')).toMatchObject([{ id: 'durum-lamb', status: 'active' }]);
    expect(await readDocument('shops/shop-1')).toMatchObject({ menuMeats: ['lamb'] });
  });

  it('copies the name of a typed menu item', async () => {
    await seedDocument('shops/shop-1/menuItems/lahmacun', { ...LAHMACUN, status: 'active' });

    await backend.logVisit({ menuItemId: 'lahmacun' });

    expect((await readDocument('visits/visit-1')).dish).toEqual({ name: 'Lahmacun', category: 'other', meat: 'lamb' });
  });

  it("gets the server's time when it is 5 minutes ahead", async () => {
    await backend.logVisit({ visitedAtMs: NOW.getTime() + 5 * MINUTE_MS });

    expect(await readDocument('visits/visit-1')).toMatchObject({ visitedAtMs: NOW.getTime() });
  });

  it('is saved without a price of 25 euros where the döner costs 7', async () => {
    await backend.addReport({ priceCents: 700 });

    const response = await backend.logVisit({ priceCents: 2500 });

    expect(response).toEqual({ earnedAchievementCodes: ['first-visit'], isPriceRefused: true });
    expect(await readDocument('visits/visit-1')).toMatchObject({ priceCents: null });
    expect(await readDocument('shops/shop-1/priceReports/visit-1')).toBeUndefined();
  });

  it("has its price compared with the item's price rather than the döner price", async () => {
    await backend.addReport({ priceCents: 700 });
    await backend.logVisit({ id: 'earlier', menuItemId: 'plate-veal', priceCents: 1800 }, 'bob');

    const response = await backend.logVisit({ menuItemId: 'plate-veal', priceCents: 2500 });

    expect(response.isPriceRefused).toBe(false);
  });
});

describe('a retry after a lost response', () => {
  it('returns the first response and writes nothing', async () => {
    const firstResponse = await backend.logVisit({ priceCents: 750 });
    const expectedDocuments = await readAllDocuments();

    expect(await backend.logVisit({ priceCents: 750 })).toEqual(firstResponse);
    expect(await readAllDocuments()).toEqual(expectedDocuments);
  });

  it('enqueues each notification once', async () => {
    await backend.logVisit({ priceCents: 750 });
    await backend.logVisit({ priceCents: 750 });

    expect(backend.enqueuedEvents).toEqual([
      { kind: 'priceChange', actorId: 'alice', shopId: 'shop-1', previousCents: null, priceCents: 750 },
      { kind: 'friendVisit', actorId: 'alice', visitId: 'visit-1' },
    ]);
  });

  it('does not recreate a deleted visit', async () => {
    await backend.logVisit();
    await backend.deleteVisit();

    await backend.logVisit();

    expect(await readCollection('visits')).toEqual([]);
  });
});

describe('the daily limit', () => {
  beforeEach(() => logVisits(10));

  it('refuses the 11th visit, even after a deletion', async () => {
    await backend.deleteVisit('earlier-0');

    await expectErrorCode(backend.logVisit(), 'visit-daily-limit');
  });

  it('does not apply to a retry', async () => {
    await expect(backend.logVisit({ id: 'earlier-9' })).resolves.toMatchObject({ isPriceRefused: false });
  });

  it('resets at midnight in Berlin', async () => {
    backend.advanceClock(11 * HOUR_MS);

    await backend.logVisit();

    expect(await readDocument('profiles/alice')).toMatchObject({ visitCount: 11 });
  });
});

it.each([
  ['a future time', 'visit-time-in-future', { visitedAtMs: NOW.getTime() + 5 * MINUTE_MS + 1 }],
  ["the caller's own shop", 'visit-own-shop', { shopId: 'owned' }],
  ['a pending shop', 'shop-not-found', { shopId: 'pending' }],
  ['a pending menu item', 'menu-item-not-found', { menuItemId: 'lahmacun' }],
  ['a missing photo', 'photo-not-found', { photoIds: ['missing'] }],
  ["another user's photo", 'photo-not-found', { photoIds: ['photo-of-bob'] }],
  ['zero stars', 'stars-required', { stars: 0 }],
])('refuses %s with %s and writes nothing', async (_description, code, fields) => {
  await Promise.all([
    seedShop({ id: 'owned', ownerId: 'alice' }),
    seedShop({ id: 'pending', status: 'pending', createdBy: 'alice' }),
    seedDocument('shops/shop-1/menuItems/lahmacun', { ...LAHMACUN, status: 'pending' }),
    seedPhoto({ id: 'photo-of-bob', userId: 'bob' }),
  ]);
  const expectedDocuments = await readAllDocuments();

  await expectErrorCode(backend.logVisit({ priceCents: 750, ...fields }), code);

  expect(await readAllDocuments()).toEqual(expectedDocuments);
  expect(backend.enqueuedEvents).toEqual([]);
});

it("refuses the id of another user's visit", async () => {
  await backend.logVisit({}, 'bob');

  await expectErrorCode(backend.logVisit(), 'permission-denied');
});

it('refuses the id of an existing price report', async () => {
  await backend.addReport({ id: 'owner-report', source: 'owner' });

  await expectErrorCode(backend.logVisit({ id: 'owner-report', priceCents: 500 }), 'permission-denied');
});
