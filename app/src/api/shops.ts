import { AppError, getErrorCode, UNKNOWN_HOURS, type MenuItem, type OpeningHours, type Shop } from '@drehpunkt/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { where } from 'firebase/firestore';
import { useServices } from '../services/appServices';
import type { Backend } from '../services/backend';
import { createShopKey } from './queryKeys';

export interface ShopWithHours {
  shop: Shop;
  hours: OpeningHours;
}

export async function fetchShop(backend: Backend, shopId: string): Promise<ShopWithHours> {
  try {
    const [shop, hours] = await Promise.all([
      backend.getDocument<Shop>(`shops/${shopId}`),
      backend.getDocument<OpeningHours>(`openingHours/${shopId}`),
    ]);
    if (shop) return { shop, hours: hours ?? UNKNOWN_HOURS };
  } catch (error) {
    // The security rules deny a missing shop in the same way as a hidden one.
    if (getErrorCode(error) !== 'permission-denied') throw error;
  }
  throw new AppError('shop-not-found', `No visible shop has shopId ${shopId}`);
}

export function useShop(shopId: string): UseQueryResult<ShopWithHours> {
  const { backend } = useServices();
  return useQuery({ queryKey: createShopKey(shopId, 'document'), queryFn: () => fetchShop(backend, shopId) });
}

export function useMenuItems(shopId: string): UseQueryResult<MenuItem[]> {
  const { backend } = useServices();
  return useQuery({
    queryKey: createShopKey(shopId, 'menuItems'),
    queryFn: () => backend.getDocuments<MenuItem>(`shops/${shopId}/menuItems`, [where('status', '==', 'active')]),
  });
}
