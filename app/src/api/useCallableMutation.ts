import type { CallableName, CallableRequest, CallableResponse } from '@drehpunkt/domain';
import { useMutation, useQueryClient, type QueryKey, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../services/appServices';

export type CallableMutation<Name extends CallableName> = UseMutationResult<
  CallableResponse<Name>,
  Error,
  CallableRequest<Name>
>;

/** After a successful call, the mutation stays pending until the visible queries under `invalidatedKeys` have refetched. */
export function useCallableMutation<Name extends CallableName>(
  name: Name,
  invalidatedKeys: QueryKey[] = [],
): CallableMutation<Name> {
  const { backend, system } = useServices();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (request: CallableRequest<Name>) => backend.callFunction(name, request),
    onSuccess: () => Promise.all(invalidatedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
    onError: () => system.triggerHaptic('error'),
  });
}
