// Runs the app's own queries through the client SDK and the security rules.
import { randomUUID } from 'node:crypto';
import { fetchLatestShopVisits, fetchProfiles } from '@drehpunkt/app/src/api/friendQueries';
import { createRandom } from '../../../dev/seed/shops/random';
import { readDocument, seedDocument, seedUser } from '../support/documents';
import { db } from '../support/testProject';
import { createUserIds } from '../support/userIds';
import { createClientBackend, openFeed, seedVisits } from './feedClient';

/** Each reader has a new client, whose cache holds no documents of earlier tests. */
async function createReader(friendIds) {
  const { id } = await seedUser({ id: randomUUID(), friendIds });
  return { id, client: createClientBackend(id) };
}

/** Seeds one visit per entry of `authorIds` and returns the ids in feed order. Each three share a visit time. */
async function seedFeed(authorIds) {
  const visits = authorIds.map((userId, index) => ({
    id: `visit-${999 - index}`,
    userId,
    visitedAtMs: 1000 - Math.floor(index / 3),
  }));
  await seedVisits(visits);
  return visits.map((visit) => visit.id);
}

function listVisitIds({ visits }) {
  return visits.map((visit) => visit.id);
}

describe('the feed', () => {
  let feed;

  async function subscribeToFeed(friendIds, oldestVisit = undefined) {
    feed = openFeed((await createReader(friendIds)).client, friendIds, oldestVisit);
    return feed.waitForFeed();
  }

  afterEach(() => feed.close());

  it.each([
    ['30 friends in one query', 30, 30],
    ['300 friends', 300, 300],
    ['300 friends of whom one is active', 300, 1],
  ])('pages through the visits of %s in order', async (_title, friendCount, activeCount) => {
    const random = createRandom(1);
    const visitIds = await seedFeed(Array.from({ length: 70 }, () => random.pickItem(createUserIds(activeCount))));

    const pages = [await subscribeToFeed(createUserIds(friendCount))];
    while (pages.at(-1).hasMore) pages.push(await feed.loadNextPage());

    expect(pages.map(listVisitIds)).toEqual([20, 40, 60, 70].map((visitCount) => visitIds.slice(0, visitCount)));
  });

  it.each([
    [30, 31],
    [200, 120],
  ])('restarted with %i visits above its oldest visit, holds %i visits', async (newerCount, expectedCount) => {
    const visitIds = await seedFeed(Array(newerCount + 10).fill('bob'));
    const oldestVisit = await readDocument(`visits/${visitIds[newerCount]}`);

    const actual = await subscribeToFeed(['bob'], oldestVisit);

    expect(listVisitIds(actual)).toEqual(visitIds.slice(0, expectedCount));
  });

  describe('with two pages loaded', () => {
    let visitIds;

    beforeEach(async () => {
      visitIds = await seedFeed(Array(50).fill('bob'));
      await subscribeToFeed(['bob']);
      await feed.loadNextPage();
    });

    it('gains a new visit without losing any other', async () => {
      await seedVisits([{ id: 'new', userId: 'bob', visitedAtMs: 2000 }]);

      const actual = await feed.waitForFeed(({ visits }) => visits[0].id === 'new');

      expect(listVisitIds(actual)).toEqual(['new', ...visitIds.slice(0, 40)]);
    });

    it('loses a hidden visit without repeating one between the pages', async () => {
      await db.doc(`visits/${visitIds[0]}`).update({ hidden: true });

      const actual = await feed.waitForFeed(({ visits }) => visits[0].id !== visitIds[0]);

      expect(listVisitIds(actual)).toEqual(visitIds.slice(1, 41));
    });

    it('reflects an edit on the second page', async () => {
      await db.doc(`visits/${visitIds[30]}`).update({ comment: 'Edited' });

      const actual = await feed.waitForFeed(({ visits }) => visits.some((visit) => visit.comment !== ''));

      expect(actual.visits[30]).toMatchObject({ id: visitIds[30], comment: 'Edited' });
    });
  });
});

it('fetches the profiles of the user and 60 friends', async () => {
  const friendIds = createUserIds(60);
  const reader = await createReader(friendIds);
  await Promise.all(friendIds.map((id) => seedDocument(`profiles/${id}`, { id })));

  expect(await fetchProfiles(reader.client, [reader.id, ...friendIds])).toHaveLength(61);
});

it("finds each friend's latest visit to a shop behind a frequent visitor's", async () => {
  const friendIds = createUserIds(30);
  const { client } = await createReader(friendIds);
  const visitIds = await seedFeed([...Array(25).fill(friendIds[0]), friendIds[1]]);
  await seedVisits([
    { id: 'hidden', userId: friendIds[2], hidden: true },
    { id: 'other-shop', userId: friendIds[3], shopId: 'shop-2' },
  ]);

  expect(await fetchLatestShopVisits(client, 'shop-1', friendIds)).toMatchObject([
    { id: visitIds[0] },
    { id: visitIds[25] },
  ]);
});
