import { AppError, INDEXED_SHOP_FIELDS, type Shop } from '@drehpunkt/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getShopCollection } from '../collections';
import { markShopChanged } from './shopChanges';

const PRICE_INDEX_INPUT_FIELDS = [...INDEXED_SHOP_FIELDS, 'status'];

export async function readActiveShop(db: Firestore, transaction: Transaction, shopId: string): Promise<Shop> {
  const shop = (await transaction.get(getShopCollection(db).doc(shopId))).data();
  if (shop?.status !== 'active') throw new AppError('shop-not-found', `No active shop has shopId ${shopId}`);
  return shop;
}

/**
 * Replaces the given top-level fields and schedules the shop's tile for publication. If the price index reads one of
 * `fields`, it schedules a rebuild of the index too.
 */
export function updateShop(db: Firestore, transaction: Transaction, shopId: string, fields: Partial<Shop>): void {
  transaction.update(getShopCollection(db).doc(shopId), fields);
  const affectsPriceIndex = PRICE_INDEX_INPUT_FIELDS.some((field) => field in fields);
  markShopChanged(db, transaction, shopId, { affectsPriceIndex });
}
