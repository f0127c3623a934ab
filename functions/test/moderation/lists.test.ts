import { DAY_MS } from '@drehpunkt/domain';
import { seedPhoto } from '../media/photoFixtures';
import { createOwnerBackend } from '../owner/ownerFixtures';
import { readCollection, seedDocument } from '../support/documents';
import { ALICE, createModerationBackend, PHOTO, REVIEW, SHOP } from './moderationFixtures';

const REVOCATION = { shopId: 'shop-1', ownerId: 'owner', reason: 'Sold' };

let backend;

beforeEach(async () => {
  backend = await createModerationBackend(createOwnerBackend);
  await seedPhoto();
  await backend.logVisit({ comment: 'Buy followers', priceCents: 700, photoIds: ['photo-1'] });
});

describe('the log', () => {
  it('lists every kind of decision, newest first, with current names', async () => {
    await backend.rejectItem(await backend.submitMenuItem());
    await backend.callAsModerator('voidPriceReport', { shopId: 'shop-1', reportId: 'visit-1', reason: 'Typo' });
    await backend.callAsModerator('revokeOwnership', REVOCATION);
    await backend.moderateContent('hide', REVIEW);
    await backend.moderateContent('suspend', ALICE);

    expect((await backend.callAsModerator('listModerationLog')).items).toMatchObject([
      { action: 'suspend', moderatorHandle: 'moderator', content: { author: { isSuspended: true } } },
      { action: 'hide', userHandle: 'alice', content: { text: 'Buy followers', isHidden: true } },
      { action: 'revokeOwnership', userHandle: 'owner', reason: 'Sold' },
      { action: 'voidPrice', shopName: 'Kanal Grill' },
      { action: 'reject', subject: { kind: 'menuItem' } },
    ]);
  });

  it('stores no content, and the affected user only in userId', async () => {
    await backend.approveItem(await backend.submitReport(REVIEW), 'Spam');
    await backend.moderateContent('suspend', ALICE);

    const entries = await readCollection('moderationLog');

    expect(entries.map(({ userId }) => userId)).toEqual(['alice', 'alice', 'alice']);
    expect(JSON.stringify(entries.map((entry) => ({ ...entry, userId: null })))).not.toMatch(/alice|Buy followers/);
  });

  it('pages through entries of the same time whose accounts are deleted', async () => {
    const entry = { action: 'suspend', subject: { kind: 'user' }, userId: null, moderatorId: null, createdAtMs: 0 };
    const ids = Array.from({ length: 21 }, (_, index) => `entry-${index + 10}`);
    await Promise.all(ids.map((id) => seedDocument(`moderationLog/${id}`, { ...entry, id })));

    const firstPage = await backend.callAsModerator('listModerationLog');
    const secondPage = await backend.callAsModerator('listModerationLog', { cursor: firstPage.nextCursor });

    expect(firstPage.items).toHaveLength(20);
    expect(secondPage).toMatchObject({ items: [{ id: 'entry-10', userHandle: null }], nextCursor: null });
  });
});

it('lists a price report with its dish, author and date, and no time of day', async () => {
  expect((await backend.callAsModerator('listPriceReports', { shopId: 'shop-1' })).items).toEqual([
    {
      id: 'visit-1',
      priceCents: 700,
      source: 'community',
      dish: { name: null, category: 'doner', meat: 'veal' },
      reportDate: '2027-01-09',
      authorHandle: 'alice',
    },
  ]);
});

describe('a notice', () => {
  it.each([
    ['photoHidden', 'alice', 'Spam', () => backend.moderateContent('hide', PHOTO)],
    ['shopHidden', 'owner', 'Spam', () => backend.moderateContent('hide', SHOP)],
    ['suspended', 'alice', 'Spam', () => backend.moderateContent('suspend', REVIEW)],
    ['ownershipRevoked', 'owner', 'Sold', () => backend.callAsModerator('revokeOwnership', REVOCATION)],
  ])('of kind %s gives only %s the reason, without the moderator', async (kind, userId, reason, applyAction) => {
    await applyAction();

    expect(await backend.listNotices(userId)).toEqual([
      { id: expect.any(String), kind, shopName: 'Kanal Grill', reason },
    ]);
    expect(await backend.listNotices('bob')).toEqual([]);
  });

  it('ends when its measure is reversed', async () => {
    await backend.moderateContent('hide', PHOTO);

    await backend.moderateContent('restore', PHOTO);

    expect(await backend.listNotices()).toEqual([]);
  });

  it('outlasts 30 days only for a suspension', async () => {
    await backend.moderateContent('hide', PHOTO);
    await backend.moderateContent('suspend', ALICE);

    backend.advanceClock(30 * DAY_MS);

    expect(await backend.listNotices()).toMatchObject([{ kind: 'suspended' }]);
  });
});
