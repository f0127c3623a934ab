import { NOW } from '@drehpunkt/domain/test/fixtures';
import { seedPhoto } from '../media/photoFixtures';
import { readAllDocuments, readCollection, readDocument, seedDocument, seedShop, seedUser } from '../support/documents';
import { createTestBackend, expectErrorCode } from '../support/testBackend';

function claimShop(userId: string | null = 'alice', fields = {}) {
  const request = { shopId: 'shop-1', role: 'manager', proofPhotoId: `proof-${userId}`, phoneNote: ' After 3 pm ' };
  return createTestBackend().callFunction('claimShop', userId, { ...request, ...fields });
}

function seedClaimant(userId: string) {
  return Promise.all([seedUser({ id: userId }), seedPhoto({ id: `proof-${userId}`, userId, purpose: 'claimProof' })]);
}

beforeEach(() => Promise.all([seedShop({ street: 'Uferweg 12' }), seedClaimant('alice'), seedClaimant('bob')]));

it('stores a pending claim, whatever status the request names', async () => {
  await claimShop('alice', { status: 'approved' });

  expect(await readCollection('claims')).toEqual([
    {
      id: expect.any(String),
      shopId: 'shop-1',
      shopName: 'Kanal Grill',
      street: 'Uferweg 12',
      city: 'Berlin',
      userId: 'alice',
      handle: 'alice',
      role: 'manager',
      phoneNote: 'After 3 pm',
      proofPhotoId: 'proof-alice',
      status: 'pending',
      reason: null,
      createdAtMs: NOW.getTime(),
    },
  ]);
});

it('keeps the proof from expiring', async () => {
  await claimShop();

  expect(await readDocument('photos/proof-alice')).toMatchObject({ status: 'attached', expiresAtMs: null });
});

it('accepts only one of two concurrent claims', async () => {
  const results = await Promise.allSettled([claimShop('alice'), claimShop('bob')]);

  expect(results.flatMap((result) => result.reason?.details.code ?? [])).toEqual(['claim-already-pending']);
  expect(await readCollection('claims')).toHaveLength(1);
});

it('accepts a claim after a rejected one', async () => {
  await seedDocument('claims/earlier', { shopId: 'shop-1', userId: 'alice', status: 'rejected' });

  await claimShop();

  expect(await readCollection('claims')).toHaveLength(2);
});

it.each([
  ['an owned shop', () => seedShop({ ownerId: 'bob' }), 'shop-already-claimed'],
  ['a shop with a pending claim', () => claimShop('bob'), 'claim-already-pending'],
  ['a pending shop', () => seedShop({ status: 'pending' }), 'shop-not-found'],
  ['a visit photo as proof', () => seedPhoto({ id: 'proof-alice' }), 'photo-not-found'],
  ['a suspended user', () => seedUser({ isSuspended: true }), 'account-suspended'],
])('refuses %s and writes nothing', async (_title, arrangeState, code) => {
  await arrangeState();
  const documents = await readAllDocuments();

  await expectErrorCode(claimShop(), code);

  expect(await readAllDocuments()).toEqual(documents);
});

it.each([null, 'deleted'])('refuses the caller %s, who has no account', async (userId) => {
  await expectErrorCode(claimShop(userId), 'unauthenticated');

  expect(await readCollection('claims')).toEqual([]);
});

it("refuses another user's proof", () =>
  expectErrorCode(claimShop('alice', { proofPhotoId: 'proof-bob' }), 'photo-not-found'));

it('refuses the sixth claim of a day', async () => {
  for (const id of ['a', 'b', 'c', 'd', 'e']) {
    await Promise.all([seedShop({ id }), seedPhoto({ id, purpose: 'claimProof' })]);
    await claimShop('alice', { shopId: id, proofPhotoId: id });
  }

  await expectErrorCode(claimShop(), 'claim-daily-limit');
});
