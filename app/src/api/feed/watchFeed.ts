import { mergeVisitLists, type VisitList } from '@drehpunkt/domain';
import type { Backend, Observer } from '../../services/backend';
import { splitUserIds } from '../friendQueries';
import { createVisitStream, type VisitStream } from './visitStream';

export const FEED_PAGE_SIZE = 20;

export interface FeedSubscription {
  /** Sets how many of the newest visits the observer receives. */
  setVisitLimit(visitLimit: number): void;
  close(): void;
}

/** Merges one stream per 30 friends, and loads more only from the stream that limits the result. */
export function watchFeed(
  backend: Backend,
  friendIds: string[],
  initialVisitLimit: number,
  { onData, onError }: Observer<VisitList>,
): FeedSubscription {
  const streams = splitUserIds(friendIds).map((chunk) =>
    createVisitStream({ backend, friendIds: chunk, onChange: updateFeed, onError }),
  );
  let visitLimit = initialVisitLimit;

  /** A stream starts with twice its share of a page and then doubles, by one page at most. */
  function extendStream(stream: VisitStream): void {
    const initialSize = Math.ceil((2 * FEED_PAGE_SIZE) / streams.length);
    stream.addSegment(Math.min(FEED_PAGE_SIZE, Math.max(initialSize, stream.getVisitList().visits.length)));
  }

  function updateFeed(): void {
    if (!streams.every((stream) => stream.isReady())) return;

    const { visits, limitingIndex } = mergeVisitLists(streams.map((stream) => stream.getVisitList()));
    const limitingStream = limitingIndex === null ? undefined : streams[limitingIndex];
    if (limitingStream && visits.length < visitLimit) extendStream(limitingStream);
    else onData({ visits: visits.slice(0, visitLimit), hasMore: limitingIndex !== null || visits.length > visitLimit });
  }

  streams.forEach(extendStream);
  return {
    setVisitLimit(nextVisitLimit) {
      visitLimit = nextVisitLimit;
      updateFeed();
    },
    close: () => streams.forEach((stream) => stream.close()),
  };
}
