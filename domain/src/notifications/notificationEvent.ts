import type { UserSettings } from '../auth';
import type { PushToken } from './schemas';

/** `actorId` is the user who caused the event and who is never notified of it. */
export type NotificationEvent =
  | { kind: 'priceChange'; actorId: string | null; shopId: string; previousCents: number | null; priceCents: number }
  | { kind: 'newOffer'; actorId: string; shopId: string; offerId: string }
  | { kind: 'friendVisit'; actorId: string; visitId: string }
  | { kind: 'friendRequest'; actorId: string; recipientId: string }
  | { kind: 'friendAccepted'; actorId: string; recipientId: string };

/** Each type has a toggle in the settings, and is the id of an Android notification channel. */
export const NOTIFICATION_TYPES = ['friends', 'offers', 'prices'] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** The document in `deviceTokens`. */
export interface DeviceToken extends PushToken {
  userId: string;
}

export interface PushPayload {
  title: string;
  body: string;
  /** The deep link that a tap on the notification opens. */
  url: string;
}

export function isNotificationEnabled(settings: UserSettings, type: NotificationType): boolean {
  return { friends: settings.notifyFriends, offers: settings.notifyOffers, prices: settings.notifyPrices }[type];
}
