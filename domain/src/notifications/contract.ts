import type { Callable } from '../common';
import type { PushToken } from './schemas';

export interface NotificationCallables {
  registerDeviceToken: Callable<PushToken>;
  unregisterDeviceToken: Callable<{ token: string }>;
}
