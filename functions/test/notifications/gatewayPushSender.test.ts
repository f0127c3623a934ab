import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGatewayPushSender } from '../../src/integrations/gatewayPushSender';
import { readCollection } from '../support/documents';
import { db } from '../support/testProject';

const PAYLOAD = { title: 'Kanal Grill', body: 'New offer: Döner', url: 'drehpunkt://shops/shop-1' };

let requests;
let sendResponse;

const server = createServer(async (request, response) => {
  requests.push({ method: request.method, path: request.url, headers: request.headers, body: await json(request) });
  sendResponse(response);
});

function createSender(timeoutMs?: number) {
  const url = `http://127.0.0.1:${server.address().port}/api/push`;
  return createGatewayPushSender(db, { url, accessToken: 'secret', iosBundleId: 'example.drehpunkt' }, timeoutMs);
}

/** Responds as Gorush does in sync mode: status 200, with one log entry per failed token. */
function setTokenErrors(errorsByToken: Record<string, string>) {
  const logs = Object.entries(errorsByToken).map(([token, error]) => ({ type: 'failed-push', token, error }));
  sendResponse = (response) => response.end(JSON.stringify({ success: 'ok', counts: 2, logs }));
}

async function readStoredTokens() {
  return (await readCollection('deviceTokens')).map(({ token }) => token).sort();
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => server.close().closeAllConnections());

beforeEach(async () => {
  requests = [];
  setTokenErrors({});
  await createSender().register({ userId: 'alice', token: 'apns', platform: 'ios' });
  await createSender().register({ userId: 'alice', token: 'fcm', platform: 'android' });
});

describe('request', () => {
  it('is one authenticated POST for all devices of the user', async () => {
    await createSender().send('alice', 'offers', PAYLOAD);

    expect(requests).toMatchObject([
      { method: 'POST', path: '/api/push', headers: { authorization: 'Bearer secret' } },
    ]);
  });

  it('gives iOS the bundle id as topic and the link in an object', async () => {
    await createSender().send('alice', 'offers', PAYLOAD);

    expect(requests[0].body.notifications).toContainEqual({
      tokens: ['apns'],
      platform: 1,
      title: 'Kanal Grill',
      message: 'New offer: Döner',
      topic: 'example.drehpunkt',
      sound: 'default',
      collapse_id: expect.stringMatching(/^.{1,64}$/),
      data: { body: { url: 'drehpunkt://shops/shop-1' } },
    });
  });

  it('gives Android the channel of the type and the link in a JSON string', async () => {
    await createSender().send('alice', 'offers', PAYLOAD);

    expect(requests[0].body.notifications).toContainEqual({
      tokens: ['fcm'],
      platform: 2,
      title: 'Kanal Grill',
      message: 'New offer: Döner',
      android: { notification: { channel_id: 'offers', tag: expect.any(String) } },
      data: { body: '{"url":"drehpunkt://shops/shop-1"}' },
    });
  });

  it('is not sent for a user without a device', async () => {
    await createSender().send('bob', 'offers', PAYLOAD);

    expect(requests).toEqual([]);
  });
});

describe('response', () => {
  it('rejects after the timeout', async () => {
    sendResponse = () => {};

    await expect(createSender(200).send('alice', 'offers', PAYLOAD)).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it.each([401, 500])('rejects on status %i', async (status) => {
    sendResponse = (response) => response.writeHead(status).end();

    await expect(createSender().send('alice', 'offers', PAYLOAD)).rejects.toThrow(`status ${status}`);
  });

  it.each([
    ['apns', 'Unregistered', ['fcm']],
    ['apns', 'BadDeviceToken', ['fcm']],
    ['fcm', 'Requested entity was not found.', ['apns']],
    ['fcm', 'NotRegistered', ['apns']],
    ['fcm', 'The registration token is not a valid FCM registration token', ['apns']],
  ])('removes the %s token on "%s"', async (token, error, expectedTokens) => {
    setTokenErrors({ [token]: error });

    await createSender().send('alice', 'offers', PAYLOAD);

    expect(await readStoredTokens()).toEqual(expectedTokens);
  });

  it('keeps a token that failed for another reason', async () => {
    setTokenErrors({ apns: 'ExpiredProviderToken' });

    await createSender().send('alice', 'offers', PAYLOAD);

    expect(await readStoredTokens()).toEqual(['apns', 'fcm']);
  });

  it('rejects when no device was reached and one can be retried', async () => {
    setTokenErrors({ apns: 'ServiceUnavailable', fcm: 'NotRegistered' });

    await expect(createSender().send('alice', 'offers', PAYLOAD)).rejects.toThrow('ServiceUnavailable');
  });

  it('resolves when every token is invalid', async () => {
    setTokenErrors({ apns: 'Unregistered', fcm: 'NotRegistered' });

    await expect(createSender().send('alice', 'offers', PAYLOAD)).resolves.toBeUndefined();
  });
});
