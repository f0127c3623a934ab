import type { DeviceToken, NotificationType, PushPayload } from '@drehpunkt/domain';

export interface PushSender {
  register(token: DeviceToken): Promise<void>;
  send(userId: string, type: NotificationType, payload: PushPayload): Promise<void>;
}
