import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { i18n } from '../../i18n/i18n';
import { useStackNavigation } from '../../routes';
import { requestConfirmation } from '../overlays/confirmationStore';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
  });
}

/** Asks before a changed form is left. Call `allowExit` before navigating away after a save. */
export function useDiscardConfirmation(hasChanges: boolean): { allowExit: () => void } {
  const navigation = useStackNavigation();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isExitAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function allowExit(): void {
    isExitAllowed.current = true;
  }

  return { allowExit };
}
