import { seedDocument, seedShop, seedUser, seedVisit } from '../support/documents';
import { createTestBackend, expectErrorCode } from '../support/testBackend';

const REPLY = { visitId: 'visit-1', shopId: 'shop-1', ownerId: 'olga', text: 'Danke!', hidden: false, createdAtMs: 1 };

function callListReviews(userId = null, overrides = {}) {
  return createTestBackend().callFunction('listReviews', userId, { shopId: 'shop-1', ...overrides });
}

async function listReviewIds(userId = null, overrides = {}) {
  return (await callListReviews(userId, overrides)).reviews.map((review) => review.id);
}

function seedSimultaneousVisits(visitCount) {
  return Promise.all(Array.from({ length: visitCount }, (_, index) => seedVisit({ id: `visit-${100 + index}` })));
}

beforeEach(() => Promise.all([seedShop(), seedUser({ handle: 'secret_handle', avatarPhotoId: 'avatar-1' })]));

it('returns no user id, handle, avatar, day or time of day', async () => {
  const photos = [{ id: 'photo-1', width: 800, height: 600 }];
  await seedVisit({ comment: 'Crisp bread', photos, priceCents: 750 });
  await seedDocument('ownerReplies/visit-1', REPLY);

  expect(await callListReviews()).toEqual({
    nextCursor: null,
    reviews: [
      {
        id: 'visit-1',
        displayName: 'Alice',
        month: '2027-01',
        stars: 4,
        dish: { name: null, category: 'doner', meat: 'veal' },
        comment: 'Crisp bread',
        photos,
        replyText: 'Danke!',
        isOwn: false,
      },
    ],
  });
});

it('takes the month from the Berlin calendar', async () => {
  await seedVisit({ visitedAtMs: Date.parse('2026-11-30T23:30:00Z') });

  expect((await callListReviews()).reviews[0].month).toBe('2026-12');
});

it('returns the current display name', async () => {
  await seedVisit();
  await seedUser({ displayName: 'Alice B.' });

  expect((await callListReviews()).reviews[0].displayName).toBe('Alice B.');
});

it.each([
  ['alice', true],
  ['bob', false],
])('sets isOwn for the caller %s to %s', async (userId, expected) => {
  await seedVisit();

  expect((await callListReviews(userId)).reviews[0].isOwn).toBe(expected);
});

it('omits a hidden reply', async () => {
  await seedVisit();
  await seedDocument('ownerReplies/visit-1', { ...REPLY, hidden: true });

  expect((await callListReviews()).reviews[0].replyText).toBeNull();
});

it.each([
  ['a hidden visit, even for its author', { hidden: true }],
  ['a visit to another shop', { shopId: 'shop-2' }],
  ['a visit of a deleted account', { userId: 'deleted-user' }],
])('omits %s', async (_description, overrides) => {
  await seedVisit(overrides);

  expect(await listReviewIds('alice')).toEqual([]);
});

it("omits a visit by the shop's owner", async () => {
  await seedShop({ ownerId: 'alice' });
  await seedVisit();

  expect(await listReviewIds()).toEqual([]);
});

it.each([
  ['bob', []],
  ['carol', ['visit-1']],
])('after bob has blocked the author, lists for %s: %j', async (userId, expected) => {
  await seedVisit();
  await seedDocument('userBlocks/bob_alice', { blockerId: 'bob', blockedId: 'alice' });

  expect(await listReviewIds(userId)).toEqual(expected);
});

it('sorts by creation time and not by the editable visit time', async () => {
  await seedVisit({ id: 'older', createdAtMs: 10, visitedAtMs: 9 });
  await seedVisit({ id: 'newer', createdAtMs: 20, visitedAtMs: 1 });

  expect(await listReviewIds()).toEqual(['newer', 'older']);
});

it.each([
  [20, null],
  [21, 'visit-101'],
])('with %i visits, returns the cursor %s', async (visitCount, expected) => {
  await seedSimultaneousVisits(visitCount);

  expect((await callListReviews()).nextCursor).toBe(expected);
});

it('continues after the cursor among visits with the same creation time', async () => {
  await seedSimultaneousVisits(21);

  expect(await listReviewIds(null, { cursor: 'visit-101' })).toEqual(['visit-100']);
});

it.each(['deleted-visit', 'other-shop-visit'])('refuses the cursor %s', async (cursor) => {
  await seedVisit({ id: 'other-shop-visit', shopId: 'shop-2' });

  await expectErrorCode(callListReviews(null, { cursor }), 'review-cursor-invalid');
});

it.each(['hidden', 'pending'])('refuses a %s shop', async (status) => {
  await seedShop({ status });

  await expectErrorCode(callListReviews(), 'shop-not-found');
});
