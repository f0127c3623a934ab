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
  const [visitLimit, setVisitLimit] = useState(FEED_PAGE_SIZE);
  const subscription = useRef<FeedSubscription>(null);

  const query = useLiveQuery<VisitList>(createUserKey(userId, 'feed', friendIds), (observer) => {
    subscription.current = watchFeed(backend, friendIds, visitLimit, observer);
    return subscription.current.close;
  });

  // While the listeners restart for changed `friendIds`, the last result keeps the list and its scroll position.
  const [{ data: lastFeed, dataUpdatedAt }, setLastResult] = useState(query);
  if (query.data && (query.data !== lastFeed || query.dataUpdatedAt !== dataUpdatedAt)) setLastResult(query);
  const data = useMemo(
    () => lastFeed && { ...lastFeed, visits: lastFeed.visits.filter((visit) => friendIds.includes(visit.userId)) },
    [lastFeed, friendIds],
  );

  function loadNextPage(): void {
    if (!query.data?.hasMore) return;
    const nextVisitLimit = query.data.visits.length + FEED_PAGE_SIZE;
    setVisitLimit(nextVisitLimit);
    subscription.current?.setVisitLimit(nextVisitLimit);
  }

  return { ...query, data, dataUpdatedAt, loadNextPage };
}
