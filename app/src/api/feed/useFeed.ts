import type { User, VisitList } from '@drehpunkt/domain';
import { useMemo, useRef, useState } from 'react';
import { useServices } from '../../services/appServices';
import { createUserKey } from '../queryKeys';
import type { QueryState } from '../queryState';
import { useLiveQuery } from '../useLiveQuery';
import { FEED_PAGE_SIZE, watchFeed, type FeedSubscription } from './watchFeed';

interface FeedQuery extends QueryState<VisitList> {
  loadNextPage: () => void;
}

/** `user` must have at least one friend. */
export function useFeed({ id: userId, friendIds }: User): FeedQuery {
  const { backend } = useServices();
  const [visitCount, setVisitCount] = useState(FEED_PAGE_SIZE);
  const subscription = useRef<FeedSubscription>(null);
  // While the listeners restart for changed `friendIds`, the last result keeps the list and its scroll position.
  const [{ feed, updatedAtMs }, setLastResult] = useState<{ feed?: VisitList; updatedAtMs: number }>({
    updatedAtMs: 0,
  });

  const query = useLiveQuery<VisitList>(createUserKey(userId, 'feed', friendIds), (observer) => {
    subscription.current = watchFeed(backend, { friendIds, visitCount, oldestVisit: feed?.visits.at(-1) }, observer);
    return subscription.current.close;
  });

  // When `friendIds` returns to an earlier value, the cache holds an older result for it.
  const isNewResult = query.dataUpdatedAt === updatedAtMs ? query.data !== feed : query.dataUpdatedAt > updatedAtMs;
  if (isNewResult) setLastResult({ feed: query.data, updatedAtMs: query.dataUpdatedAt });

  const data = useMemo(
    () => feed && { ...feed, visits: feed.visits.filter((visit) => friendIds.includes(visit.userId)) },
    [feed, friendIds],
  );

  function loadNextPage(): void {
    if (!feed?.hasMore) return;
    const nextVisitCount = feed.visits.length + FEED_PAGE_SIZE;
    setVisitCount(nextVisitCount);
    subscription.current?.setVisitCount(nextVisitCount);
  }

  return { ...query, data, dataUpdatedAt: updatedAtMs, loadNextPage };
}
