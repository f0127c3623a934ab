import { randomUUID } from 'node:crypto';
import type { DocumentReference, Firestore, SetOptions } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';

/** The document `shopChanges/{shopId}`, which exists until `publishShopTiles` has published the shop. */
export interface ShopChange {
  /** Random, so that every write changes the document's update time. */
  changeId: string;
  /** Present if any of the unpublished writes affects the price index. */
  affectsPriceIndex?: true;
}

/** A transaction, a batch or a bulk writer. */
interface DocumentWriter {
  set(reference: DocumentReference<ShopChange>, data: ShopChange, options: SetOptions): unknown;
}

export function getShopChangeCollection(db: Firestore): Collection<ShopChange> {
  return getCollection(db, 'shopChanges');
}

/** Must accompany every write to a shop or to its opening hours. */
export function markShopChanged(
  db: Firestore,
  writer: DocumentWriter,
  shopId: string,
  { affectsPriceIndex = true } = {},
): void {
  const change: ShopChange = { changeId: randomUUID(), ...(affectsPriceIndex && { affectsPriceIndex }) };
  writer.set(getShopChangeCollection(db).doc(shopId), change, { merge: true });
}
