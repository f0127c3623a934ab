import { readCollection, readDocument, seedDocument } from '../support/documents';
import { createTestBackend, expectErrorCode } from '../support/testBackend';

const REQUEST = { handle: 'deniz_44', displayName: 'Deniz', language: 'tr', theme: 'dark' };

function callCreateAccount(userId, overrides = {}) {
  return createTestBackend().callFunction('createAccount', userId, { ...REQUEST, ...overrides });
}

beforeEach(async () => {
  await seedDocument('emailAccounts/1', { email: 'alice@example.org', userId: 'alice' });
  await seedDocument('emailAccounts/2', { email: 'bob@example.org', userId: 'bob' });
});

it('stores the handle, display name and settings', async () => {
  await callCreateAccount('alice', { handle: '@Deniz_44' });

  expect(await readDocument('users/alice')).toMatchObject(REQUEST);
});

it('ignores a role in the request', async () => {
  expect(await callCreateAccount('alice', { role: 'moderator' })).toMatchObject({ role: 'user' });
});

it('accepts a handle that Firestore reserves as a document id', async () => {
  expect(await callCreateAccount('alice', { handle: '__deniz__' })).toMatchObject({ handle: '__deniz__' });
});

it('returns the existing user on a retry', async () => {
  const expected = await callCreateAccount('alice');

  expect(await callCreateAccount('alice')).toEqual(expected);
});

it('refuses a taken handle', async () => {
  await callCreateAccount('alice');

  await expectErrorCode(callCreateAccount('bob'), 'handle-taken');
});

it('gives a concurrently requested handle to one user', async () => {
  await Promise.allSettled([callCreateAccount('alice'), callCreateAccount('bob')]);

  expect(await readCollection('users')).toHaveLength(1);
});

it.each([null, 'deleted-user'])('refuses the caller %j, who has no linked address', async (userId) => {
  await expectErrorCode(callCreateAccount(userId), 'unauthenticated');
});
