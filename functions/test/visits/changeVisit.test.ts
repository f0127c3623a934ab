import { HOUR_MS } from '@drehpunkt/domain';
import { NOW } from '@drehpunkt/domain/test/fixtures';
import { getPastMs } from '@drehpunkt/domain/test/prices/reportFixtures';
import { readCollection, readDocument, seedDocument } from '../support/documents';
import { expectErrorCode } from '../support/testBackend';
import { db } from '../support/testProject';
import { createVisitBackend, createVisitRequest } from './visitFixtures';

let backend;

beforeEach(async () => {
  backend = await createVisitBackend();
  await backend.logVisit({ stars: 4, priceCents: 700 });
});

describe('updateVisit', () => {
  it('refuses the 31st edit of a day', async () => {
    await backend.updateVisit({ stars: 3 });
    await db.doc('rateLimits/visit-edit-daily-limit_alice').update({ count: 29 });
    await backend.updateVisit({ stars: 2 });

    await expectErrorCode(backend.updateVisit({ stars: 1 }), 'visit-edit-daily-limit');

    expect(await readDocument('visits/visit-1')).toMatchObject({ stars: 2 });
  });

  it('updates rating, price and stats', async () => {
    await backend.updateVisit({ stars: 2, priceCents: 800 });

    expect(await readDocument('shops/shop-1')).toMatchObject({
      ratingAvg: 2,
      ratingCount: 1,
      price: { priceCents: 800 },
    });
    expect(await readDocument('profiles/alice')).toMatchObject({ visitCount: 1, spendCents: 800 });
  });

  it('moves the price report to the month of the new visit time', async () => {
    await backend.updateVisit({ priceCents: 700, visitedAtMs: getPastMs(200) });

    const shop = await readDocument('shops/shop-1');
    expect(shop.price).toBeNull();
    expect(shop.monthlyPrices).toEqual({ '2026-06': { priceCents: 700, reportCount: 1 } });
  });

  it('leaves the edited report out of the outlier test', async () => {
    await backend.updateVisit({ priceCents: 2500 });

    expect(await readDocument('visits/visit-1')).toMatchObject({ priceCents: 2500 });
  });

  it('refuses an outlier and names the reference price', async () => {
    await backend.addReport({ priceCents: 800 });

    await expect(backend.updateVisit({ priceCents: 2500 })).rejects.toMatchObject({
      details: { code: 'price-outlier', params: { referenceCents: 800 } },
    });
  });

  it('keeps an unchanged price that has since become an outlier', async () => {
    await backend.addReport({ priceCents: 2500, source: 'owner' });

    await backend.updateVisit({ priceCents: 700, comment: 'Lecker' });

    expect(await readDocument('visits/visit-1')).toMatchObject({ priceCents: 700, comment: 'Lecker' });
  });

  it('does not put an unchanged item back on the menu', async () => {
    await backend.updatePrices({ removedMenuItemId: 'doner-veal' });

    await backend.updateVisit({ priceCents: 750 });

    expect(await readDocument('shops/shop-1/menuItems/doner-veal')).toMatchObject({ status: 'rejected' });
  });

  it('returns the achievements that the edit earns', async () => {
    expect(await backend.updateVisit({ menuItemId: 'box-veal' })).toEqual({ earnedAchievementCodes: ['first-box'] });
  });

  it('does not notify friends again', async () => {
    await backend.updateVisit({ stars: 5 });

    expect(backend.listEvents('friendVisit')).toHaveLength(1);
  });

  it('cannot move a visit to another shop', async () => {
    await backend.updateVisit({ shopId: 'shop-2' });

    expect(await readDocument('visits/visit-1')).toMatchObject({ shopId: 'shop-1' });
  });

  it.each([
    ['visit-time-in-future', { visitedAtMs: NOW.getTime() + HOUR_MS }],
    ['not-found', { id: 'missing' }],
  ])('refuses with %s for %j', (code, fields) => expectErrorCode(backend.updateVisit(fields), code));
});

describe('deleteVisit', () => {
  it('removes the visit from rating, price and stats', async () => {
    await backend.deleteVisit();

    expect(await readDocument('shops/shop-1')).toMatchObject({ ratingAvg: 0, ratingCount: 0, price: null });
    expect(await readDocument('profiles/alice')).toMatchObject({ visitCount: 0, spendCents: 0, topShops: [] });
  });

  it("deletes the owner's reply", async () => {
    await seedDocument('ownerReplies/visit-1', { visitId: 'visit-1', text: 'Danke!' });

    await backend.deleteVisit();

    expect(await readCollection('ownerReplies')).toEqual([]);
  });

  it('revokes no achievement', async () => {
    await backend.deleteVisit();

    expect(await readDocument('profiles/alice')).toMatchObject({ achievementCodes: ['first-visit', 'first-price'] });
  });

  it('succeeds when repeated', async () => {
    await backend.deleteVisit();
    await backend.deleteVisit();

    expect(await readDocument('shops/shop-1')).toMatchObject({ ratingCount: 0 });
  });

  it('works at a hidden shop', async () => {
    await db.doc('shops/shop-1').update({ status: 'hidden' });

    await backend.deleteVisit();

    expect(await readCollection('visits')).toEqual([]);
  });
});

describe.each(['logVisit', 'updateVisit', 'deleteVisit'])('%s authorization', (name) => {
  const request = createVisitRequest({ stars: 1 });

  it('refuses a guest', () => expectErrorCode(backend.callFunction(name, null, request), 'unauthenticated'));

  it('refuses a suspended user', async () => {
    await db.doc('users/alice').update({ isSuspended: true });

    await expectErrorCode(backend.callFunction(name, 'alice', request), 'account-suspended');
  });

  it('refuses a deleted user', async () => {
    await db.doc('users/alice').delete();

    await expectErrorCode(backend.callFunction(name, 'alice', request), 'unauthenticated');
  });

  it('refuses a user who is not the author', async () => {
    await expectErrorCode(backend.callFunction(name, 'bob', request), 'permission-denied');

    expect(await readDocument('visits/visit-1')).toMatchObject({ userId: 'alice', stars: 4 });
  });
});
