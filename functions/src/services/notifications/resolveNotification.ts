import {
  createFriendProfileLink,
  createShopLink,
  FEED_LINK,
  FRIEND_REQUESTS_LINK,
  type Language,
  type NotificationEvent,
  type NotificationType,
} from '@drehpunkt/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getOfferCollection, getShopCollection, getUserCollection, getVisitCollection } from '../collections';
import type { ServiceContext } from '../context';
import { formatNewOffer, formatPriceChange, NOTIFICATION_TEXTS } from './notificationTexts';

export type Audience = { watchedShopId: string } | { userIds: string[] };

export interface Notification {
  type: NotificationType;
  audience: Audience;
  title: string;
  url: string;
  formatBody(language: Language): string;
}

type ShopEvent = Extract<NotificationEvent, { shopId: string }>;
type FriendEvent = Exclude<NotificationEvent, ShopEvent>;

/** Returns `null` if the subject of `event` was hidden or deleted while the event was queued. */
export function resolveNotification(
  { db, now }: ServiceContext,
  event: NotificationEvent,
): Promise<Notification | null> {
  return 'shopId' in event ? resolveShopEvent(db, event, now) : resolveFriendEvent(db, event);
}

async function resolveShopEvent(db: Firestore, event: ShopEvent, now: Date): Promise<Notification | null> {
  const shop = (await getShopCollection(db).doc(event.shopId).get()).data();
  if (shop?.status !== 'active') return null;
  const shopFields = { audience: { watchedShopId: shop.id }, title: shop.name, url: createShopLink(shop.id) };

  switch (event.kind) {
    case 'priceChange':
      return {
        ...shopFields,
        type: 'prices',
        formatBody: (language) => formatPriceChange(language, event.priceCents, event.previousCents),
      };
    case 'newOffer': {
      const offer = (await getOfferCollection(db, shop.id).doc(event.offerId).get()).data();
      if (offer?.status !== 'active') return null;
      return {
        ...shopFields,
        type: 'offers',
        formatBody: (language) => formatNewOffer(language, offer, now),
      };
    }
  }
}

async function resolveFriendEvent(db: Firestore, event: FriendEvent): Promise<Notification | null> {
  const actor = (await getUserCollection(db).doc(event.actorId).get()).data();
  if (!actor) return null;

  switch (event.kind) {
    case 'friendRequest':
      return {
        type: 'friends',
        audience: { userIds: [event.recipientId] },
        // The display name would let a stranger link the handle to public reviews.
        title: `@${actor.handle}`,
        url: FRIEND_REQUESTS_LINK,
        formatBody: (language) => NOTIFICATION_TEXTS[language].friendRequest,
      };
    case 'friendAccepted':
      if (!actor.friendIds.includes(event.recipientId)) return null;
      return {
        type: 'friends',
        audience: { userIds: [event.recipientId] },
        title: actor.displayName,
        url: createFriendProfileLink(actor.id),
        formatBody: (language) => NOTIFICATION_TEXTS[language].friendAccepted,
      };
    case 'friendVisit': {
      const visit = (await getVisitCollection(db).doc(event.visitId).get()).data();
      if (!visit || visit.hidden) return null;
      return {
        type: 'friends',
        audience: { userIds: actor.friendIds },
        title: actor.displayName,
        url: FEED_LINK,
        formatBody: (language) => NOTIFICATION_TEXTS[language].formatVisit(visit.shopName, visit.stars),
      };
    }
  }
}
