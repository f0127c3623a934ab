import { EventEmitter, once } from 'node:events';
import { FEED_PAGE_SIZE, watchFeed } from '@drehpunkt/app/src/api/feed/watchFeed';
import { createFirebaseBackend } from '@drehpunkt/app/src/api/firebaseBackend';
import type { Visit, VisitList } from '@drehpunkt/domain';
import { createVisitFixture } from '@drehpunkt/domain/test/fixtures';
import { getFirestoreAs } from '../support/rulesEnvironment';
import { db } from '../support/testProject';

/** The app's Firestore access as `userId`, subject to the security rules. */
export function createClientBackend(userId: string | null) {
  return createFirebaseBackend({ firestore: getFirestoreAs(userId) });
}

export async function seedVisits(overrides: Partial<Visit>[]) {
  const batch = db.batch();
  for (const visit of overrides.map(createVisitFixture)) batch.set(db.doc(`visits/${visit.id}`), visit);
  await batch.commit();
}

/** Runs the app's feed subscription. `waitForFeed` rejects if a listener fails. */
export function openFeed(backend, friendIds: string[], oldestVisit?: Visit) {
  const events = new EventEmitter().on('error', () => {});
  let feed: VisitList | undefined;
  const options = { friendIds, visitCount: FEED_PAGE_SIZE, oldestVisit };
  const subscription = watchFeed(backend, options, {
    onData: (nextFeed) => {
      feed = nextFeed;
      events.emit('data');
    },
    onError: (error) => events.emit('error', error),
  });

  async function waitForFeed(isExpected: (feed: VisitList) => boolean = () => true) {
    while (!feed || !isExpected(feed)) await once(events, 'data');
    return feed;
  }

  async function loadNextPage() {
    const visitCount = (await waitForFeed()).visits.length + FEED_PAGE_SIZE;
    subscription.setVisitCount(visitCount);
    return waitForFeed(({ visits, hasMore }) => visits.length === visitCount || !hasMore);
  }

  return { waitForFeed, loadNextPage, close: subscription.close };
}
