import type { Shop } from '@drehpunkt/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { where } from 'firebase/firestore';
import { useServices } from '../services/appServices';
import { createUserKey } from './queryKeys';

export function useOwnedShops(userId: string): UseQueryResult<Shop[]> {
  const { backend } = useServices();
  return useQuery({
    queryKey: createUserKey(userId, 'ownedShops'),
    queryFn: () =>
      backend.getDocuments<Shop>('shops', [where('ownerId', '==', userId), where('status', '==', 'active')]),
    staleTime: 0,
  });
}
