import { i18n } from '../../i18n/i18n';
import { requestConfirmation } from '../overlays/confirmationStore';

export function confirmVisitDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('visit.queue.discardTitle'),
    message: i18n.t('visit.queue.discardMessage'),
    confirmLabel: i18n.t('visit.queue.discardConfirm'),
    isDestructive: true,
  });
}
