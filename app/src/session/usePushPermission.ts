import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../services/appServices';
import type { PermissionState } from '../services/location';
import { usePushStore } from './pushStore';

const PERMISSION_KEY = ['pushPermission'];

interface PushPermission {
  permission: PermissionState | 'checking';
  /** Shows the system prompt, for a button that asks for it. */
  requestPermission: () => void;
  /** Shows the system prompt once per installation, after an action that makes notifications useful. */
  requestPermissionOnce: () => void;
}

/** The permission is read again on each return to the foreground, since the system settings can change it. */
export function usePushPermission(): PushPermission {
  const { push, reportError } = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    refetchOnWindowFocus: 'always',
  });

  function requestPermission(): void {
    usePushStore.setState({ hasPrompted: true });
    push.requestPermission().then((permission) => queryClient.setQueryData(PERMISSION_KEY, permission), reportError);
  }

  function requestPermissionOnce(): void {
    if (!usePushStore.getState().hasPrompted) requestPermission();
  }

  return { permission: data ?? 'checking', requestPermission, requestPermissionOnce };
}
