import { requestConfirmation } from '../../components/overlays/confirmationStore';
import { i18n } from '../../i18n/i18n';

export function confirmDeletion(title: string): Promise<boolean> {
  return requestConfirmation({
    title,
    message: i18n.t('owner.deleteMessage'),
    confirmLabel: i18n.t('common.actions.delete'),
    isDestructive: true,
  });
}
