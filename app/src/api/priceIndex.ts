import {
  AppError,
  createEmptyPriceArea,
  createShopPriceArea,
  getAreaDocumentId,
  MINUTE_MS,
  type AreaReference,
  type PriceArea,
  type Shop,
} from '@drehpunkt/domain';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useServices } from '../services/appServices';
import type { Backend } from '../services/backend';
import { fetchVisibleDocument } from './fetchVisibleDocument';
import { createShopKey } from './queryKeys';

async function fetchShopArea(backend: Backend, shopId: string): Promise<PriceArea> {
  const shop = await fetchVisibleDocument<Shop>(backend, `shops/${shopId}`);
  if (!shop) throw new AppError('shop-not-found', `No visible shop has shopId ${shopId}`);
  return createShopPriceArea(shop);
}

async function fetchAreaPage(backend: Backend, reference: AreaReference, pageIndex: number): Promise<PriceArea> {
  if (reference.level === 'shop') return fetchShopArea(backend, reference.shopId);
  const area = await backend.getDocument<PriceArea>(`priceIndex/${getAreaDocumentId(reference.id, pageIndex)}`);
  return area ?? createEmptyPriceArea(reference.id);
}

/** A rebuild between two page requests can move an entry to the later page, where it would appear again. */
function mergePages({ pages }: InfiniteData<PriceArea>): PriceArea {
  return pages.reduce((area, page) => {
    const knownIds = new Set(area.ranking.map((entry) => entry.id));
    return { ...area, ranking: [...area.ranking, ...page.ranking.filter((entry) => !knownIds.has(entry.id))] };
  });
}

/** One document read per page of the ranking. A stale area is fetched again whenever `isVisible` becomes true. */
export function usePriceArea(reference: AreaReference, isVisible: boolean): UseInfiniteQueryResult<PriceArea> {
  const { backend } = useServices();
  return useInfiniteQuery({
    queryKey: reference.level === 'shop' ? createShopKey(reference.shopId, 'priceArea') : ['priceArea', reference.id],
    queryFn: ({ pageParam }) => fetchAreaPage(backend, reference, pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ pageCount }, pages) => (pages.length < pageCount ? pages.length : null),
    select: mergePages,
    staleTime: 5 * MINUTE_MS,
    subscribed: isVisible,
  });
}
