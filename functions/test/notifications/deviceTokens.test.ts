import { createLoggingPushSender } from '../../../dev/functions/loggingPushSender';
import { readCollection, seedUser } from '../support/documents';
import { createTestBackend, expectErrorCode } from '../support/testBackend';
import { db } from '../support/testProject';

const PUSH_TOKEN = { token: 'fcm:token/1', platform: 'android' };
const { callFunction } = createTestBackend({ pushSender: createLoggingPushSender(db) });

beforeEach(() => Promise.all([seedUser({ id: 'alice' }), seedUser({ id: 'bob' })]));

it('stores a token for the caller, whatever user id the request names', async () => {
  await callFunction('registerDeviceToken', 'alice', { ...PUSH_TOKEN, userId: 'bob' });

  expect(await readCollection('deviceTokens')).toEqual([{ ...PUSH_TOKEN, userId: 'alice' }]);
});

it('moves a token to the account that registered it last', async () => {
  await callFunction('registerDeviceToken', 'alice', PUSH_TOKEN);

  await callFunction('registerDeviceToken', 'bob', PUSH_TOKEN);

  expect(await readCollection('deviceTokens')).toEqual([{ ...PUSH_TOKEN, userId: 'bob' }]);
});

it('evicts the oldest token when a user registers an eleventh', async () => {
  for (const token of 'abcdefghijk') await callFunction('registerDeviceToken', 'alice', { token, platform: 'ios' });

  const storedTokens = (await readCollection('deviceTokens')).map(({ token }) => token);
  expect(storedTokens.sort()).toEqual([...'bcdefghijk']);
});

it('lets a signed-out device remove its own token', async () => {
  await callFunction('registerDeviceToken', 'alice', PUSH_TOKEN);
  await callFunction('registerDeviceToken', 'alice', { token: 'other-device', platform: 'ios' });

  await callFunction('unregisterDeviceToken', null, { token: PUSH_TOKEN.token });

  expect(await readCollection('deviceTokens')).toMatchObject([{ token: 'other-device' }]);
});

it.each([
  ['a guest', null],
  ['a deleted user', 'deleted'],
])('refuses to register a token for %s', async (_description, callerId) => {
  await expectErrorCode(callFunction('registerDeviceToken', callerId, PUSH_TOKEN), 'unauthenticated');
});

it.each([
  ['an oversized token', { token: 'a'.repeat(1025) }],
  ['a token with a space', { token: 'a b' }],
  ['an unknown platform', { platform: 'web' }],
])('refuses %s', async (_description, fields) => {
  await expectErrorCode(callFunction('registerDeviceToken', 'alice', { ...PUSH_TOKEN, ...fields }), 'invalid-request');
});
