import type { Review, ReviewPage } from '@drehpunkt/domain';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useServices } from '../services/appServices';
import { createShopKey } from './queryKeys';

/** `userId` is part of the query key because the server marks the caller's reviews and omits blocked authors. */
export function useReviews(
  shopId: string,
  userId: string | undefined,
  isEnabled: boolean,
): UseInfiniteQueryResult<Review[]> {
  const { backend } = useServices();
  return useInfiniteQuery({
    queryKey: createShopKey(shopId, 'reviews', userId),
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      backend.callFunction('listReviews', { shopId, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page: ReviewPage) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.reviews),
    enabled: isEnabled,
  });
}
