import type { Coordinates } from '@drehpunkt/domain';
import type { Unsubscribe } from './backend';

/** `blocked`: the system shows no further prompt, so only its settings can grant the permission. */
export type PermissionState = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LocationService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Opens the system settings that turn location services on. */
  openServiceSettings(): Promise<void>;
  /** Rejects when location services are turned off on the device. */
  watchPosition(listener: (position: Coordinates) => void): Promise<Unsubscribe>;
}
