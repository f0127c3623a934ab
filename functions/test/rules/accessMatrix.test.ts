import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { seedDocument, seedShop, seedUser } from '../support/documents';
import { getFirestoreAs } from '../support/rulesEnvironment';

const ALL_CALLERS = ['guest', 'author', 'friend', 'stranger', 'owner', 'moderator'];

const SERVER_ONLY_PATHS = [
  'shops/active/raters/author',
  'shops/active/priceReports/1',
  'shops/active/factVotes/author',
  'shopChanges/active',
  'userStats/author',
  'ownerReplies/1',
  'photos/1',
  'deviceTokens/1',
  'emailAccounts/1',
  'signInCodes/1',
  'handles/@author',
  'visitReceipts/1',
  'rateLimits/1',
  'moderationLog/1',
  'accountDeletions/author',
  'notificationDeliveries/1',
  'priceIndexBuilds/1',
  'recentPriceReports/active',
  'unlistedCollection/1',
];

/** Path, stored data, and the callers who may read it. */
const DOCUMENTS = [
  ['users/author', { role: 'user', friendIds: ['friend'] }, ['author']],
  ['profiles/author', {}, ['author', 'friend']],
  ['profiles/author/achievements/1', {}, ['author', 'friend']],
  ['shops/active', { status: 'active', ownerId: 'owner' }, ALL_CALLERS],
  ['shops/pending', { status: 'pending', createdBy: 'author' }, ['author', 'moderator']],
  ['shops/hidden', { status: 'hidden', createdBy: null }, ['moderator']],
  ['openingHours/active', {}, ALL_CALLERS],
  ['openingHours/pending', {}, ['author', 'moderator']],
  ['shops/active/menuItems/active', { status: 'active' }, ALL_CALLERS],
  ['shops/active/menuItems/pending', { status: 'pending' }, ['moderator']],
  ['shops/active/offers/active', { status: 'active' }, ALL_CALLERS],
  ['shops/active/offers/hidden', { status: 'hidden', authorId: 'author' }, ['author', 'moderator']],
  ['shops/active/news/active', { status: 'active' }, ALL_CALLERS],
  ['shops/active/news/hidden', { status: 'hidden', authorId: 'author' }, ['author', 'moderator']],
  ['visits/visible', { userId: 'author', hidden: false }, ['author', 'friend']],
  ['visits/hidden', { userId: 'author', hidden: true }, ['author']],
  ['friendships/author_friend', { userIds: ['author', 'friend'] }, ['author', 'friend']],
  ['userBlocks/1', { blockerId: 'author', blockedId: 'stranger' }, []],
  ['claims/1', { userId: 'author' }, ['author', 'moderator']],
  ['issueReports/1', { userId: 'author' }, ['author', 'moderator']],
  ['submissions/1', { userId: 'author' }, ['author', 'moderator']],
  ['shopTiles/manifest', {}, ALL_CALLERS],
  ['priceIndex/DE', {}, ALL_CALLERS],
  ...SERVER_ONLY_PATHS.map((path) => [path, { userId: 'author', status: 'active' }, []]),
];

async function listAllowedCallers(path, operation) {
  const results = await Promise.all(
    ALL_CALLERS.map(async (caller) => {
      try {
        await operation(doc(getFirestoreAs(caller === 'guest' ? null : caller), path));
        return [caller];
      } catch (error) {
        if (error.code !== 'permission-denied') throw error;
        return [];
      }
    }),
  );
  return results.flat();
}

beforeEach(() =>
  Promise.all([
    seedUser({ id: 'author', friendIds: ['friend'] }),
    seedUser({ id: 'friend', friendIds: ['author'] }),
    seedUser({ id: 'stranger' }),
    seedUser({ id: 'owner' }),
    seedUser({ id: 'moderator', role: 'moderator' }),
    seedShop({ id: 'active', ownerId: 'owner' }),
    seedShop({ id: 'pending', status: 'pending', createdBy: 'author' }),
  ]),
);

describe.each(DOCUMENTS)('%s', (path, data, expectedReaders) => {
  beforeEach(() => seedDocument(path, data));

  it(`is readable by ${expectedReaders.join(', ') || 'no client'}`, async () => {
    expect(await listAllowedCallers(path, getDoc)).toEqual(expectedReaders);
  });

  it('cannot be updated by any client', async () => {
    expect(await listAllowedCallers(path, (reference) => updateDoc(reference, { name: 'Changed' }))).toEqual([]);
  });

  it('cannot be deleted by any client', async () => {
    expect(await listAllowedCallers(path, deleteDoc)).toEqual([]);
  });

  it('cannot be created under another id by any client', async () => {
    expect(await listAllowedCallers(`${path}-copy`, (reference) => setDoc(reference, data))).toEqual([]);
  });
});

it('denies a suspended moderator the contributions of others', async () => {
  await seedUser({ id: 'moderator', role: 'moderator', isSuspended: true });
  await seedDocument('claims/1', { userId: 'author' });

  expect(await listAllowedCallers('claims/1', getDoc)).toEqual(['author']);
});
