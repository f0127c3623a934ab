import type { Coordinates, ThemeSetting } from '@drehpunkt/domain';
import type { Unsubscribe } from './backend';

export type HapticType = 'selection' | 'success' | 'error';

export interface SystemService {
  /** Also reports the current state. A connection does not imply that the server responds. */
  watchConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
  shareText(text: string): Promise<void>;
  openSettings(): Promise<void>;
  openDirections(destination: Coordinates, name: string): Promise<void>;
  triggerHaptic(type: HapticType): void;
  /** Applies the theme to native controls such as the keyboard and the date picker. */
  setTheme(theme: ThemeSetting): void;
  /** Takes effect after `reloadApp`. */
  setLayoutDirection(direction: 'ltr' | 'rtl'): void;
  reloadApp(): Promise<void>;
}
