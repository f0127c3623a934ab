import { readCollection, seedDocument, seedVisit } from '../support/documents';
import { expectErrorCode } from '../support/testBackend';
import { db } from '../support/testProject';
import { createOwnerBackend } from './ownerFixtures';

let backend;

function saveReply(visitId = 'visit-1', text = 'Thank you') {
  return backend.callAsOwner('saveReply', { visitId, text });
}

async function countUnanswered() {
  return (await backend.callAsOwner('getOwnerFigures')).unansweredCount;
}

beforeEach(async () => {
  backend = await createOwnerBackend();
});

describe('replies', () => {
  beforeEach(async () => {
    await backend.logVisit();
    await saveReply();
  });

  it('replaces the public reply when it is saved again', async () => {
    await saveReply('visit-1', 'See you soon');

    const { reviews } = await backend.callFunction('listReviews', null, { shopId: 'shop-1' });
    expect(reviews).toMatchObject([{ replyText: 'See you soon' }]);
  });

  it('makes a review unanswered when its reply is deleted', async () => {
    await backend.callAsOwner('deleteReply', { visitId: 'visit-1' });

    expect(await readCollection('ownerReplies')).toEqual([]);
    expect(await countUnanswered()).toBe(1);
  });

  it('keeps a review answered when its author edits it', async () => {
    await backend.updateVisit({ stars: 2 });

    expect(await countUnanswered()).toBe(0);
  });

  it.each([
    ["another shop's review", { shopId: 'shop-2' }],
    ['a hidden review', { hidden: true }],
  ])('refuses a reply to %s', async (_title, overrides) => {
    await seedVisit({ id: 'visit-2', ...overrides });

    await expectErrorCode(saveReply('visit-2'), 'not-found');
  });

  it.each(['saveReply', 'deleteReply'])('refuses %s for a hidden reply', async (name) => {
    await db.doc('ownerReplies/visit-1').update({ hidden: true });

    await expectErrorCode(backend.callAsOwner(name, { visitId: 'visit-1', text: 'Again' }), 'reply-hidden');
  });

  it('tells the owner why a reply is hidden', async () => {
    await db.doc('ownerReplies/visit-1').update({ hidden: true, hiddenReason: 'Insult' });

    const { reviews } = await backend.callAsOwner('listOwnerReviews');

    expect(reviews).toMatchObject([{ replyText: null, replyHiddenReason: 'Insult' }]);
  });
});

describe('listOwnerReviews', () => {
  it('reveals no more about an author than the public list', async () => {
    await backend.logVisit({ priceCents: 700 });
    const [publicReview] = (await backend.callFunction('listReviews', null, { shopId: 'shop-1' })).reviews;

    const page = await backend.callAsOwner('listOwnerReviews');

    expect(page).toEqual({ reviews: [{ ...publicReview, replyHiddenReason: null }], nextCursor: null });
  });

  it('pages through unanswered reviews before answered ones, each newest first', async () => {
    await Promise.all(
      Array.from({ length: 23 }, (_, index) => seedVisit({ id: `visit-${index}`, createdAtMs: index })),
    );
    await saveReply('visit-22');
    await saveReply('visit-5');

    const firstPage = await backend.callAsOwner('listOwnerReviews');
    const secondPage = await backend.callAsOwner('listOwnerReviews', { cursor: firstPage.nextCursor });

    expect(firstPage.reviews[0].id).toBe('visit-21');
    expect(secondPage).toMatchObject({
      reviews: [{ id: 'visit-0' }, { id: 'visit-22' }, { id: 'visit-5' }],
      nextCursor: null,
    });
  });
});

describe('getOwnerFigures', () => {
  it("counts the shop's visible visits of the last 30 calendar days", async () => {
    await seedVisit({ id: 'first-day', visitedAtMs: Date.parse('2026-12-11T00:00:00+01:00') });
    await seedVisit({ id: 'too-old', visitedAtMs: Date.parse('2026-12-10T23:59:00+01:00') });
    await seedVisit({ id: 'hidden', hidden: true });
    await seedVisit({ id: 'other-shop', shopId: 'shop-2' });

    expect(await backend.callAsOwner('getOwnerFigures')).toMatchObject({ recentVisitCount: 1 });
  });

  it("counts the shop's watchers", async () => {
    await seedDocument('users/alice/watchItems/shop-1', { userId: 'alice', shopId: 'shop-1' });
    await seedDocument('users/bob/watchItems/shop-2', { userId: 'bob', shopId: 'shop-2' });

    expect(await backend.callAsOwner('getOwnerFigures')).toMatchObject({ watcherCount: 1 });
  });

  it('counts as unanswered only what the review list shows', async () => {
    await Promise.all(['alice', 'bob', 'owner'].map((userId) => seedVisit({ id: `by-${userId}`, userId })));
    await seedDocument('userBlocks/owner_bob', { blockerId: 'owner', blockedId: 'bob' });

    expect((await backend.callAsOwner('listOwnerReviews')).reviews).toMatchObject([{ id: 'by-alice' }]);
    expect(await countUnanswered()).toBe(1);
  });
});
