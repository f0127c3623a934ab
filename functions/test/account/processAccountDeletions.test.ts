import { MINUTE_MS } from '@drehpunkt/domain';
import { Query } from 'firebase-admin/firestore';
import { hashEmail } from '../../src/services/auth/authCollections';
import { readAllDocuments, readCollection, readDocument, seedDocument } from '../support/documents';
import { clearFirestore, db } from '../support/testProject';
import { createAccountBackend, IDENTITY } from './accountBackend';
import { seedCompleteAccount } from './completeAccount';

const SCHEDULE_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_RUN_COUNT = 100;
const INJECTED_ERROR = new Error('Injected failure');

let userId;
let before;
let after;

async function readState(backend) {
  const { users: authUsers } = await backend.context.auth.getUsers([{ uid: userId }]);
  return { documents: await readAllDocuments(), mediaPaths: [...backend.mediaFiles.keys()], authUsers };
}

/** Returns the paths of the documents whose path or data identifies the user. */
function listPersonalPaths({ documents }) {
  const identifiers = [userId, hashEmail(IDENTITY.email), ...Object.values(IDENTITY)];
  return Object.keys(documents).filter((path) =>
    identifiers.some((identifier) => JSON.stringify([path, documents[path]]).includes(identifier)),
  );
}

function listDocuments({ documents }, collectionId) {
  return Object.keys(documents).flatMap((path) => (path.split('/').at(-2) === collectionId ? documents[path] : []));
}

/** Omits `shopChanges`, whose content is random. */
function omitShopChanges(state) {
  const documents = Object.entries(state.documents).filter(([path]) => !path.startsWith('shopChanges/'));
  return { ...state, documents: Object.fromEntries(documents) };
}

function runNextSchedule(backend) {
  backend.advanceClock(SCHEDULE_INTERVAL_MS);
  return backend.runSchedule('processAccountDeletions');
}

/** Returns the number of runs. */
async function runUntilDeleted(backend) {
  let runCount = 0;
  while (runCount < MAX_RUN_COUNT && (await readDocument(`accountDeletions/${userId}`))) {
    await runNextSchedule(backend);
    runCount++;
  }
  return runCount;
}

/** Restores the complete account, which is faster than seeding it again, and requests its deletion. */
async function restoreAndRequestDeletion() {
  const backend = createAccountBackend();
  const batch = db.batch();
  for (const [path, data] of Object.entries(before.documents)) batch.set(db.doc(path), data);
  await batch.commit();
  for (const path of before.mediaPaths) backend.mediaFiles.set(path, {});
  await backend.context.auth.importUsers([{ uid: userId }]);
  await backend.callFunction('deleteAccount', userId);
  return backend;
}

beforeAll(async () => {
  const backend = createAccountBackend();
  userId = await seedCompleteAccount(backend);
  await backend.runSchedule('publishShopTiles');
  await backend.runSchedule('rebuildPriceIndex');
  before = await readState(backend);

  await backend.callFunction('deleteAccount', userId);
  await runNextSchedule(backend);
  after = await readState(backend);
  await clearFirestore();
});

afterEach(() => jest.restoreAllMocks());

describe('an account with every kind of data', () => {
  it('is found by the scan in each collection that stores personal data', () => {
    const collectionIds = new Set(listPersonalPaths(before).map((path) => path.split('/').at(-2)));

    expect([...collectionIds].sort().join(' ')).toBe(
      'achievements claims deviceTokens emailAccounts factVotes friendships handles issueReports moderationLog news ' +
        'notificationDeliveries offers ownerReplies photos priceReports profiles rateLimits raters shops signInCodes ' +
        'submissions userBlocks userStats users visitReceipts visits watchItems',
    );
  });

  it('leaves no user id, handle, name or address in any document', () => {
    expect(listPersonalPaths(after)).toEqual([]);
  });

  it('leaves no media file', () => {
    expect([before.mediaPaths.length, after.mediaPaths.length]).toEqual([10, 0]);
  });

  it('leaves no Auth user', () => {
    expect([before.authUsers.length, after.authUsers.length]).toEqual([1, 0]);
  });

  it('leaves its community price reports without an author', () => {
    const reports = listDocuments(after, 'priceReports').map(({ priceCents, reportedBy }) => [priceCents, reportedBy]);

    expect(reports.sort()).toEqual([
      [600, null],
      [750, null],
      [850, null],
    ]);
  });

  it('no longer counts in the rating, cover photo and facts of a shop', () => {
    const expected = { ratingAvg: 2, ratingCount: 1, coverPhotoId: null, halal: null };

    expect(after.documents['shops/shop-1']).toMatchObject(expected);
  });

  it('leaves its shop unclaimed', () => {
    expect(after.documents['shops/owned-shop']).toMatchObject({ ownerId: null, ratingAvg: 3, ratingCount: 1 });
  });

  it.each([
    ['shops', 'Approved shop'],
    ['menuItems', 'Approved dish'],
  ])('leaves of its %s only the approved one', (collectionId, expectedName) => {
    const names = listDocuments(after, collectionId).map(({ name }) => name);

    expect(names.filter((name) => /Approved|Pending/.test(name))).toEqual([expectedName]);
  });

  it('leaves the visits of other users', () => {
    const visitIds = listDocuments(after, 'visits').map(({ id }) => id);

    expect(visitIds.sort()).toEqual(['answered-visit', 'friend-visit', 'other-hidden-visit']);
  });
});

describe('processAccountDeletions', () => {
  /** Every step that uses Firestore has a query of its own. */
  function failEachQueryOnce() {
    const getQuerySnapshot = Query.prototype.get;
    const failedQueries = [];
    jest.spyOn(Query.prototype, 'get').mockImplementation(async function () {
      const snapshot = await getQuerySnapshot.call(this);
      const isScheduleQuery = snapshot.docs[0]?.ref.parent.id === 'accountDeletions';
      if (isScheduleQuery || failedQueries.some((query) => query.isEqual(this))) return snapshot;
      failedQueries.push(this);
      throw INJECTED_ERROR;
    });
  }

  /** Each run commits its lease and one more transaction. */
  function failEveryThirdTransaction() {
    const runTransaction = db.runTransaction.bind(db);
    let callCount = 0;
    jest
      .spyOn(db, 'runTransaction')
      .mockImplementation((...args) =>
        ++callCount % 3 === 0 ? Promise.reject(INJECTED_ERROR) : runTransaction(...args),
      );
  }

  function failMediaStoreOnce({ context }) {
    jest.spyOn(context.mediaStore, 'delete').mockRejectedValueOnce(INJECTED_ERROR);
  }

  function failAuthOnce({ context }) {
    jest.spyOn(context.auth, 'deleteUser').mockRejectedValueOnce(INJECTED_ERROR);
  }

  it.each([
    ['the query of each step', failEachQueryOnce, 20],
    ['each transaction within a step', failEveryThirdTransaction, 10],
    ['the media store', failMediaStoreOnce, 2],
    ['Firebase Authentication', failAuthOnce, 2],
  ])('reaches the same state after a failure of %s', async (_source, injectFailures, minRunCount) => {
    const backend = await restoreAndRequestDeletion();
    injectFailures(backend);

    const runCount = await runUntilDeleted(backend);

    expect(runCount).toBeGreaterThanOrEqual(minRunCount);
    expect(omitShopChanges(await readState(backend))).toEqual(omitShopChanges(after));
  });

  it('finishes the next account when one fails', async () => {
    const backend = await restoreAndRequestDeletion();
    backend.advanceClock(1);
    await backend.callFunction('deleteAccount', 'friend-id');
    failAuthOnce(backend);

    await runNextSchedule(backend);

    expect(await readCollection('accountDeletions')).toMatchObject([{ userId }]);
  });

  it('processes an account once when two runs overlap', async () => {
    const backend = await restoreAndRequestDeletion();
    const deleteUser = jest.spyOn(backend.context.auth, 'deleteUser');

    await Promise.all([1, 2].map(() => backend.runSchedule('processAccountDeletions')));

    expect(deleteUser).toHaveBeenCalledTimes(1);
  });

  it('deletes what a request in progress writes after an immediate run', async () => {
    const backend = await restoreAndRequestDeletion();
    await backend.runSchedule('processAccountDeletions');
    await seedDocument('deviceTokens/late', { userId, token: 'late', platform: 'ios' });

    await runNextSchedule(backend);

    expect(listPersonalPaths(await readState(backend))).toEqual([]);
  });
});
