import type { Firestore } from 'firebase-admin/firestore';
import { getShopCollection } from '../collections';

/** Includes hidden shops. */
export async function listOwnedShopIds(db: Firestore, userId: string): Promise<string[]> {
  const { docs } = await getShopCollection(db).where('ownerId', '==', userId).select().get();
  return docs.map(({ id }) => id);
}
