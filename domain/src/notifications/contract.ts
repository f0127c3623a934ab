import type { Callable } from '../common';
import type { PushToken } from './schemas';

export const NOTIFICATION_ERROR_CODES = [] as const;

export interface NotificationCallables {
  registerDeviceToken: Callable<PushToken>;
  unregisterDeviceToken: Callable<{ token: string }>;
}
