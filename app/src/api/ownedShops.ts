import type { Shop } from '@drehpunkt/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { where } from 'firebase/firestore';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useServices } from '../services/appServices';
import { createUserKey } from './queryKeys';

/** The shops last known to belong to the signed-in user, for offline use: a tile does not name a shop's owner. */
export const useOwnedShopStore = create<{ shopIds: string[] }>()(
  persist((): { shopIds: string[] } => ({ shopIds: [] }), {
    name: 'ownedShops',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function storeShopOwnership(shopId: string, isOwner: boolean): void {
  const { shopIds } = useOwnedShopStore.getState();
  if (shopIds.includes(shopId) === isOwner) return;
  useOwnedShopStore.setState({ shopIds: isOwner ? [...shopIds, shopId] : shopIds.filter((id) => id !== shopId) });
}

export function clearOwnedShops(): void {
  useOwnedShopStore.setState({ shopIds: [] });
}

/** Refetches whenever `isVisible` becomes true, because a moderator can grant or revoke ownership at any time. */
export function useOwnedShops(userId: string, isVisible: boolean): UseQueryResult<Shop[]> {
  const { backend } = useServices();
  const query = useQuery({
    queryKey: createUserKey(userId, 'ownedShops'),
    queryFn: () =>
      backend.getDocuments<Shop>('shops', [where('ownerId', '==', userId), where('status', '==', 'active')]),
    staleTime: 0,
    subscribed: isVisible,
  });

  useEffect(() => {
    if (query.data) useOwnedShopStore.setState({ shopIds: query.data.map(({ id }) => id) });
  }, [query.data]);

  return query;
}
