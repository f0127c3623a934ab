import { UNKNOWN_FACTS } from '@drehpunkt/domain';
import { seedPhoto } from '../media/photoFixtures';
import { seedDocument, seedShop, seedVisit } from '../support/documents';
import { expectErrorCode } from '../support/testBackend';
import { createContributionBackend } from './contributionBackend';

const REVIEW_TARGET = { kind: 'review', visitId: 'visit-1' };
const PHOTO_TARGET = { kind: 'photo', photoId: 'photo-1' };
const CONTENT_TARGETS = [
  REVIEW_TARGET,
  PHOTO_TARGET,
  { kind: 'reply', visitId: 'visit-1' },
  { kind: 'offer', shopId: 'shop-1', offerId: 'post-1' },
  { kind: 'newsPost', shopId: 'shop-1', newsPostId: 'post-1' },
];
const VEAL_DONER = { name: null, category: 'doner', meat: 'veal' };

let backend;

beforeEach(async () => {
  backend = await createContributionBackend('reportIssue');
});

function seedContentByBob() {
  const post = { id: 'post-1', shopId: 'shop-1', authorId: 'bob', status: 'active' };
  return Promise.all([
    seedVisit({ userId: 'bob' }),
    seedDocument('ownerReplies/visit-1', { visitId: 'visit-1', shopId: 'shop-1', ownerId: 'bob', hidden: false }),
    seedDocument('shops/shop-1/offers/post-1', post),
    seedDocument('shops/shop-1/news/post-1', post),
    seedPhoto({ userId: 'bob', status: 'attached', parentId: 'visit-1' }),
  ]);
}

function sendCorrection(correction) {
  return backend.sendRequest({ issue: correction.kind, text: '', correction });
}

describe('targets', () => {
  it.each(CONTENT_TARGETS)('stores a pending report with the shop of the $kind', async (target) => {
    await seedContentByBob();

    await backend.sendRequest({ target, issue: 'spam', text: '' });

    expect(await backend.readContribution()).toMatchObject({
      target,
      issue: 'spam',
      status: 'pending',
      correction: null,
      shop: { shopId: 'shop-1', shopName: 'Kanal Grill', city: 'Berlin' },
    });
  });

  it.each([REVIEW_TARGET, PHOTO_TARGET])('does not name the author of the $kind', async (target) => {
    await seedContentByBob();

    await backend.sendRequest({ target });

    expect(JSON.stringify(await backend.readContribution())).not.toContain('bob');
  });

  it.each([{ kind: 'user', userId: 'bob' }, PHOTO_TARGET])('stores no shop for a profile $kind', async (target) => {
    await seedPhoto({ purpose: 'avatar', status: 'attached', parentId: 'bob' });

    await backend.sendRequest({ target });

    expect(await backend.readContribution()).toMatchObject({ target, shop: null });
  });

  it.each([
    ...CONTENT_TARGETS,
    { kind: 'price', shopId: 'shop-1', menuItemId: 'missing' },
    { kind: 'user', userId: 'missing' },
  ])('refuses a missing $kind', async (target) => {
    const issue = target.kind === 'price' ? 'price' : 'other';

    await expectErrorCode(backend.sendRequest({ target, issue }), 'not-found');
  });

  it('refuses a hidden shop', async () => {
    await seedShop({ status: 'hidden' });

    await expectErrorCode(backend.sendRequest(), 'shop-not-found');
  });

  it('refuses a hidden review', async () => {
    await seedVisit({ hidden: true });

    await expectErrorCode(backend.sendRequest({ target: REVIEW_TARGET }), 'not-found');
  });

  it('refuses a claim proof', async () => {
    await seedPhoto({ purpose: 'claimProof', status: 'attached', parentId: 'claim-1' });

    await expectErrorCode(backend.sendRequest({ target: PHOTO_TARGET }), 'not-found');
  });
});

describe('corrections', () => {
  it.each([
    { kind: 'closed' },
    { kind: 'position', lat: 52.5, lng: 13.42 },
    { kind: 'address', name: 'Kanal Grill', street: 'Uferweg 12', postcode: '10999' },
    { kind: 'hours', intervals: [{ weekday: 4, opens: '11:00', closes: '02:00' }] },
    { kind: 'facts', facts: { ...UNKNOWN_FACTS, halal: true } },
  ])('stores a correction of kind $kind', async (correction) => {
    await sendCorrection(correction);

    expect((await backend.readContribution()).correction).toEqual(correction);
  });

  it('refuses a position in Strasbourg', async () => {
    await expectErrorCode(sendCorrection({ kind: 'position', lat: 48.583, lng: 7.745 }), 'outside-germany');
  });

  it("takes the original shop's name from its document", async () => {
    await seedShop({ id: 'shop-2', name: 'Kanal Grillhaus' });

    await sendCorrection({ kind: 'duplicate', originalShopId: 'shop-2', originalShopName: 'Outdated' });

    expect((await backend.readContribution()).correction.originalShopName).toBe('Kanal Grillhaus');
  });

  it.each([
    ['shop-1', 'invalid-request'],
    ['missing', 'shop-not-found'],
  ])('refuses %s as the original of shop-1', async (originalShopId, errorCode) => {
    await expectErrorCode(sendCorrection({ kind: 'duplicate', originalShopId }), errorCode);
  });

  it('accepts a price that the outlier rule would refuse', async () => {
    await backend.addReport({ priceCents: 75 });

    await sendCorrection({ kind: 'price', menuItemId: 'doner-veal', dish: VEAL_DONER, priceCents: 750 });

    expect((await backend.readContribution()).correction.priceCents).toBe(750);
  });

  it('takes the dish from the menu', async () => {
    await backend.addReport({ priceCents: 700 });
    const dish = { ...VEAL_DONER, name: 'Outdated' };

    await sendCorrection({ kind: 'price', menuItemId: 'doner-veal', dish, priceCents: 750 });

    expect((await backend.readContribution()).correction.dish).toEqual(VEAL_DONER);
  });
});
