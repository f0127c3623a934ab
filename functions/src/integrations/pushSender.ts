import type { DeviceToken, NotificationType, PushPayload } from '@drehpunkt/domain';

export interface PushSender {
  register(token: DeviceToken): Promise<void>;
  /** Sends to every device of the user. Rejects only if no device is known to be reached and a retry can help. */
  send(userId: string, type: NotificationType, payload: PushPayload): Promise<void>;
}
