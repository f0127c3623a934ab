import { getBerlinDate } from '@drehpunkt/domain';
import { NOW } from '@drehpunkt/domain/test/fixtures';
import { seedPhoto } from '../media/photoFixtures';
import { readCollection, readDocument, seedDocument, seedUser } from '../support/documents';
import { expectErrorCode } from '../support/testBackend';
import { db } from '../support/testProject';
import { createUserIds } from '../support/userIds';
import { createFriendBackend, readFriendIds } from './friendBackend';

let backend;

beforeEach(async () => {
  backend = await createFriendBackend();
});

describe('searchUsers', () => {
  function searchUsers(handlePrefix, callerId = 'alice') {
    return backend.callFunction('searchUsers', callerId, { handlePrefix });
  }

  it.each(['b', 'bob', ' @BO '])('returns only the handle and avatar for %j', async (handlePrefix) => {
    expect(await searchUsers(handlePrefix)).toEqual([{ handle: 'bob', avatarPhotoId: null }]);
  });

  it.each(['ob', '@', 'bö/'])('finds nobody for %j', async (handlePrefix) => {
    expect(await searchUsers(handlePrefix)).toEqual([]);
  });

  it('omits a suspended user', async () => {
    await seedUser({ id: 'bob', isSuspended: true });

    expect(await searchUsers('bob')).toEqual([]);
  });

  it('refuses a guest', () => expectErrorCode(searchUsers('bob', null), 'unauthenticated'));
});

describe('sendFriendRequest', () => {
  it('stores a request with handles and without display names', async () => {
    await backend.sendRequest('bob', 'alice');

    expect(await readDocument('friendships/alice_bob')).toEqual({
      id: 'alice_bob',
      requesterId: 'bob',
      addresseeId: 'alice',
      userIds: ['bob', 'alice'],
      status: 'pending',
      createdAtMs: NOW.getTime(),
      requester: { handle: 'bob', avatarPhotoId: null },
      addressee: { handle: 'alice', avatarPhotoId: null },
    });
  });

  it('enqueues a notification for the addressee', async () => {
    await backend.sendRequest('alice', 'bob');

    expect(backend.enqueuedEvents).toEqual([{ kind: 'friendRequest', actorId: 'alice', recipientId: 'bob' }]);
  });

  it.each([
    ['alice', 'own-account'],
    ['unknown', 'friend-request-refused'],
  ])('refuses a request from alice to %s with %s', (handle, code) =>
    expectErrorCode(backend.sendRequest('alice', handle), code),
  );

  it('refuses one of two opposite requests that are sent at the same moment', async () => {
    const results = await Promise.allSettled([
      backend.sendRequest('alice', 'bob'),
      backend.sendRequest('bob', 'alice'),
    ]);

    expect(results.flatMap((result) => result.reason?.details.code ?? [])).toEqual(['friend-request-incoming']);
  });

  it('refuses a suspended caller', async () => {
    await seedUser({ id: 'alice', isSuspended: true });

    await expectErrorCode(backend.sendRequest('alice', 'bob'), 'account-suspended');
  });

  it('refuses a caller with 300 friends', async () => {
    await seedUser({ id: 'alice', friendIds: createUserIds(300) });

    await expectErrorCode(backend.sendRequest('alice', 'bob'), 'friend-limit');
  });

  it('refuses the 51st open request', async () => {
    await Promise.all(
      createUserIds(49).map((id) => seedDocument(`friendships/${id}`, { requesterId: 'alice', status: 'pending' })),
    );
    await backend.sendRequest('alice', 'carol');

    await expectErrorCode(backend.sendRequest('alice', 'bob'), 'friend-request-open-limit');
  });

  it('refuses the 101st request of a day', async () => {
    await seedDocument('rateLimits/friend-request-daily-limit_alice', { periodKey: getBerlinDate(NOW), count: 99 });
    await backend.sendRequest('alice', 'carol');

    await expectErrorCode(backend.sendRequest('alice', 'bob'), 'friend-request-daily-limit');
  });
});

describe('with a request from alice to bob', () => {
  beforeEach(() => backend.sendRequest('alice', 'bob'));

  it.each([
    ['alice', 'bob', 'friend-request-duplicate'],
    ['bob', 'alice', 'friend-request-incoming'],
  ])('refuses a request from %s to %s with %s', (callerId, handle, code) =>
    expectErrorCode(backend.sendRequest(callerId, handle), code),
  );

  it('makes both users friends when bob accepts', async () => {
    await backend.acceptRequest('bob', 'alice');

    expect(await readFriendIds()).toEqual([['bob'], ['alice']]);
  });

  it('notifies alice once when the acceptance is repeated', async () => {
    await backend.acceptRequest('bob', 'alice');
    await backend.acceptRequest('bob', 'alice');

    expect(backend.enqueuedEvents.slice(1)).toEqual([{ kind: 'friendAccepted', actorId: 'bob', recipientId: 'alice' }]);
  });

  it.each([
    ['declineFriendRequest', 'bob', 'alice'],
    ['cancelFriendRequest', 'alice', 'bob'],
  ])('%s by %s deletes it', async (name, callerId, userId) => {
    await backend.callFunction(name, callerId, { userId });

    expect(await readCollection('friendships')).toEqual([]);
  });

  it.each([
    ['acceptFriendRequest', 'alice', 'bob', 'permission-denied'],
    ['declineFriendRequest', 'alice', 'bob', 'permission-denied'],
    ['cancelFriendRequest', 'bob', 'alice', 'permission-denied'],
    ['acceptFriendRequest', 'carol', 'alice', 'friend-request-not-found'],
  ])('refuses %s by %s', (name, callerId, userId, code) =>
    expectErrorCode(backend.callFunction(name, callerId, { userId }), code),
  );

  it.each([
    ['declineFriendRequest', 'alice'],
    ['cancelFriendRequest', 'bob'],
  ])('%s by a third user leaves it pending', async (name, userId) => {
    await backend.callFunction(name, 'carol', { userId });

    expect(await readCollection('friendships')).toMatchObject([{ status: 'pending' }]);
  });

  it.each([
    ['bob', 'friend-limit'],
    ['alice', 'other-friend-limit'],
  ])('refuses the acceptance once %s has 300 friends', async (id, code) => {
    await seedUser({ id, friendIds: createUserIds(300) });

    await expectErrorCode(backend.acceptRequest('bob', 'alice'), code);
  });

  it("refuses the acceptance once alice's account is deleted", async () => {
    await db.doc('users/alice').delete();

    await expectErrorCode(backend.acceptRequest('bob', 'alice'), 'friend-request-not-found');
  });

  it.each([
    ['alice', 'requester'],
    ['bob', 'addressee'],
  ])('copies a new avatar of %s into it', async (userId, role) => {
    await seedPhoto({ id: 'avatar-1', userId, purpose: 'avatar' });

    await backend.callFunction('updateProfile', userId, { displayName: 'Name', avatarPhotoId: 'avatar-1' });

    expect((await readDocument('friendships/alice_bob'))[role]).toEqual({ handle: userId, avatarPhotoId: 'avatar-1' });
  });
});

describe('with alice and bob as friends', () => {
  beforeEach(() => backend.createFriendship('alice', 'bob'));

  it('refuses a new request', () => expectErrorCode(backend.sendRequest('bob', 'alice'), 'already-friends'));

  it('refuses a cancellation that arrives after the acceptance', () =>
    expectErrorCode(backend.callFunction('cancelFriendRequest', 'alice', { userId: 'bob' }), 'already-friends'));

  it('removeFriend ends the friendship for both', async () => {
    await backend.callFunction('removeFriend', 'bob', { userId: 'alice' });

    expect(await readFriendIds()).toEqual([[], []]);
    expect(await readCollection('friendships')).toEqual([]);
  });
});
