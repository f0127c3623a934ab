import { NOW } from '@drehpunkt/domain/test/fixtures';
import { deleteUserRelationships, listUserRelationships } from '../../src/services/friends/userRelationships';
import { readCollection, readDocument, seedShop, seedVisit } from '../support/documents';
import { expectErrorCode } from '../support/testBackend';
import { db } from '../support/testProject';
import { createUserIds } from '../support/userIds';
import { createFriendBackend, readFriendIds } from './friendBackend';

const BLOCK_FIELDS = { blockId: expect.stringMatching(/^[\da-f-]{36}$/), createdAtMs: NOW.getTime() };

let backend;

function blockBobById() {
  return backend.callFunction('blockUser', 'alice', { userId: 'bob' });
}

function blockBobByReview() {
  return backend.callFunction('blockReviewAuthor', 'alice', { reviewId: 'visit-1' });
}

function listBlockedUsers() {
  return backend.callFunction('listBlockedUsers', 'alice');
}

beforeEach(async () => {
  backend = await createFriendBackend();
  await Promise.all([seedShop(), seedVisit({ userId: 'bob' })]);
});

describe.each([
  ['his id', blockBobById],
  ['his review', blockBobByReview],
])('after alice blocks her friend bob by %s', (_source, blockBob) => {
  beforeEach(async () => {
    await backend.createFriendship('alice', 'bob');
    await blockBob();
  });

  it('they are no longer friends', async () => {
    expect(await readFriendIds()).toEqual([[], []]);
  });

  it('his request is refused', () => expectErrorCode(backend.sendRequest('bob', 'alice'), 'friend-request-refused'));

  it('his review is hidden from her', async () => {
    expect(await backend.callFunction('listReviews', 'alice', { shopId: 'shop-1' })).toMatchObject({ reviews: [] });
  });

  it('a repeated call changes nothing', async () => {
    const expected = await listBlockedUsers();

    await blockBob();

    expect(await listBlockedUsers()).toEqual(expected);
  });

  it.each([
    ['alice', 0],
    ['bob', 1],
  ])('unblockUser by %s leaves %i blocks', async (callerId, expected) => {
    const [{ blockId }] = await listBlockedUsers();

    await backend.callFunction('unblockUser', callerId, { blockId });

    expect(await readCollection('userBlocks')).toHaveLength(expected);
  });
});

describe("after alice blocks bob's request", () => {
  beforeEach(async () => {
    await backend.sendRequest('bob', 'alice');
    await blockBobById();
  });

  it('the request is deleted', async () => {
    expect(await readCollection('friendships')).toEqual([]);
  });

  it('he is listed without his display name', async () => {
    expect(await listBlockedUsers()).toEqual([
      { ...BLOCK_FIELDS, source: 'friendship', handle: 'bob', avatarPhotoId: null },
    ]);
  });

  it('her own request is refused', () => expectErrorCode(backend.sendRequest('alice', 'bob'), 'user-blocked'));
});

describe("a stranger's handle stays unlinked from their review", () => {
  it('lists the blocked author by display name only', async () => {
    await blockBobByReview();

    expect(await listBlockedUsers()).toEqual([{ ...BLOCK_FIELDS, source: 'review', displayName: 'Bob' }]);
  });

  it('keeps the blocked author in the handle search', async () => {
    await blockBobByReview();

    expect(await backend.callFunction('searchUsers', 'alice', { handlePrefix: 'bob' })).toHaveLength(1);
  });

  it("keeps the blocker's pending request to the author", async () => {
    await backend.sendRequest('alice', 'bob');

    await blockBobByReview();

    expect(await readCollection('friendships')).toMatchObject([{ status: 'pending' }]);
  });

  it.each([
    ['without contact', () => {}],
    ['after sending them a request', () => backend.sendRequest('alice', 'bob')],
    ['after blocking their review', blockBobByReview],
  ])('refuses to block them by id %s', async (_condition, arrangeState) => {
    await arrangeState();

    await expectErrorCode(blockBobById(), 'not-found');
  });
});

describe('blockReviewAuthor', () => {
  it("stops the author from accepting the blocker's earlier request", async () => {
    await backend.sendRequest('alice', 'bob');
    await blockBobByReview();

    await expectErrorCode(backend.acceptRequest('bob', 'alice'), 'friend-request-not-found');
  });

  it("is lifted when the author accepts the blocker's later request", async () => {
    await blockBobByReview();
    backend.advanceClock(1);

    await backend.createFriendship('alice', 'bob');

    expect(await listBlockedUsers()).toEqual([]);
  });

  it("refuses the caller's own review", () =>
    expectErrorCode(backend.callFunction('blockReviewAuthor', 'bob', { reviewId: 'visit-1' }), 'own-account'));

  it('refuses a hidden review', async () => {
    await db.doc('visits/visit-1').update({ hidden: true });

    await expectErrorCode(blockBobByReview(), 'not-found');
  });

  it('refuses the 301st block', async () => {
    const batch = db.batch();
    for (const blockedId of createUserIds(300))
      batch.set(db.doc(`userBlocks/alice_${blockedId}`), { blockerId: 'alice', blockedId });
    await batch.commit();

    await expectErrorCode(blockBobByReview(), 'block-limit');
  });
});

describe('with a friend and a block in each direction', () => {
  beforeEach(async () => {
    await backend.createFriendship('carol', 'alice');
    await backend.sendRequest('alice', 'bob');
    await backend.callFunction('blockUser', 'bob', { userId: 'alice' });
    await blockBobByReview();
  });

  it("listUserRelationships returns the friendship and the user's own block", async () => {
    expect(await listUserRelationships(backend.context, await readDocument('users/alice'))).toEqual({
      friendships: [{ handle: 'carol', direction: 'incoming', status: 'accepted', createdAtMs: NOW.getTime() }],
      blockedUsers: [{ ...BLOCK_FIELDS, source: 'review', displayName: 'Bob' }],
    });
  });

  it('deleteUserRelationships removes all of them for a deleted account', async () => {
    await db.doc('users/alice').delete();

    await deleteUserRelationships(backend.context, 'alice');

    expect(await readCollection('friendships')).toEqual([]);
    expect(await readCollection('userBlocks')).toEqual([]);
    expect(await readDocument('users/carol')).toMatchObject({ friendIds: [] });
  });
});
