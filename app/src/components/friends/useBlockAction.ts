import type { CallableRequest } from '@drehpunkt/domain';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { useCallableMutation } from '../../api/useCallableMutation';
import { useRequireSignIn } from '../../session/useRequireSignIn';
import type { SheetAction } from '../overlays/ActionSheet';
import { requestConfirmation } from '../overlays/confirmationStore';
import { showErrorToast, showToast } from '../overlays/toastStore';

/** Returns the menu action that asks for confirmation and blocks the person called `name`. */
export function useBlockAction<Name extends 'blockUser' | 'blockReviewAuthor'>(
  callableName: Name,
  request: CallableRequest<Name>,
  name: string,
): SheetAction {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  // The person may have reviewed any shop.
  const mutation = useCallableMutation(callableName, [['shop']]);

  async function confirmAndBlock(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('friends.block.title', { name }),
      message: t('friends.block.message'),
      confirmLabel: t('friends.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await mutation.mutateAsync(request).then(() => showToast(t('friends.block.done')), showErrorToast);
  }

  return {
    icon: Ban,
    label: t('friends.block.action'),
    isDestructive: true,
    onPress: () => requireSignIn(confirmAndBlock),
  };
}
