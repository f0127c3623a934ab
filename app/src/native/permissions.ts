import type { PermissionResponse } from 'expo';
import type { PermissionState } from '../services/location';

export function getPermissionState({ granted, canAskAgain, status }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  if (!canAskAgain) return 'blocked';
  return status === 'undetermined' ? 'undetermined' : 'denied';
}
