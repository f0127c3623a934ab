import type { ReportPriceRequest } from '@drehpunkt/domain';
import { useTranslation } from 'react-i18next';
import { createShopKey } from '../../api/queryKeys';
import { useCallableMutation } from '../../api/useCallableMutation';
import { showToast } from '../../components/overlays/toastStore';
import { useServices } from '../../services/appServices';

interface PriceReporter {
  isPending: boolean;
  /** Confirms success with a toast, and rejects with the server's refusal. */
  reportPrice(report: Omit<ReportPriceRequest, 'shopId'>): Promise<void>;
}

export function usePriceReport(shopId: string): PriceReporter {
  const { t } = useTranslation();
  const { system } = useServices();
  const { isPending, mutateAsync } = useCallableMutation('reportPrice', [createShopKey(shopId)]);

  return {
    isPending,
    async reportPrice(report) {
      await mutateAsync({ shopId, ...report });
      system.triggerHaptic('success');
      showToast(t('facts.price.saved'));
    },
  };
}
