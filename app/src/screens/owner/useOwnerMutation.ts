import type { CallableName, CallableRequest } from '@drehpunkt/domain';
import { createShopKey } from '../../api/queryKeys';
import { useCallableMutation } from '../../api/useCallableMutation';
import { showToast } from '../../components/overlays/toastStore';

export interface MutationStatus {
  isPending: boolean;
  error: Error | null;
}

interface OwnerMutation<Name extends CallableName> extends MutationStatus {
  /** Never rejects: a failure is reported through `error`. */
  sendRequest: (request: CallableRequest<Name>, onSuccess?: () => void) => Promise<void>;
}

/** Refreshes everything shown about the shop, and then shows `successMessage`, even if the refresh unmounted the caller. */
export function useOwnerMutation<Name extends CallableName>(
  name: Name,
  shopId: string,
  successMessage: string,
): OwnerMutation<Name> {
  const { mutateAsync, isPending, error } = useCallableMutation(name, [createShopKey(shopId)]);

  async function sendRequest(request: CallableRequest<Name>, onSuccess?: () => void): Promise<void> {
    try {
      await mutateAsync(request);
    } catch {
      return;
    }
    showToast(successMessage);
    onSuccess?.();
  }

  return { isPending, error, sendRequest };
}
