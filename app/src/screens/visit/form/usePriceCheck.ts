import { getReferencePriceCents, isPriceOutlier, isUnusualFirstPrice } from '@drehpunkt/domain';
import { useTranslation } from 'react-i18next';
import { useMenuItems } from '../../../api/shops';
import { requestConfirmation } from '../../../components/overlays/confirmationStore';
import { useFormatters } from '../../../i18n/formatters';
import type { VisitDetails } from '../../../sync/queuedVisit';
import { useVisitShop } from './useVisitShop';

interface PriceCheck {
  /** Returns the price that makes the visit's price an outlier, or `null` if it is not one. */
  findConflictingPriceCents: (visit: VisitDetails) => number | null;
  /** Asks only about an unusual first price. */
  confirmPrice: (visit: VisitDetails) => Promise<boolean>;
}

export function usePriceCheck(shopId: string): PriceCheck {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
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
    async confirmPrice(visit) {
      if (visit.priceCents === null || !isUnusualFirstPrice(visit.priceCents, getReferenceCents(visit))) return true;
      return requestConfirmation({
        title: t('visit.price.unusualTitle', { price: formatPrice(visit.priceCents) }),
        message: t('visit.price.unusualMessage'),
        confirmLabel: t('visit.price.unusualConfirm'),
        cancelLabel: t('visit.price.correct'),
      });
    },
  };
}
