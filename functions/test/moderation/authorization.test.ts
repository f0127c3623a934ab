import { createModerationHandlers } from '../../src/handlers/moderationHandlers';
import { createOwnerBackend } from '../owner/ownerFixtures';
import { readAllDocuments, seedUser } from '../support/documents';
import { callEveryFunction, createExpectedCodes } from '../support/refusals';
import { expectErrorCode } from '../support/testBackend';
import { db } from '../support/testProject';
import { createModerationBackend, REVIEW } from './moderationFixtures';

let backend;
let requests;

beforeEach(async () => {
  backend = await createModerationBackend(createOwnerBackend);
  await backend.logVisit({ priceCents: 700 });
  const reason = 'Spam';
  requests = {
    getModeratedContent: { target: REVIEW },
    listPriceReports: { shopId: 'shop-1' },
    listModerationLog: {},
    decideQueueItem: { ...(await backend.submitReport(REVIEW)), action: 'reject', reason },
    voidPriceReport: { shopId: 'shop-1', reportId: 'visit-1', reason },
    moderateContent: { target: REVIEW, action: 'hide', reason },
    revokeOwnership: { shopId: 'shop-1', ownerId: 'owner', reason },
  };
});

it('has a request for every function that requires the moderator role', () => {
  const names = Object.keys(createModerationHandlers(() => backend.context));

  expect(['listModerationNotices', ...Object.keys(requests)].sort()).toEqual(names.sort());
});

it('accepts every request from a moderator', async () => {
  expect(await callEveryFunction(backend, requests, 'moderator')).toEqual(createExpectedCodes(requests, null));
});

it.each([
  { caller: 'a guest', userId: null, code: 'unauthenticated' },
  { caller: 'a user', userId: 'alice', code: 'permission-denied' },
  { caller: "the shop's owner", userId: 'owner', code: 'permission-denied' },
  {
    caller: 'a suspended moderator',
    userId: 'moderator',
    code: 'account-suspended',
    arrangeCaller: () => seedUser({ id: 'moderator', role: 'moderator', isSuspended: true }),
  },
  {
    caller: 'a deleted moderator',
    userId: 'moderator',
    code: 'unauthenticated',
    arrangeCaller: () => db.doc('users/moderator').delete(),
  },
])('refuses every request from $caller and writes nothing', async ({ userId, code, arrangeCaller }) => {
  await arrangeCaller?.();
  const documents = await readAllDocuments();
  const events = [...backend.enqueuedEvents];

  expect(await callEveryFunction(backend, requests, userId)).toEqual(createExpectedCodes(requests, code));

  expect(await readAllDocuments()).toEqual(documents);
  expect(backend.enqueuedEvents).toEqual(events);
});

it('refuses to list notices for a guest', () => expectErrorCode(backend.listNotices(null), 'unauthenticated'));
