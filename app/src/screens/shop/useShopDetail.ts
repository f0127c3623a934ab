import { getErrorCode, summarizeShop, type Shop, type ShopSummary } from '@drehpunkt/domain';
import { useEffect } from 'react';
import { storeShopOwnership, useOwnedShopStore } from '../../api/ownedShops';
import type { QueryState } from '../../api/queryState';
import { useShop } from '../../api/shops';
import { removeCachedShop, updateCachedShop, useCachedShop } from '../../catalog/cachedShops';
import { useCurrentUser } from '../../session/sessionStore';

export interface ShopDetail {
  summary: ShopSummary;
  /** `null` while only the cached summary is available. */
  shop: Shop | null;
  status: Shop['status'];
  isOwner: boolean;
}

/** A moderator can also read hidden shops and other users' pending ones, which must not reach the map. */
function isListedForUser({ status, createdBy }: Shop, userId: string | undefined): boolean {
  return status === 'active' || (status === 'pending' && createdBy === userId);
}

/** Falls back to the cached summary until the shop has loaded, and updates the cache from the server's response. */
export function useShopDetail(shopId: string): { detail: ShopDetail | null; query: QueryState<unknown> } {
  const userId = useCurrentUser()?.id;
  const cachedShop = useCachedShop(shopId);
  const isStoredAsOwned = useOwnedShopStore(({ shopIds }) => shopIds.includes(shopId));
  const query = useShop(shopId);
  const { data } = query;
  const isMissing = getErrorCode(query.error) === 'shop-not-found';
  const isUnlisted = isMissing || (data !== undefined && !isListedForUser(data.shop, userId));

  useEffect(() => {
    if (isUnlisted) removeCachedShop(shopId);
    else if (data) updateCachedShop(summarizeShop(data.shop, data.hours));
  }, [shopId, data, isUnlisted]);

  useEffect(() => {
    if (data) storeShopOwnership(shopId, data.shop.ownerId === userId);
  }, [shopId, data, userId]);

  if (isMissing) return { query, detail: null };
  if (data) {
    const { shop, hours } = data;
    return {
      query,
      detail: { summary: summarizeShop(shop, hours), shop, status: shop.status, isOwner: shop.ownerId === userId },
    };
  }
  const status = cachedShop?.isPending ? 'pending' : 'active';
  return { query, detail: cachedShop && { summary: cachedShop, shop: null, status, isOwner: isStoredAsOwned } };
}
