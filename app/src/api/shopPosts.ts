import { getBerlinDate, isOfferValid, type NewsPost, type Offer } from '@drehpunkt/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { limit, orderBy, where } from 'firebase/firestore';
import { useServices } from '../services/appServices';
import type { Backend } from '../services/backend';
import { createShopKey } from './queryKeys';

const NEWS_POST_COUNT = 5;

async function fetchCurrentOffers(backend: Backend, shopId: string): Promise<Offer[]> {
  const today = getBerlinDate(new Date());
  const offers = await backend.getDocuments<Offer>(`shops/${shopId}/offers`, [
    where('status', '==', 'active'),
    where('validTo', '>=', today),
    orderBy('validTo'),
  ]);
  return offers.filter((offer) => isOfferValid(offer, today));
}

/** The offers that are valid today, ordered by their end date. */
export function useOffers(shopId: string): UseQueryResult<Offer[]> {
  const { backend } = useServices();
  return useQuery({
    queryKey: createShopKey(shopId, 'currentOffers'),
    queryFn: () => fetchCurrentOffers(backend, shopId),
  });
}

export function useLatestNews(shopId: string): UseQueryResult<NewsPost[]> {
  const { backend } = useServices();
  return useQuery({
    queryKey: createShopKey(shopId, 'latestNews'),
    queryFn: () =>
      backend.getDocuments<NewsPost>(`shops/${shopId}/news`, [
        where('status', '==', 'active'),
        orderBy('createdAtMs', 'desc'),
        limit(NEWS_POST_COUNT),
      ]),
  });
}
