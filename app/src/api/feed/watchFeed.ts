import { compareFeedVisits, mergeVisitLists, type Visit, type VisitList } from '@drehpunkt/domain';
import type { Backend, Observer } from '../../services/backend';
import { splitUserIds } from '../friendQueries';
import { createVisitStream, type VisitStream } from './visitStream';

export const FEED_PAGE_SIZE = 20;
/** Bounds the reads after a long time in the background, or for a new friend with a long history. */
const MAX_EXTRA_VISIT_COUNT = 5 * FEED_PAGE_SIZE;

interface FeedOptions {
  friendIds: string[];
  /** How many of the newest visits the observer receives at least. */
  visitCount: number;
  /** The last visit of a previous subscription's result. */
  oldestVisit?: Visit;
}

export interface FeedSubscription {
  setVisitCount(visitCount: number): void;
  close(): void;
}

/** The result grows by each new visit and keeps `oldestVisit`, whose card may be on screen. */
function countRequiredVisits(visits: Visit[], visitCount: number, oldestVisit: Visit | undefined): number {
  if (!oldestVisit) return visitCount;
  const maxCount = visitCount + MAX_EXTRA_VISIT_COUNT;
  const oldestIndex = visits.findIndex((visit) => compareFeedVisits(visit, oldestVisit) >= 0);
  return oldestIndex === -1 ? maxCount : Math.min(maxCount, Math.max(visitCount, oldestIndex + 1));
}

/** Merges one stream per 30 friends, and loads more only from the stream that limits the result. */
export function watchFeed(
  backend: Backend,
  options: FeedOptions,
  { onData, onError }: Observer<VisitList>,
): FeedSubscription {
  const streams = splitUserIds(options.friendIds).map((friendIds) =>
    createVisitStream({ backend, friendIds, onChange: updateFeed, onError }),
  );
  let { visitCount, oldestVisit } = options;

  /** A stream starts with twice its share of a page and then doubles, by one page at most. */
  function extendStream(stream: VisitStream): void {
    const initialSize = Math.ceil((2 * FEED_PAGE_SIZE) / streams.length);
    stream.addSegment(Math.min(FEED_PAGE_SIZE, Math.max(initialSize, stream.getVisitList().visits.length)));
  }

  function updateFeed(): void {
    if (!streams.every((stream) => stream.isReady())) return;

    const { visits, limitingIndex } = mergeVisitLists(streams.map((stream) => stream.getVisitList()));
    const limitingStream = limitingIndex === null ? undefined : streams[limitingIndex];
    const requiredCount = countRequiredVisits(visits, visitCount, oldestVisit);
    if (limitingStream && visits.length < requiredCount) {
      extendStream(limitingStream);
      return;
    }

    const feedVisits = visits.slice(0, requiredCount);
    oldestVisit = feedVisits.at(-1);
    onData({ visits: feedVisits, hasMore: limitingIndex !== null || visits.length > requiredCount });
  }

  streams.forEach(extendStream);
  return {
    setVisitCount(nextVisitCount) {
      visitCount = nextVisitCount;
      updateFeed();
    },
    close: () => streams.forEach((stream) => stream.close()),
  };
}
