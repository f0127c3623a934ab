import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../../components/overlays/confirmationStore';
import { showErrorToast, showToast } from '../../components/overlays/toastStore';
import { useQueuedVisits } from '../../sync/useVisitQueue';
import { useEndSession } from './useEndSession';

/** `signOut` asks first when it would discard queued visits. */
export function useSignOut(userId: string): { signOut: () => Promise<void>; isSigningOut: boolean } {
  const { t } = useTranslation();
  const queuedVisitCount = useQueuedVisits().length;
  const { mutate: endSession, isPending } = useMutation({
    mutationFn: useEndSession(),
    onSuccess: () => showToast(t('settings.signOut.done')),
    onError: showErrorToast,
  });

  function confirmQueueDiscard(): Promise<boolean> {
    return requestConfirmation({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message', { count: queuedVisitCount }),
      confirmLabel: t('settings.signOut.confirm'),
      isDestructive: true,
    });
  }

  async function signOut(): Promise<void> {
    if (queuedVisitCount === 0 || (await confirmQueueDiscard())) endSession(userId);
  }

  return { signOut, isSigningOut: isPending };
}
