// Collections that several features use. A collection of one feature is declared in that feature's directory.
import type {
  MenuItem,
  NewsPost,
  Offer,
  OpeningHours,
  OwnerReply,
  PriceReport,
  Profile,
  Shop,
  User,
  Visit,
} from '@drehpunkt/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../integrations/firestore';

export function getUserCollection(db: Firestore): Collection<User> {
  return getCollection(db, 'users');
}

export function getProfileCollection(db: Firestore): Collection<Profile> {
  return getCollection(db, 'profiles');
}

export function getShopCollection(db: Firestore): Collection<Shop> {
  return getCollection(db, 'shops');
}

export function getOpeningHoursCollection(db: Firestore): Collection<OpeningHours> {
  return getCollection(db, 'openingHours');
}

export function getVisitCollection(db: Firestore): Collection<Visit> {
  return getCollection(db, 'visits');
}

export function getOwnerReplyCollection(db: Firestore): Collection<OwnerReply> {
  return getCollection(db, 'ownerReplies');
}

export function getMenuItemCollection(db: Firestore, shopId: string): Collection<MenuItem> {
  return getCollection(db, `shops/${shopId}/menuItems`);
}

export function getPriceReportCollection(db: Firestore, shopId: string): Collection<PriceReport> {
  return getCollection(db, `shops/${shopId}/priceReports`);
}

export function getOfferCollection(db: Firestore, shopId: string): Collection<Offer> {
  return getCollection(db, `shops/${shopId}/offers`);
}

export function getNewsCollection(db: Firestore, shopId: string): Collection<NewsPost> {
  return getCollection(db, `shops/${shopId}/news`);
}
