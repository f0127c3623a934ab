import { useStackNavigation } from '../../routes';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Asks before a changed form is left, and returns a function that leaves a saved form without asking. */
export function useFormExit(hasChanges: boolean): () => void {
  const navigation = useStackNavigation();
  const { allowExit } = useDiscardConfirmation(hasChanges);

  return () => {
    allowExit();
    // The user may have left while the request was pending.
    if (navigation.isFocused()) navigation.goBack();
  };
}
