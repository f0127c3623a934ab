import { summarizeShop, type ShopSummary } from '@drehpunkt/domain';
import { useShop } from '../../../api/shops';
import { useCachedShop } from '../../../catalog/cachedShops';

/** The shop from the server, and its cached summary until that has loaded or while offline. */
export function useVisitShop(shopId: string): ShopSummary | null {
  const { data } = useShop(shopId);
  const cachedShop = useCachedShop(shopId);
  return data ? summarizeShop(data.shop, data.hours) : cachedShop;
}
