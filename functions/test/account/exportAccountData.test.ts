import { DAY_MS } from '@drehpunkt/domain';
import { NOW } from '@drehpunkt/domain/test/fixtures';
import { seedUser } from '../support/documents';
import { expectErrorCode } from '../support/testBackend';
import { createAccountBackend, IDENTITY } from './accountBackend';
import { OTHER_USER_IDS, seedCompleteAccount } from './completeAccount';

describe('the export of an account with every kind of data', () => {
  let backend;
  let file;
  let data;

  beforeAll(async () => {
    backend = createAccountBackend();
    file = await backend.callFunction('exportAccountData', await seedCompleteAccount(backend));
    data = JSON.parse(file.content);
  });

  it('is named after the handle and the date', () => {
    expect(file.fileName).toMatch(/^drehpunkt-deniz_44-\d{4}-\d\d-\d\d\.json$/);
  });

  it.each([
    ['account', { ...IDENTITY, theme: 'dark', notifyOffers: true }],
    ['profile', { visitCount: 2, spendCents: 750 }],
    ['statistics', { commentVisitCount: 1 }],
    ['ownedShopIds', ['owned-shop']],
  ])('contains %s', (section, expected) => {
    expect(data[section]).toMatchObject(expected);
  });

  it.each([
    ['visits', { id: 'own-visit', comment: 'Crispy bread', visitedAt: NOW.toISOString() }],
    ['visits', { id: 'hidden-visit', hidden: true }],
    ['ratings', { shopId: 'shop-1', starCounts: [0, 0, 0, 0, 1] }],
    ['achievements', { code: 'first-visit' }],
    ['friendships', { handle: 'friend', status: 'accepted' }],
    ['friendships', { handle: 'requester', direction: 'incoming' }],
    ['blockedUsers', { source: 'review', displayName: 'Other' }],
    ['watchlist', { shopId: 'shop-1', shopName: 'Kanal Grill' }],
    ['priceReports', { source: 'community', priceCents: 850 }],
    ['priceReports', { source: 'owner', priceCents: 800 }],
    ['factVotes', { shopName: 'Kanal Grill', answers: { halal: true } }],
    ['submissions', { shopName: 'Pending shop' }],
    ['submissions', { name: 'Approved dish' }],
    ['issueReports', { issue: 'spam', target: { kind: 'user' } }],
    ['claims', { phoneNote: 'Call at noon', status: 'pending' }],
    ['offers', { title: 'Free ayran' }],
    ['newsPosts', { body: 'New oven' }],
    ['replies', { text: 'Thanks' }],
    ['moderationDecisions', { action: 'hide', reason: 'Spam by deniz_44' }],
    ['actionsAsModerator', { action: 'hide' }],
    ['deviceTokens', { token: 'device-token' }],
    ['requestCounters', { id: expect.stringMatching(/^claim-daily-limit/), count: 2 }],
    ['visitReceipts', { id: 'deleted-visit' }],
  ])('lists in %s the entry %j', (section, expected) => {
    expect(data[section]).toContainEqual(expect.objectContaining(expected));
  });

  it('links every stored photo', () => {
    const storedPaths = [...backend.mediaFiles.keys()].filter((path) => path.endsWith('-full.jpg'));
    const linkedPaths = data.photos.map(({ url }) => url.replace('https://media.example/', ''));

    expect(linkedPaths).toHaveLength(5);
    expect(linkedPaths.sort()).toEqual(storedPaths.sort());
  });

  it('has no numeric times', () => {
    expect(file.content).not.toMatch(/Ms"|seconds"|: \d{13}/);
  });

  it('has the id of no other user', () => {
    expect(OTHER_USER_IDS.filter((id) => file.content.includes(id))).toEqual([]);
  });

  it('names neither the author of a blocked review nor a user who blocks the account', () => {
    expect(file.content).not.toMatch(/reviewer|blocker/);
  });
});

describe('access', () => {
  async function exhaustDailyLimit() {
    const backend = createAccountBackend();
    await seedUser({ id: 'alice' });
    for (let index = 0; index < 5; index++) await backend.callFunction('exportAccountData', 'alice');
    return backend;
  }

  it('exports for a suspended user', async () => {
    await seedUser({ id: 'alice', isSuspended: true });

    const { content } = await createAccountBackend().callFunction('exportAccountData', 'alice');

    expect(JSON.parse(content)).toMatchObject({ account: { isSuspended: true }, visits: [] });
  });

  it('refuses the sixth export of a day', async () => {
    const backend = await exhaustDailyLimit();

    await expectErrorCode(backend.callFunction('exportAccountData', 'alice'), 'export-daily-limit');
  });

  it('exports again on the next day', async () => {
    const backend = await exhaustDailyLimit();
    backend.advanceClock(DAY_MS);

    expect(await backend.callFunction('exportAccountData', 'alice')).toHaveProperty('content');
  });
});
