import type { OwnShopReports } from '@drehpunkt/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../services/appServices';
import { createShopKey } from './queryKeys';

const GUEST_REPORTS: OwnShopReports = { factAnswers: {}, recentlyPricedItemIds: [] };

export function useOwnShopReports(shopId: string, userId: string | undefined): UseQueryResult<OwnShopReports> {
  const { backend } = useServices();
  return useQuery({
    queryKey: createShopKey(shopId, 'ownReports', userId),
    queryFn: () => (userId ? backend.callFunction('getOwnShopReports', { shopId }) : GUEST_REPORTS),
  });
}
