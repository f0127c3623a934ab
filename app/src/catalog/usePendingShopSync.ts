import { getErrorCode, summarizeShop, type ShopSummary } from '@drehpunkt/domain';
import { useEffect } from 'react';
import { usePendingShopSubmissions } from '../api/contributions';
import { fetchShop } from '../api/shops';
import { useServices } from '../services/appServices';
import type { Backend } from '../services/backend';
import { useCurrentUser } from '../session/sessionStore';
import { removeCachedShop, updateCachedShop, useOverrideStore } from './cachedShops';
import { useTileStore } from './tileStore';

/** Returns `null` if the shop is hidden or no longer exists. */
async function fetchListedShop(backend: Backend, shopId: string): Promise<ShopSummary | null> {
  try {
    const { shop, hours } = await fetchShop(backend, shopId);
    return shop.status === 'hidden' ? null : summarizeShop(shop, hours);
  } catch (error) {
    if (getErrorCode(error) === 'shop-not-found') return null;
    throw error;
  }
}

/** Returns the shops that are pending either on the server or in the cache, but not in both. */
function listChangedShopIds(pendingIds: string[]): string[] {
  const cachedIds = useOverrideStore
    .getState()
    .overrides.filter(({ shop, isRemoved }) => shop.isPending && !isRemoved)
    .map(({ shop }) => shop.id);
  return [...pendingIds, ...cachedIds].filter((id) => pendingIds.includes(id) !== cachedIds.includes(id));
}

/** Keeps the user's pending shops, which no tile contains, in the catalog, and applies the decision on each. */
export function usePendingShopSync(): void {
  const { backend, reportError } = useServices();
  const isRestored = useTileStore((state) => state.isRestored);
  const { data: submissions, dataUpdatedAt } = usePendingShopSubmissions(useCurrentUser()?.id ?? null);

  // `dataUpdatedAt` changes when the listener reconnects, which repeats a fetch that failed offline.
  useEffect(() => {
    if (!isRestored || !submissions) return undefined;
    let isCancelled = false;

    async function syncShop(shopId: string): Promise<void> {
      const shop = await fetchListedShop(backend, shopId);
      if (isCancelled) return;
      if (shop) updateCachedShop(shop);
      else removeCachedShop(shopId);
    }

    const changedIds = listChangedShopIds(submissions.map(({ shopId }) => shopId));
    Promise.all(changedIds.map(syncShop)).catch((error) => {
      if (getErrorCode(error) !== 'offline') reportError(error);
    });
    return () => {
      isCancelled = true;
    };
  }, [backend, reportError, isRestored, submissions, dataUpdatedAt]);
}
