import type { Shop } from '@drehpunkt/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { where } from 'firebase/firestore';
import { useServices } from '../services/appServices';
import { createUserKey } from './queryKeys';

/** Refetches whenever `isVisible` becomes true, because a moderator can grant or revoke ownership at any time. */
export function useOwnedShops(userId: string, isVisible: boolean): UseQueryResult<Shop[]> {
  const { backend } = useServices();
  return useQuery({
    queryKey: createUserKey(userId, 'ownedShops'),
    queryFn: () =>
      backend.getDocuments<Shop>('shops', [where('ownerId', '==', userId), where('status', '==', 'active')]),
    staleTime: 0,
    subscribed: isVisible,
  });
}
