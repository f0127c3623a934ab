import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallableMutation } from '../../api/useCallableMutation';
import { showErrorToast, showToast } from '../../components/overlays/toastStore';
import { useStackNavigation } from '../../routes';
import { useCurrentUser } from '../../session/sessionStore';
import { useEndSession } from './useEndSession';

export interface AccountDeletion {
  deleteAccount: () => void;
  /** Stays true after the session has ended, until the screen closes. */
  isDeleting: boolean;
  error: Error | null;
}

/** Deletes the current account, erases its data from the device and returns to the tabs. */
export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const user = useCurrentUser();
  const [submittedUserId, setSubmittedUserId] = useState<string>();
  const request = useCallableMutation('deleteAccount');
  const { mutate: endSession } = useMutation({
    mutationFn: useEndSession(),
    onSuccess: () => showToast(t('settings.deletion.done')),
    onError: showErrorToast,
    onSettled: () => navigation.popToTop(),
  });

  // `useSessionSync` signs out when the `users` document is gone, which confirms a deletion whose response was lost.
  const deletedUserId = request.isSuccess || user === null ? submittedUserId : undefined;

  useEffect(() => {
    if (deletedUserId) endSession(deletedUserId);
  }, [deletedUserId, endSession]);

  // Leaving during the request would unmount the effect above.
  usePreventRemove(request.isPending && !deletedUserId, () => {});

  function deleteAccount(): void {
    setSubmittedUserId(user?.id);
    request.mutate({});
  }

  if (deletedUserId) return { deleteAccount, isDeleting: true, error: null };
  return { deleteAccount, isDeleting: request.isPending, error: request.error };
}
