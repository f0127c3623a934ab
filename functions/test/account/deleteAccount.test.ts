import { assertFails } from '@firebase/rules-unit-testing';
import { doc, setDoc } from 'firebase/firestore';
import { createImage, createMediaBackend } from '../media/mediaBackend';
import { readAllDocuments, readDocument, seedShop } from '../support/documents';
import { getFirestoreAs } from '../support/rulesEnvironment';
import { db } from '../support/testProject';
import { createAccountBackend, IDENTITY } from './accountBackend';

/** These admit guests, so a token gives them nothing to write. */
const GUEST_CALLABLES = ['requestSignInCode', 'verifySignInCode', 'listReviews', 'unregisterDeviceToken'];

let backend;
let userId;

beforeEach(async () => {
  backend = createAccountBackend();
  userId = await backend.signUp();
});

it('lets the address and the handle start a new account at once', async () => {
  await backend.callFunction('deleteAccount', userId);

  expect(await backend.signUp()).not.toBe(userId);
});

it('leaves a new account of the same address and handle intact', async () => {
  await backend.callFunction('deleteAccount', userId);
  const newUserId = await backend.signUp();

  await backend.runSchedule('processAccountDeletions');

  expect(Object.values(await readAllDocuments())).toEqual(
    expect.arrayContaining([
      { email: IDENTITY.email, userId: newUserId },
      { handle: IDENTITY.handle, userId: newUserId },
    ]),
  );
});

it('deletes a suspended user', async () => {
  await db.doc(`users/${userId}`).update({ isSuspended: true });

  await backend.callFunction('deleteAccount', userId);

  expect(await readDocument(`users/${userId}`)).toBeUndefined();
});

describe('the unexpired token of a deleted user', () => {
  beforeEach(() => backend.callFunction('deleteAccount', userId));

  it('changes nothing by repeating the deletion', async () => {
    const expected = await readAllDocuments();
    backend.advanceClock(1000);

    await backend.callFunction('deleteAccount', userId);

    expect(await readAllDocuments()).toEqual(expected);
  });

  it('is refused by every other callable that guests cannot call', async () => {
    const admittingNames = [];
    for (const name of backend.listCallableNames()) {
      // A valid request for `createAccount`, which identifies the caller only after validation.
      const request = { ...IDENTITY, email: null, language: 'en', theme: 'dark' };
      const errorCode = await backend.callFunction(name, userId, request).catch((error) => error.details.code);
      if (errorCode !== 'unauthenticated') admittingNames.push(name);
    }

    expect(admittingNames.sort()).toEqual(['deleteAccount', ...GUEST_CALLABLES].sort());
  });

  it('cannot upload a photo', async () => {
    const bytes = await createImage().jpeg().toBuffer();

    expect(await createMediaBackend().uploadPhoto(bytes, { token: `token-${userId}` })).toMatchObject({ status: 401 });
  });

  it('cannot recreate its settings', async () => {
    await assertFails(setDoc(doc(getFirestoreAs(userId), `users/${userId}`), { theme: 'light' }));
  });

  it('cannot add a watch item', async () => {
    const { id: shopId } = await seedShop();
    const reference = doc(getFirestoreAs(userId), `users/${userId}/watchItems/${shopId}`);

    await assertFails(setDoc(reference, { userId, shopId, createdAtMs: Date.now() }));
  });
});
