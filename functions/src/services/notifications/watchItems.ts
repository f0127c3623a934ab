import type { WatchItem } from '@drehpunkt/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { getCollection, getCollectionGroup, type Collection } from '../../integrations/firestore';

export function getWatchItemCollection(db: Firestore, userId: string): Collection<WatchItem> {
  return getCollection(db, `users/${userId}/watchItems`);
}

export function queryShopWatchItems(db: Firestore, shopId: string): Query<WatchItem> {
  return getCollectionGroup<WatchItem>(db, 'watchItems').where('shopId', '==', shopId).orderBy('userId');
}
