/** `actorId` is the user who caused the event and who is never notified of it. */
export type NotificationEvent =
  | { kind: 'priceChange'; actorId: string | null; shopId: string; previousCents: number | null; priceCents: number }
  | { kind: 'newOffer'; actorId: string; shopId: string; offerId: string }
  | { kind: 'friendVisit'; actorId: string; visitId: string }
  | { kind: 'friendRequest'; actorId: string; recipientId: string }
  | { kind: 'friendAccepted'; actorId: string; recipientId: string };

export type NotificationType = 'friends' | 'offers' | 'prices';

/** The document in `deviceTokens`. */
export interface DeviceToken {
  userId: string;
  token: string;
  platform: 'ios' | 'android';
}

export interface PushPayload {
  title: string;
  body: string;
  /** The deep link that a tap on the notification opens. */
  url: string;
}
