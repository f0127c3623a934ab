import {
  FUNCTIONS_REGION,
  registerDeviceTokenSchema,
  unregisterDeviceTokenSchema,
  type NotificationCallables,
} from '@drehpunkt/domain';
import { onTaskDispatched, type TaskQueueFunction, type TaskQueueOptions } from 'firebase-functions/tasks';
import type { NotificationTask } from '../integrations/notificationQueue';
import type { ContextFactory } from '../services/context';
import { deliverNotification } from '../services/notifications/deliverNotification';
import { registerDeviceToken, unregisterDeviceToken } from '../services/notifications/deviceRegistration';
import { getOptionalUserId, requireUser } from './authorization';
import { createCallable, type CallableHandler } from './callable';

/** The backoff doubles, so the last attempt follows the first by about an hour. */
const DELIVERY_OPTIONS: TaskQueueOptions = {
  region: FUNCTIONS_REGION,
  timeoutSeconds: 540,
  retryConfig: { maxAttempts: 8, minBackoffSeconds: 30 },
  rateLimits: { maxConcurrentDispatches: 10 },
};

interface NotificationHandlers extends Record<keyof NotificationCallables, CallableHandler> {
  deliverNotification: TaskQueueFunction<NotificationTask>;
}

export function createNotificationHandlers(createContext: ContextFactory): NotificationHandlers {
  return {
    registerDeviceToken: createCallable(createContext, {
      authorizer: requireUser,
      schema: registerDeviceTokenSchema,
      service: registerDeviceToken,
    }),
    unregisterDeviceToken: createCallable(createContext, {
      authorizer: getOptionalUserId,
      schema: unregisterDeviceTokenSchema,
      service: (context, _userId, { token }) => unregisterDeviceToken(context, token),
    }),
    deliverNotification: onTaskDispatched<NotificationTask>(DELIVERY_OPTIONS, ({ id, data }) =>
      deliverNotification(createContext(), id, data.event),
    ),
  };
}
