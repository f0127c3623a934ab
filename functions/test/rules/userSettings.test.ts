import { createUserFixture } from '@drehpunkt/domain/test/fixtures';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteField, doc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { seedUser } from '../support/documents';
import { getFirestoreAs } from '../support/rulesEnvironment';

beforeEach(() => seedUser({ id: 'alice' }));

it.each([
  { language: 'ar' },
  { theme: 'dark' },
  { notifyFriends: false },
  { notifyOffers: false },
  { notifyPrices: false },
])('allows a user to set their own %j', async (fields) => {
  await assertSucceeds(updateDoc(doc(getFirestoreAs('alice'), 'users/alice'), fields));
});

it.each([
  { role: 'moderator' },
  { isSuspended: true },
  { friendIds: ['bob'] },
  { handle: 'other' },
  { displayName: 'Other' },
])('denies a user who sets the server-written field %j', async (fields) => {
  await assertFails(updateDoc(doc(getFirestoreAs('alice'), 'users/alice'), fields));
});

it.each([{ language: 'it' }, { theme: 1 }, { notifyPrices: 'yes' }, { notifyOffers: deleteField() }])(
  'denies the invalid setting %j',
  async (fields) => {
    await assertFails(updateDoc(doc(getFirestoreAs('alice'), 'users/alice'), fields));
  },
);

it('denies a moderator who changes the settings of another user', async () => {
  await seedUser({ id: 'moderator', role: 'moderator' });

  await assertFails(updateDoc(doc(getFirestoreAs('moderator'), 'users/alice'), { theme: 'dark' }));
});

it('denies a caller who creates their own user document', async () => {
  await assertFails(setDoc(doc(getFirestoreAs('bob'), 'users/bob'), createUserFixture({ id: 'bob' })));
});

it.each(['users', 'profiles', 'visits', 'shops'])('denies a user who lists %s without a condition', async (path) => {
  await assertFails(getDocs(collection(getFirestoreAs('alice'), path)));
});
