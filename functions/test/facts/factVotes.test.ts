import { deleteUserFactVotes } from '../../src/services/facts/factVotes';
import { readCollection, readDocument, seedDocument, seedShop, seedUser } from '../support/documents';
import { createTestBackend, expectErrorCode } from '../support/testBackend';

function submitVote(userId, answers, overrides = {}) {
  return createTestBackend().callFunction('submitFactVote', userId, { shopId: 'shop-1', answers, ...overrides });
}

async function readHalal(shopId = 'shop-1') {
  const shop = await readDocument(`shops/${shopId}`);
  return { value: shop.halal, source: shop.factSources.halal };
}

beforeEach(() =>
  Promise.all([
    seedShop({ ownerId: 'olga' }),
    ...['alice', 'bob', 'carol', 'olga'].map((id) => seedUser({ id })),
    seedUser({ id: 'suspended', isSuspended: true }),
  ]),
);

describe('submitFactVote', () => {
  it('sets a fact when two users agree concurrently', async () => {
    await Promise.all([submitVote('alice', { halal: true }), submitVote('bob', { halal: true })]);

    expect(await readHalal()).toEqual({ value: true, source: 'community' });
  });

  it('counts repeated votes of one user once', async () => {
    await submitVote('alice', { halal: true });
    await submitVote('alice', { halal: true });

    expect(await readHalal()).toEqual({ value: null });
  });

  it.each([
    [['alice'], 0],
    [['alice', 'bob'], 1],
  ])('after votes by %j, marks %i shops for tile publication', async (userIds, expected) => {
    for (const userId of userIds) await submitVote(userId, { wifi: true });

    expect(await readCollection('shopChanges')).toHaveLength(expected);
  });

  it("merges an answer into the user's earlier answers", async () => {
    await submitVote('alice', { halal: true, sauces: ['garlic'] });
    await submitVote('alice', { halal: false });

    expect((await readDocument('shops/shop-1/factVotes/alice')).answers).toEqual({ halal: false, sauces: ['garlic'] });
  });

  it('ignores a userId in the request', async () => {
    await submitVote('alice', { halal: true }, { userId: 'bob' });

    expect(await readCollection('shops/shop-1/factVotes')).toMatchObject([{ userId: 'alice' }]);
  });

  it.each([
    [null, 'unauthenticated'],
    ['deleted-user', 'unauthenticated'],
    ['suspended', 'account-suspended'],
    ['olga', 'fact-own-shop'],
  ])('refuses the caller %s with %s', async (userId, expected) => {
    await expectErrorCode(submitVote(userId, { halal: true }), expected);
  });

  it.each([
    [{}, 'required'],
    [{ ownerId: 'alice' }, 'required'],
    [null, 'invalid-request'],
    [{ halal: 'maybe' }, 'invalid-request'],
    [{ halal: null }, 'invalid-request'],
    [{ sauces: [] }, 'invalid-request'],
    [{ sauces: ['ketchup'] }, 'invalid-request'],
  ])('refuses the answers %j with %s', async (answers, expected) => {
    await expectErrorCode(submitVote('alice', answers), expected);
  });

  it('refuses a pending shop', async () => {
    await seedShop({ status: 'pending' });

    await expectErrorCode(submitVote('alice', { halal: true }), 'shop-not-found');
  });

  it('refuses the 101st vote of a day', async () => {
    await seedDocument('rateLimits/fact-vote-daily-limit_alice', { periodKey: '2027-01-09', count: 99 });
    await submitVote('alice', { halal: true });

    await expectErrorCode(submitVote('alice', { wifi: true }), 'fact-vote-daily-limit');
  });
});

describe('getOwnShopReports', () => {
  it("returns the caller's answers only", async () => {
    await submitVote('alice', { halal: true });
    await submitVote('bob', { wifi: false });

    const actual = await createTestBackend().callFunction('getOwnShopReports', 'bob', { shopId: 'shop-1' });

    expect(actual.factAnswers).toEqual({ wifi: false });
  });
});

describe('deleteUserFactVotes', () => {
  it("removes the user's votes from every shop", async () => {
    await seedShop({ id: 'shop-2' });
    await submitVote('alice', { halal: true });
    await submitVote('alice', { halal: true }, { shopId: 'shop-2' });
    await submitVote('bob', { halal: true });

    await deleteUserFactVotes(createTestBackend().context, 'alice');

    expect(await readCollection('shops/shop-1/factVotes')).toMatchObject([{ userId: 'bob' }]);
    expect(await readCollection('shops/shop-2/factVotes')).toEqual([]);
  });

  it.each([
    [['alice', 'bob'], { value: null }],
    [['alice', 'bob', 'carol'], { value: true, source: 'community' }],
  ])('recomputes a fact that %j had set', async (userIds, expected) => {
    for (const userId of userIds) await submitVote(userId, { halal: true });

    await deleteUserFactVotes(createTestBackend().context, 'alice');

    expect(await readHalal()).toEqual(expected);
  });
});
