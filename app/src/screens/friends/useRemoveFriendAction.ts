import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { useCallableMutation } from '../../api/useCallableMutation';
import type { SheetAction } from '../../components/overlays/ActionSheet';
import { requestConfirmation } from '../../components/overlays/confirmationStore';
import { showErrorToast, showToast } from '../../components/overlays/toastStore';

export function useRemoveFriendAction(userId: string, name: string): SheetAction {
  const { t } = useTranslation();
  const mutation = useCallableMutation('removeFriend');

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('friends.remove.title', { name }),
      message: t('friends.remove.message'),
      confirmLabel: t('friends.remove.confirm'),
      isDestructive: true,
    });
    if (isConfirmed)
      await mutation.mutateAsync({ userId }).then(() => showToast(t('friends.remove.done')), showErrorToast);
  }

  return { icon: UserMinus, label: t('friends.remove.action'), onPress: confirmAndRemove };
}
