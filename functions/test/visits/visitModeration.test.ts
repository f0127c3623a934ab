import { readOwnerChangeFields } from '../../src/services/ratings/shopRating';
import { updateShop } from '../../src/services/shops/shopDocuments';
import { prepareApprovalCount } from '../../src/services/stats/statsUpdate';
import { deleteUserVisits } from '../../src/services/visits/deleteUserVisits';
import { hideVisit, removeVisitPhoto, restoreVisit, voidPriceReport } from '../../src/services/visits/visitModeration';
import { seedPhoto } from '../media/photoFixtures';
import { readCollection, readDocument } from '../support/documents';
import { expectErrorCode } from '../support/testBackend';
import { createVisitBackend } from './visitFixtures';

let backend;

beforeEach(async () => {
  backend = await createVisitBackend();
  await Promise.all([seedPhoto({ id: 'photo-1' }), seedPhoto({ id: 'photo-2' })]);
  await backend.logVisit({ stars: 5, priceCents: 700, photoIds: ['photo-1', 'photo-2'] });
});

function hideFirstVisit() {
  return backend.runWithShop((scope) => hideVisit(scope, 'visit-1', 'Advertising'));
}

function setOwner(ownerId: string | null) {
  return backend.runWithShop(async (scope, shop) =>
    updateShop(scope.db, scope.transaction, shop.id, await readOwnerChangeFields(scope, shop, ownerId)),
  );
}

function countApproval(userId: string, counter) {
  return backend.runWithShop(async (scope) => (await prepareApprovalCount(scope, userId, counter)).writeChanges());
}

async function readPhotoStatuses() {
  return (await readCollection('photos')).map((photo) => photo.status);
}

describe('a hidden visit', () => {
  beforeEach(hideFirstVisit);

  it('carries the reason for its author', async () => {
    expect(await readDocument('visits/visit-1')).toMatchObject({ hidden: true, hiddenReason: 'Advertising' });
  });

  it('leaves the rating, price, photos and stats', async () => {
    expect(await readDocument('shops/shop-1')).toMatchObject({ ratingCount: 0, price: null, coverPhotoId: null });
    expect(await readDocument('profiles/alice')).toMatchObject({ visitCount: 0 });
    expect(await readPhotoStatuses()).toEqual(['hidden', 'hidden']);
  });

  it('counts again once restored', async () => {
    await backend.runWithShop((scope) => restoreVisit(scope, 'visit-1'));

    expect(await readDocument('visits/visit-1')).toMatchObject({ hidden: false, hiddenReason: null });
    expect(await readDocument('shops/shop-1')).toMatchObject({ ratingCount: 1, price: { priceCents: 700 } });
    expect(await readPhotoStatuses()).toEqual(['attached', 'attached']);
  });

  it('cannot be edited', () => expectErrorCode(backend.updateVisit(), 'visit-hidden'));
});

describe('the cover photo', () => {
  beforeEach(async () => {
    await seedPhoto({ id: 'photo-3', userId: 'bob' });
    await backend.logVisit({ id: 'visit-2' }, 'bob');
    await backend.logVisit({ id: 'visit-3', photoIds: ['photo-3'] }, 'bob');
  });

  it("is the shop's first photo", async () => {
    expect(await readDocument('shops/shop-1')).toMatchObject({ coverPhotoId: 'photo-1' });
  });

  it("becomes the visit's next photo when it is removed", async () => {
    await backend.runWithShop((scope) => removeVisitPhoto(scope, 'visit-1', 'photo-1'));

    expect(await readDocument('shops/shop-1')).toMatchObject({ coverPhotoId: 'photo-2' });
    expect(await readPhotoStatuses()).toEqual(['detached', 'attached', 'attached']);
  });

  it("becomes another visit's photo when its visit is deleted", async () => {
    await backend.deleteVisit();

    expect(await readDocument('shops/shop-1')).toMatchObject({ coverPhotoId: 'photo-3' });
  });
});

describe('voidPriceReport', () => {
  it("removes a visit's price together with its report", async () => {
    await backend.runWithShop((scope, shop) => voidPriceReport(scope, shop, 'visit-1'));

    expect(await readDocument('visits/visit-1')).toMatchObject({ priceCents: null });
    expect(await readDocument('shops/shop-1')).toMatchObject({ ratingCount: 1, price: null });
  });

  it('removes a report without a visit', async () => {
    await backend.addReport({ id: 'owner-report', priceCents: 900, source: 'owner' });

    await backend.runWithShop((scope, shop) => voidPriceReport(scope, shop, 'owner-report'));

    expect((await readDocument('shops/shop-1')).price).toMatchObject({ priceCents: 700, source: 'community' });
  });
});

describe('a change of owner', () => {
  beforeEach(async () => {
    await backend.logVisit({ id: 'visit-2', stars: 2 }, 'bob');
    await setOwner('alice');
  });

  it("takes the new owner's visits out of the rating", async () => {
    expect(await readDocument('shops/shop-1')).toMatchObject({ ownerId: 'alice', ratingAvg: 2, ratingCount: 1 });
  });

  it("keeps the owner's edit of an earlier visit out of the rating", async () => {
    await backend.updateVisit({ stars: 3 });

    expect(await readDocument('shops/shop-1')).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
  });

  it.each([
    [null, { ratingAvg: 3.5, ratingCount: 2 }],
    ['bob', { ratingAvg: 5, ratingCount: 1 }],
  ])("counts the former owner's visits again when ownerId becomes %s", async (ownerId, expected) => {
    await setOwner(ownerId);

    expect(await readDocument('shops/shop-1')).toMatchObject(expected);
  });
});

describe('an approval', () => {
  it.each([
    ['approvedShopCount', 'first-shop'],
    ['approvedMenuItemCount', 'first-menu-item'],
  ])('counted in %s earns %s', async (counter, code) => {
    await countApproval('bob', counter);

    expect(await readCollection('profiles/bob/achievements')).toMatchObject([{ code }]);
  });

  it('stores nothing for a deleted account', async () => {
    await countApproval('deleted', 'approvedShopCount');

    expect(await readDocument('userStats/deleted')).toBeUndefined();
  });
});

describe('deleteUserVisits', () => {
  it("deletes only that user's visits and ratings", async () => {
    await backend.logVisit({ id: 'visit-2', stars: 2 }, 'bob');

    await deleteUserVisits(backend.context, 'alice');

    expect(await readCollection('visits')).toMatchObject([{ userId: 'bob' }]);
    expect(await readCollection('shops/shop-1/raters')).toMatchObject([{ userId: 'bob' }]);
    expect(await readDocument('shops/shop-1')).toMatchObject({ ratingAvg: 2, ratingCount: 1, coverPhotoId: null });
  });

  it('keeps the price reports, with and without a visit, and removes their author', async () => {
    await backend.addReport({ priceCents: 800, reportedBy: 'alice' });

    await deleteUserVisits(backend.context, 'alice');

    expect(await readCollection('shops/shop-1/priceReports')).toMatchObject([
      { reportedBy: null },
      { reportedBy: null },
    ]);
    expect(JSON.stringify(await readCollection('recentPriceReports'))).not.toContain('alice');
    expect(await readDocument('shops/shop-1')).toMatchObject({ price: { priceCents: 750 } });
  });
});
