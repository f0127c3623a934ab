import type { NotificationType, PushToken } from '@drehpunkt/domain';
import type { Unsubscribe } from './backend';
import type { PermissionState } from './location';

export interface PushService {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Creates or renames the Android channel of `type`; does nothing on iOS. */
  setChannelName(type: NotificationType, name: string): Promise<void>;

  /** Registers with APNs or FCM. Without a connection it may never settle. */
  getToken(): Promise<PushToken>;
  /** Reports a replaced token, and also the result of each `getToken` call. */
  watchToken(listener: (token: string) => void): Unsubscribe;
  /** Dismisses the delivered notifications and invalidates the token. Android needs a connection for the latter. */
  revokeToken(): Promise<void>;

  /** Returns the deep link of the notification that launched the app, on the first call only. */
  consumeLaunchUrl(): string | null;
  watchTaps(listener: (url: string) => void): Unsubscribe;
}

export interface PushServices {
  push: PushService;
}
