import { getReferencePriceCents, isPriceOutlier } from '@drehpunkt/domain';
import { useMenuItems } from '../../../api/shops';
import { confirmUnusualPrice } from '../../../components/forms/confirmUnusualPrice';
import type { VisitDetails } from '../../../sync/queuedVisit';
import { useVisitShop } from './useVisitShop';

interface PriceCheck {
  /** Returns the price that makes the visit's price an outlier, or `null` if it is not one. */
  findConflictingPriceCents: (visit: VisitDetails) => number | null;
  /** Asks only about an unusual first price. */
  confirmPrice: (visit: VisitDetails) => Promise<boolean>;
}

export function usePriceCheck(shopId: string): PriceCheck {
  const shop = useVisitShop(shopId);
  const menuItems = useMenuItems(shopId).data;

  function getReferenceCents({ menuItemId }: VisitDetails): number | null {
    const menuItem = menuItems?.find((item) => item.id === menuItemId);
    return getReferencePriceCents(menuItem?.price?.priceCents, shop?.priceCents);
  }

  return {
    findConflictingPriceCents(visit) {
      const referenceCents = getReferenceCents(visit);
      return visit.priceCents !== null && isPriceOutlier(visit.priceCents, referenceCents) ? referenceCents : null;
    },
    confirmPrice: async (visit) =>
      visit.priceCents === null || confirmUnusualPrice(visit.priceCents, getReferenceCents(visit)),
  };
}
