import { createStandardMenuItem } from '@drehpunkt/domain';
import { readCollection, readDocument, seedDocument, seedUser } from '../support/documents';
import { expectErrorCode } from '../support/testBackend';
import { db } from '../support/testProject';
import { createModerationBackend, REVIEW, SHOP } from './moderationFixtures';

let backend;

beforeEach(async () => {
  backend = await createModerationBackend();
});

describe('a claim', () => {
  it('makes the claimant the owner and takes their visits out of the rating', async () => {
    await backend.logVisit();

    await backend.approveItem(await backend.submitClaim());

    expect(await readDocument('shops/shop-1')).toMatchObject({ ownerId: 'alice', ratingCount: 0 });
    expect(await readCollection('claims')).toMatchObject([{ status: 'approved', reason: null }]);
  });

  it('carries the reason of its rejection and leaves the shop unclaimed', async () => {
    await backend.rejectItem(await backend.submitClaim(), ' Unreadable ');

    expect(await readCollection('claims')).toMatchObject([{ status: 'rejected', reason: 'Unreadable' }]);
    expect(await readDocument('shops/shop-1')).toMatchObject({ ownerId: null });
  });

  it("shows its proof through the media store's URL", async () => {
    await backend.submitClaim();

    const content = await backend.callAsModerator('getModeratedContent', {
      target: { kind: 'photo', photoId: 'proof' },
    });

    expect(content.photos).toEqual([
      { id: 'proof', width: 800, height: 600, url: 'https://media.example/photos/proof-full.jpg' },
    ]);
  });

  it.each(['approveItem', 'rejectItem'])('loses its proof after %s', async (methodName) => {
    await backend[methodName](await backend.submitClaim());

    expect(await readCollection('claims')).toMatchObject([{ proofPhotoId: null }]);
    expect(await readCollection('photos')).toEqual([]);
    expect(backend.mediaFiles.size).toBe(0);
  });

  it('loses its proof overnight if the media store failed at the decision', async () => {
    jest.spyOn(backend.context.mediaStore, 'delete').mockRejectedValueOnce(new Error('Service unavailable'));
    await backend.approveItem(await backend.submitClaim());

    await backend.runSchedule('deleteOrphanedPhotos');

    expect(backend.mediaFiles.size).toBe(0);
  });

  it.each(['approveItem', 'rejectItem'])('refuses %s from its own claimant', async (methodName) => {
    await expectErrorCode(backend[methodName](await backend.submitClaim('moderator')), 'own-claim');
  });

  it('cannot be approved once the claimant is deleted', async () => {
    const claim = await backend.submitClaim();
    await db.doc('users/alice').delete();

    await expectErrorCode(backend.approveItem(claim), 'not-found');
  });
});

describe('a new shop', () => {
  it('becomes public without its creator', async () => {
    const item = await backend.submitShop();
    expect(await backend.listPublishedShopIds()).not.toContain(item.id);

    await backend.approveItem(item);

    expect(await readDocument(`shops/${item.id}`)).toMatchObject({ status: 'active', createdBy: null });
    expect(await backend.listPublishedShopIds()).toContain(item.id);
  });

  it('is deleted with its hours when rejected', async () => {
    const item = await backend.submitShop();

    await backend.rejectItem(item);

    expect(await readDocument(`shops/${item.id}`)).toBeUndefined();
    expect(await readCollection('openingHours')).toEqual([]);
  });
});

describe('a menu item', () => {
  it('joins the menu with its price', async () => {
    await backend.approveItem(await backend.submitMenuItem());

    expect(await readCollection('shops/shop-1/menuItems')).toMatchObject([
      { status: 'active', price: { priceCents: 900 } },
    ]);
    expect((await readDocument('shops/shop-1')).price).toMatchObject({ priceCents: 900, source: 'community' });
  });

  it('is deleted when rejected', async () => {
    await backend.rejectItem(await backend.submitMenuItem());

    expect(await readCollection('shops/shop-1/menuItems')).toEqual([]);
  });

  it('is refused if its name was listed in the meantime', async () => {
    const item = await backend.submitMenuItem();
    await seedDocument('shops/shop-1/menuItems/box-lamb', {
      ...createStandardMenuItem('shop-1', 'box', 'lamb'),
      name: 'ADANA',
    });

    await expectErrorCode(backend.approveItem(item), 'menu-item-exists');
  });
});

it.each([
  ['submitShop', 'first-shop'],
  ['submitMenuItem', 'first-menu-item'],
])('awards the author of an approved %s the achievement %s', async (methodName, code) => {
  await backend.approveItem(await backend[methodName]());

  expect(await readCollection('profiles/alice/achievements')).toMatchObject([{ code }]);
});

describe('an approved report', () => {
  it.each([
    [{ kind: 'address', name: 'Kanal Grill', street: 'Ufer 1' }, { street: 'Ufer 1' }, 'address'],
    [{ kind: 'address', name: 'Ufer Grill' }, { name: 'Ufer Grill' }, 'name'],
    [{ kind: 'facts', facts: { halal: true } }, { halal: true, wifi: null }, 'halal'],
    [
      { kind: 'position', lat: 52.3989, lng: 13.0657 },
      { lat: 52.3989, city: 'Potsdam', state: 'DE-BB', geohash: 'u33616fjsy' },
      'position',
    ],
  ])('applies %j and sets the source of the changed fact', async (correction, expectedFields, fact) => {
    await backend.approveItem(await backend.submitCorrection(correction));

    const shop = await readDocument('shops/shop-1');
    expect(shop).toMatchObject(expectedFields);
    expect(shop.factSources).toEqual({ [fact]: 'moderator' });
  });

  it('replaces the hours and keeps the closure days', async () => {
    const intervals = [{ weekday: 0, opens: '11:00', closes: '02:00' }];
    await seedDocument('openingHours/shop-1', { intervals: [], closureDays: ['2027-05-01'] });

    await backend.approveItem(await backend.submitCorrection({ kind: 'hours', intervals }));

    expect(await readDocument('openingHours/shop-1')).toEqual({ intervals, closureDays: ['2027-05-01'] });
  });

  it("replaces one item's wrong price and keeps the other items' prices", async () => {
    await backend.logVisit({ menuItemId: 'box-veal', priceCents: 600 });
    await backend.addReport({ priceCents: 75 });
    const dish = { name: null, category: 'doner', meat: 'veal' };

    await backend.approveItem(
      await backend.submitCorrection({ kind: 'price', menuItemId: 'doner-veal', dish, priceCents: 750 }),
    );

    expect(await readCollection('shops/shop-1/menuItems')).toMatchObject([
      { id: 'box-veal', price: { priceCents: 600 } },
      { id: 'doner-veal', price: { priceCents: 750 } },
    ]);
  });

  it('hides a shop that closed for good', async () => {
    await backend.approveItem(await backend.submitCorrection({ kind: 'closed' }), 'Closed');

    expect(await readDocument('shops/shop-1')).toMatchObject({ status: 'hidden' });
  });

  it('leaves the shop unchanged without a correction', async () => {
    const expected = await readDocument('shops/shop-1');

    await backend.approveItem(await backend.submitReport(SHOP));

    expect(await readDocument('shops/shop-1')).toEqual(expected);
  });

  it('suspends a reported user', async () => {
    await backend.approveItem(await backend.submitReport({ kind: 'user', userId: 'bob' }), 'Spam');

    expect(await readDocument('users/bob')).toMatchObject({ isSuspended: true });
  });

  describe('about a review', () => {
    let report;

    beforeEach(async () => {
      await backend.logVisit({}, 'bob');
      report = await backend.submitReport(REVIEW);
    });

    it('hides it without revealing its author to the reporter', async () => {
      await backend.approveItem(report, 'Spam');

      expect(await readDocument('visits/visit-1')).toMatchObject({ hidden: true, hiddenReason: 'Spam' });
      expect(JSON.stringify(await readCollection('issueReports'))).not.toContain('bob');
    });

    it('needs a reason for the author', () => expectErrorCode(backend.approveItem(report), 'required'));

    it.each([
      ['deleted', () => backend.deleteVisit('visit-1', 'bob')],
      ['hidden', () => backend.moderateContent('hide', REVIEW)],
    ])('is closed if the review is already %s', async (_state, arrangeReview) => {
      await arrangeReview();

      await backend.approveItem(report, 'Spam');

      expect(await readCollection('issueReports')).toMatchObject([{ status: 'approved' }]);
    });
  });
});

it.each([
  ['blank', ' ', 'required'],
  ['oversized', 'x'.repeat(1001), 'text-too-long'],
])('refuses a rejection whose reason is %s', async (_description, reason, code) => {
  await expectErrorCode(backend.rejectItem(await backend.submitMenuItem(), reason), code);
});

it('accepts one of two concurrent decisions and tells the other moderator', async () => {
  await seedUser({ id: 'bob', role: 'moderator' });
  const request = { ...(await backend.submitMenuItem()), action: 'approve' };

  const results = await Promise.allSettled(
    ['moderator', 'bob'].map((userId) => backend.callFunction('decideQueueItem', userId, request)),
  );

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { details: { code: 'already-decided' } } },
  ]);
  expect(await readCollection('shops/shop-1/priceReports')).toHaveLength(1);
  expect(await readCollection('moderationLog')).toHaveLength(1);
});
