import { AppError, UNKNOWN_HOURS, type MenuItem, type OpeningHours, type Shop } from '@drehpunkt/domain';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { where } from 'firebase/firestore';
import { useServices } from '../services/appServices';
import type { Backend } from '../services/backend';
import { fetchVisibleDocument } from './fetchVisibleDocument';
import { createShopKey } from './queryKeys';

export interface ShopWithHours {
  shop: Shop;
  hours: OpeningHours;
}

export async function fetchShop(backend: Backend, shopId: string): Promise<ShopWithHours> {
  const [shop, hours] = await Promise.all([
    fetchVisibleDocument<Shop>(backend, `shops/${shopId}`),
    fetchVisibleDocument<OpeningHours>(backend, `openingHours/${shopId}`),
  ]);
  if (!shop) throw new AppError('shop-not-found', `No visible shop has shopId ${shopId}`);
  return { shop, hours: hours ?? UNKNOWN_HOURS };
}

export function createShopQueryOptions(backend: Backend, shopId: string): UseQueryOptions<ShopWithHours> {
  return { queryKey: createShopKey(shopId, 'document'), queryFn: () => fetchShop(backend, shopId) };
}

export function useShop(shopId: string): UseQueryResult<ShopWithHours> {
  const { backend } = useServices();
  return useQuery(createShopQueryOptions(backend, shopId));
}

export function useMenuItems(shopId: string): UseQueryResult<MenuItem[]> {
  const { backend } = useServices();
  return useQuery({
    queryKey: createShopKey(shopId, 'menuItems'),
    queryFn: () => backend.getDocuments<MenuItem>(`shops/${shopId}/menuItems`, [where('status', '==', 'active')]),
  });
}
