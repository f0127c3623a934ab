import { randomUUID } from 'node:crypto';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';

/** The document `shopChanges/{shopId}`, which exists until `publishShopTiles` has published the shop. */
export interface ShopChange {
  /** Random, so that every write changes the document's update time. */
  changeId: string;
}

/** A transaction, a batch or a bulk writer. */
interface DocumentWriter {
  set(reference: DocumentReference<ShopChange>, data: ShopChange): unknown;
}

export function getShopChangeCollection(db: Firestore): Collection<ShopChange> {
  return getCollection(db, 'shopChanges');
}

/** Must accompany every write to a shop or to its opening hours. */
export function markShopChanged(db: Firestore, writer: DocumentWriter, shopId: string): void {
  writer.set(getShopChangeCollection(db).doc(shopId), { changeId: randomUUID() });
}
