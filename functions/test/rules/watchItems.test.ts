import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, collectionGroup, deleteDoc, doc, getDocs, setDoc } from 'firebase/firestore';
import { seedDocument, seedShop, seedUser } from '../support/documents';
import { getFirestoreAs } from '../support/rulesEnvironment';
import { db } from '../support/testProject';

const COLLECTION_PATH = 'users/alice/watchItems';
const WATCHED_ITEM = { userId: 'alice', shopId: 'watched', createdAtMs: 1 };
const NEW_ITEM = { userId: 'alice', shopId: 'new', createdAtMs: 2 };

const WRITE_OPERATIONS = {
  create: (firestore) => setDoc(doc(firestore, COLLECTION_PATH, 'new'), NEW_ITEM),
  overwrite: (firestore) => setDoc(doc(firestore, COLLECTION_PATH, 'watched'), WATCHED_ITEM),
  delete: (firestore) => deleteDoc(doc(firestore, COLLECTION_PATH, 'watched')),
};
const OPERATIONS = { ...WRITE_OPERATIONS, list: (firestore) => getDocs(collection(firestore, COLLECTION_PATH)) };

beforeEach(() =>
  Promise.all([
    seedUser({ id: 'alice', friendIds: ['friend'] }),
    seedUser({ id: 'friend', friendIds: ['alice'] }),
    seedUser({ id: 'stranger' }),
    seedUser({ id: 'shopOwner' }),
    seedUser({ id: 'moderator', role: 'moderator' }),
    seedShop({ id: 'watched', ownerId: 'shopOwner' }),
    seedShop({ id: 'new', ownerId: 'shopOwner' }),
    seedDocument(`${COLLECTION_PATH}/watched`, WATCHED_ITEM),
  ]),
);

describe.each(Object.entries(OPERATIONS))('%s', (_name, runOperation) => {
  it('is allowed for the owner of the watchlist', async () => {
    await assertSucceeds(runOperation(getFirestoreAs('alice')));
  });

  it('is denied for a guest', async () => {
    await assertFails(runOperation(getFirestoreAs(null)));
  });

  it.each(['friend', 'stranger', 'shopOwner', 'moderator'])('is denied for a %s', async (callerId) => {
    await assertFails(runOperation(getFirestoreAs(callerId)));
  });
});

it.each(Object.entries(WRITE_OPERATIONS))(
  'denies %s for a deleted user with a valid ID token',
  async (_name, runOperation) => {
    await db.doc('users/alice').delete();

    await assertFails(runOperation(getFirestoreAs('alice')));
  },
);

it.each([
  ['the id of another user', { ...NEW_ITEM, userId: 'friend' }],
  ['a shopId that differs from the path', { ...NEW_ITEM, shopId: 'watched' }],
  ['a time that is no integer', { ...NEW_ITEM, createdAtMs: 'now' }],
  ['no time', { userId: 'alice', shopId: 'new' }],
  ['a further field', { ...NEW_ITEM, note: 'text' }],
])('denies an item with %s', async (_description, item) => {
  await assertFails(setDoc(doc(getFirestoreAs('alice'), COLLECTION_PATH, 'new'), item));
});

it('denies an item for a shop that does not exist', async () => {
  await assertFails(
    setDoc(doc(getFirestoreAs('alice'), COLLECTION_PATH, 'missing'), { ...NEW_ITEM, shopId: 'missing' }),
  );
});

it('denies a shop owner who lists the watch items of all users', async () => {
  await assertFails(getDocs(collectionGroup(getFirestoreAs('shopOwner'), 'watchItems')));
});
