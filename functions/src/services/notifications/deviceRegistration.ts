import type { PushToken, User } from '@drehpunkt/domain';
import { deleteDeviceToken } from '../../integrations/deviceTokens';
import type { ServiceContext } from '../context';

export function registerDeviceToken({ pushSender }: ServiceContext, user: User, pushToken: PushToken): Promise<void> {
  return pushSender.register({ ...pushToken, userId: user.id });
}

/** Knowing the token authorizes its removal, because a device that signed out offline has no ID token any more. */
export function unregisterDeviceToken({ db }: ServiceContext, token: string): Promise<void> {
  return deleteDeviceToken(db, token);
}
