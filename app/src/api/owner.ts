import type { Claim, NewsPost, OwnerFigures, OwnerReview, OwnerReviewPage } from '@drehpunkt/domain';
import {
  useInfiniteQuery,
  useQuery,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { limit, orderBy, startAfter, where } from 'firebase/firestore';
import { useServices } from '../services/appServices';
import { createShopKey, createUserKey } from './queryKeys';
import type { QueryState } from './queryState';
import { useDocumentPages } from './useDocumentPages';
import { useLiveQuery } from './useLiveQuery';

const POST_PAGE_SIZE = 20;

/** Refetches everything shown about the shop, and the list of the user's shops. */
export async function refreshOwnedShop(queryClient: QueryClient, shopId: string, userId: string): Promise<void> {
  const queryKeys = [createShopKey(shopId), createUserKey(userId, 'ownedShops')];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Live, so that the claimant sees a decision at once. Newest first. */
export function useOwnShopClaims(shopId: string, userId: string): QueryState<Claim[]> {
  const { backend } = useServices();
  const constraints = [where('userId', '==', userId), where('shopId', '==', shopId), orderBy('createdAtMs', 'desc')];
  return useLiveQuery<Claim[]>(createUserKey(userId, 'shopClaims', shopId), (observer) =>
    backend.watchDocuments('claims', constraints, observer),
  );
}

export function useOwnerFigures(shopId: string): UseQueryResult<OwnerFigures> {
  const { backend } = useServices();
  return useQuery({
    queryKey: createShopKey(shopId, 'ownerFigures'),
    queryFn: () => backend.callFunction('getOwnerFigures', { shopId }),
  });
}

/** Newest first, including hidden posts and offers that are not valid today. */
export function useOwnPosts<Post extends NewsPost>(
  collectionId: 'offers' | 'news',
  shopId: string,
  authorId: string,
): UseInfiniteQueryResult<Post[]> {
  const { backend } = useServices();
  return useDocumentPages<Post>({
    queryKey: createShopKey(shopId, 'ownPosts', collectionId, authorId),
    pageSize: POST_PAGE_SIZE,
    fetchPage: (lastPost) =>
      backend.getDocuments<Post>(`shops/${shopId}/${collectionId}`, [
        where('authorId', '==', authorId),
        orderBy('createdAtMs', 'desc'),
        ...(lastPost ? [startAfter(lastPost.createdAtMs)] : []),
        limit(POST_PAGE_SIZE),
      ]),
  });
}

export function useOwnerReviews(shopId: string): UseInfiniteQueryResult<OwnerReview[]> {
  const { backend } = useServices();
  return useInfiniteQuery({
    queryKey: createShopKey(shopId, 'ownerReviews'),
    queryFn: ({ pageParam }: { pageParam: string | null }) =>
      backend.callFunction('listOwnerReviews', { shopId, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page: OwnerReviewPage) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.reviews),
  });
}
