import {
  createFriendVisitConstraints,
  fetchLatestShopVisits,
  fetchProfiles,
  watchFriendRequests,
} from '@drehpunkt/app/src/api/friendQueries';
import { createClientBackend, seedVisits } from '../friends/feedClient';
import { createFriendBackend } from '../friends/friendBackend';
import { seedDocument, seedShop, seedUser } from '../support/documents';
import { createVisitRequest } from '../visits/visitFixtures';

const DENIAL = { code: 'permission-denied' };

/** Each way in which a client can read alice's visits, stats and achievements. */
const READS = {
  visit: (client) => client.getDocument('visits/visit-1'),
  feedQuery: (client) => client.getDocuments('visits', createFriendVisitConstraints(['alice'], 20)),
  shopQuery: (client) => fetchLatestShopVisits(client, 'shop-1', ['alice']),
  profile: (client) => client.getDocument('profiles/alice'),
  rankingQuery: (client) => fetchProfiles(client, ['alice']),
  achievement: (client) => client.getDocument('profiles/alice/achievements/first-visit'),
  achievementQuery: (client) => client.getDocuments('profiles/alice/achievements', []),
};

let backend;

async function listAllowedReads(userId) {
  const allowedReads = [];
  for (const [name, runRead] of Object.entries(READS)) {
    try {
      await runRead(createClientBackend(userId));
      allowedReads.push(name);
    } catch (error) {
      if (error.code !== DENIAL.code) throw error;
    }
  }
  return allowedReads;
}

function readFriendRequests(callerId, userId) {
  let stopListener;
  return new Promise((onData, onError) => {
    stopListener = watchFriendRequests(createClientBackend(callerId), userId, { onData, onError });
  }).finally(() => stopListener());
}

beforeEach(async () => {
  backend = await createFriendBackend();
  await Promise.all([seedVisits([{ userId: 'alice' }]), seedDocument('profiles/alice/achievements/first-visit', {})]);
});

describe("alice's visits, stats and achievements", () => {
  it('are readable by a friend', async () => {
    await backend.createFriendship('bob', 'alice');

    expect(await listAllowedReads('bob')).toEqual(Object.keys(READS));
  });

  it.each([
    ['a guest', null],
    ['a stranger', 'bob'],
  ])('are unreadable by %s', async (_caller, userId) => {
    expect(await listAllowedReads(userId)).toEqual([]);
  });

  it.each([
    ['requester', 'bob', 'alice'],
    ['addressee', 'alice', 'bob'],
  ])('are unreadable by a pending %s', async (_role, requesterId, handle) => {
    await backend.sendRequest(requesterId, handle);

    expect(await listAllowedReads('bob')).toEqual([]);
  });

  it.each([
    ['a former friend', 'removeFriend'],
    ['a blocked user', 'blockUser'],
  ])('are unreadable by %s', async (_caller, functionName) => {
    await backend.createFriendship('bob', 'alice');
    await backend.callFunction(functionName, 'alice', { userId: 'bob' });

    expect(await listAllowedReads('bob')).toEqual([]);
  });

  it.each([
    ['the feed query', (client) => client.getDocuments('visits', createFriendVisitConstraints(['carol', 'alice'], 20))],
    ['the ranking query', (client) => fetchProfiles(client, ['bob', 'carol', 'alice'])],
    ['a query for all profiles', (client) => client.getDocuments('profiles', [])],
  ])("are unreadable beside a friend's in %s", async (_query, runQuery) => {
    await backend.createFriendship('bob', 'carol');

    await expect(runQuery(createClientBackend('bob'))).rejects.toMatchObject(DENIAL);
  });
});

it("omits a review from a friend's feed query once a moderator has hidden it", async () => {
  await Promise.all([seedShop(), seedUser({ id: 'moderator', role: 'moderator' })]);
  await backend.createFriendship('bob', 'alice');
  await backend.callFunction('logVisit', 'alice', createVisitRequest({ id: 'visit-2' }));
  const target = { kind: 'review', visitId: 'visit-2' };

  await backend.callFunction('moderateContent', 'moderator', { target, action: 'hide', reason: 'Spam' });

  expect(await READS.feedQuery(createClientBackend('bob'))).toMatchObject([{ id: 'visit-1' }]);
});

describe("alice's requests", () => {
  beforeEach(() => backend.sendRequest('bob', 'alice'));

  it('are readable by her', async () => {
    expect(await readFriendRequests('alice', 'alice')).toMatchObject([{ requesterId: 'bob' }]);
  });

  it('are unreadable by a third user', () =>
    expect(readFriendRequests('carol', 'alice')).rejects.toMatchObject(DENIAL));

  it('cannot be accepted by a requester who writes their own friendIds', () =>
    expect(createClientBackend('bob').updateDocument('users/bob', { friendIds: ['alice'] })).rejects.toMatchObject(
      DENIAL,
    ));
});
