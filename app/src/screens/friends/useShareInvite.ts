import { createInviteLink } from '@drehpunkt/domain';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../components/overlays/toastStore';
import { useServices } from '../../services/appServices';

/** The text names the handle too, because the link works only where the app is installed. */
export function useShareInvite(handle: string): () => Promise<void> {
  const { t } = useTranslation();
  const { system } = useServices();
  return () =>
    system.shareText(t('friends.invite.text', { handle, link: createInviteLink(handle) })).catch(showErrorToast);
}
