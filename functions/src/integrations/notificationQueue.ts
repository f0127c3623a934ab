import { FUNCTIONS_REGION, type NotificationEvent } from '@drehpunkt/domain';
import type { App } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';
import * as logger from 'firebase-functions/logger';

const QUEUE_NAME = `locations/${FUNCTIONS_REGION}/functions/deliverNotification`;

export interface NotificationTask {
  event: NotificationEvent;
}

export interface NotificationQueue {
  /** Never rejects, because a notification must not fail the action that caused it. Call it after the commit. */
  enqueueEvent(event: NotificationEvent): Promise<void>;
}

export function createNotificationQueue(app: App): NotificationQueue {
  return {
    async enqueueEvent(event) {
      try {
        await getFunctions(app).taskQueue<NotificationTask>(QUEUE_NAME).enqueue({ event });
      } catch (error) {
        logger.error(`Failed to enqueue a notification event of kind ${event.kind}`, error);
      }
    },
  };
}
