import { HOUR_MS, MINUTE_MS } from '@drehpunkt/domain';
import { readCollection } from '../support/documents';
import { createTestBackend, expectErrorCode } from '../support/testBackend';

const EMAIL = 'deniz@example.org';
let backend;

beforeEach(() => {
  backend = createTestBackend();
});

async function requestCode(email = EMAIL, headers = {}) {
  await backend.callFunction('requestSignInCode', null, { email, language: 'de' }, headers);
  return backend.sentMails.at(-1).text.slice(0, 6);
}

function verifyCode(code, email = EMAIL) {
  return backend.callFunction('verifySignInCode', null, { email, code });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function failAttempts(code, attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await expectErrorCode(verifyCode(getWrongCode(code)), 'code-incorrect');
  }
}

describe('requestSignInCode', () => {
  it('mails six digits in the requested language', async () => {
    await requestCode();

    expect(backend.sentMails).toMatchObject([
      { to: EMAIL, subject: expect.stringMatching(/^Dein Drehpunkt-Code: \d{6}$/) },
    ]);
  });

  it('stores neither the code nor the address', async () => {
    const code = await requestCode();

    expect(JSON.stringify(await readCollection('signInCodes'))).not.toMatch(new RegExp(`"${code}"|${EMAIL}`));
  });

  it('refuses a second code within a minute', async () => {
    await requestCode();
    backend.advanceClock(MINUTE_MS - 1);

    await expectErrorCode(requestCode(), 'code-interval-limit');
  });

  it('refuses the sixth code of an hour', async () => {
    for (let index = 0; index < 5; index++) {
      await requestCode();
      backend.advanceClock(MINUTE_MS);
    }

    await expectErrorCode(requestCode(), 'code-hourly-limit');
  });

  it('counts codes by the last X-Forwarded-For entry', async () => {
    for (let index = 0; index < 60; index++) {
      await requestCode(`user${index}@example.org`, { 'x-forwarded-for': `198.51.100.${index}, 192.0.2.1` });
    }

    await expectErrorCode(requestCode(EMAIL, { 'x-forwarded-for': '192.0.2.1' }), 'code-network-limit');
  });

  it('counts the addresses of an IPv6 /64 network together', async () => {
    for (let index = 0; index < 60; index++) {
      await requestCode(`user${index}@example.org`, { 'x-forwarded-for': `2001:db8::${index}` });
    }

    await expectErrorCode(requestCode(EMAIL, { 'x-forwarded-for': '2001:db8::ffff' }), 'code-network-limit');
  });

  it('allows an immediate retry after a delivery failure', async () => {
    jest.spyOn(backend.context.mailSender, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));
    await expectErrorCode(requestCode(), 'mail-delivery-failed');

    expect(await requestCode()).toMatch(/^\d{6}$/);
  });
});

describe('verifySignInCode', () => {
  it('returns a custom token and no user for a new address', async () => {
    expect(await verifyCode(await requestCode())).toEqual({ customToken: expect.any(String), user: null });
  });

  it('maps two spellings of an address to one account', async () => {
    await verifyCode(await requestCode());
    backend.advanceClock(MINUTE_MS);

    await verifyCode(await requestCode(' Deniz@Example.org '), ' Deniz@Example.org ');

    expect(await readCollection('emailAccounts')).toHaveLength(1);
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await requestCode();
    backend.advanceClock(10 * MINUTE_MS);

    await expectErrorCode(verifyCode(code), 'code-expired');
  });

  it('refuses a reused code', async () => {
    const code = await requestCode();
    await verifyCode(code);

    await expectErrorCode(verifyCode(code), 'code-already-used');
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const code = await requestCode();
    await failAttempts(code, 4);

    expect(await verifyCode(code)).toHaveProperty('customToken');
  });

  it('refuses the correct code after five wrong ones', async () => {
    const code = await requestCode();
    await failAttempts(code, 5);

    await expectErrorCode(verifyCode(code), 'code-attempt-limit');
  });

  it('refuses a new code after 20 failures in one day', async () => {
    for (let index = 0; index < 4; index++) {
      await failAttempts(await requestCode(), 5);
      backend.advanceClock(HOUR_MS);
    }

    await expectErrorCode(verifyCode(await requestCode()), 'sign-in-daily-limit');
  });
});
