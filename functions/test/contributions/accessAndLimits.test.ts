import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@drehpunkt/domain';
import { readAllDocuments, seedUser } from '../support/documents';
import { expectErrorCode } from '../support/testBackend';
import { createContributionBackend } from './contributionBackend';

describe.each([
  { functionName: 'submitShop', dailyLimit: 10, limitCode: 'shop-daily-limit' },
  { functionName: 'submitMenuItem', dailyLimit: 30, limitCode: 'menu-item-daily-limit' },
  { functionName: 'reportIssue', dailyLimit: 30, limitCode: 'issue-report-daily-limit' },
] as const)('$functionName', ({ functionName, dailyLimit, limitCode }) => {
  let backend;

  beforeEach(async () => {
    backend = await createContributionBackend(functionName);
  });

  function sendUniqueRequest() {
    return backend.sendRequest({ id: randomUUID(), name: randomUUID() });
  }

  async function exhaustDailyLimit() {
    for (let count = 0; count < dailyLimit; count++) await sendUniqueRequest();
  }

  it.each([
    ['a guest', null, 'unauthenticated'],
    ['a deleted user', 'deleted', 'unauthenticated'],
    ['a suspended user', 'suspended', 'account-suspended'],
  ])('refuses %s', async (_caller, userId, errorCode) => {
    await seedUser({ id: 'suspended', isSuspended: true });

    await expectErrorCode(backend.sendRequest({}, userId), errorCode);

    expect(await backend.readContributions()).toEqual([]);
  });

  it('writes nothing for a repeated request', async () => {
    await backend.sendRequest();
    const expectedDocuments = await readAllDocuments();
    backend.advanceClock(1000);

    await backend.sendRequest();

    expect(await readAllDocuments()).toEqual(expectedDocuments);
  });

  it("refuses the id of another user's contribution", async () => {
    await backend.sendRequest();

    await expectErrorCode(backend.sendRequest({}, 'bob'), 'permission-denied');
  });

  it('refuses an id that is not a UUID', async () => {
    await expectErrorCode(backend.sendRequest({ id: 'doner-veal' }), 'invalid-request');
  });

  it('refuses a request past the daily limit', async () => {
    await exhaustDailyLimit();

    await expectErrorCode(sendUniqueRequest(), limitCode);

    expect(await backend.readContributions()).toHaveLength(dailyLimit);
  });

  it('resets the limit on the next day', async () => {
    await exhaustDailyLimit();
    backend.advanceClock(DAY_MS);

    await sendUniqueRequest();

    expect(await backend.readContributions()).toHaveLength(dailyLimit + 1);
  });
});
