import { DAY_MS, HOUR_MS } from '@drehpunkt/domain';
import { NOW } from '@drehpunkt/domain/test/fixtures';
import { Timestamp } from 'firebase-admin/firestore';
import { createAccountBackend, IDENTITY } from '../account/accountBackend';
import { readCollection } from '../support/documents';

const { email } = IDENTITY;
let backend;

beforeEach(() => {
  backend = createAccountBackend();
});

it('expires a verified address without an account after a day', async () => {
  const userId = await backend.signIn(email);

  const expiresAt = Timestamp.fromMillis(NOW.getTime() + DAY_MS);
  expect(await readCollection('emailAccounts')).toEqual([{ email, userId, expiresAt }]);
});

it('renews the expiry and keeps the user id when the address is verified again', async () => {
  const userId = await backend.signIn(email);
  backend.advanceClock(HOUR_MS);

  await backend.signIn(email);

  const expiresAt = Timestamp.fromMillis(NOW.getTime() + HOUR_MS + DAY_MS);
  expect(await readCollection('emailAccounts')).toEqual([{ email, userId, expiresAt }]);
});

it('removes the expiry when the account is created', async () => {
  const userId = await backend.signUp();

  expect(await readCollection('emailAccounts')).toEqual([{ email, userId }]);
});

it('sets no expiry when an existing account signs in', async () => {
  const userId = await backend.signUp();
  backend.advanceClock(HOUR_MS);

  await backend.signIn(email);

  expect(await readCollection('emailAccounts')).toEqual([{ email, userId }]);
});
