import { summarizeShop, UNKNOWN_HOURS, type Shop, type ShopSummary } from '@drehpunkt/domain';
import { FieldPath, type DocumentData, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Collection } from '../../integrations/firestore';
import { getOpeningHoursCollection, getShopCollection } from '../collections';

/** Bounds the number of full documents in memory, and the work that a timeout can lose. */
const PAGE_SIZE = 2500;

/** Yields the documents of `collection` in pages, ordered by id. */
export async function* readPages<Model extends DocumentData>(
  collection: Collection<Model>,
): AsyncGenerator<QueryDocumentSnapshot<Model>[]> {
  const query = collection.orderBy(FieldPath.documentId()).limit(PAGE_SIZE);
  let page = await query.get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < PAGE_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).get();
  }
}

/** Returns the documents in the order of `ids`. A read-only transaction takes no locks and has a typed `getAll`. */
async function readByIds<Model extends DocumentData>(
  collection: Collection<Model>,
  ids: string[],
): Promise<(Model | undefined)[]> {
  if (ids.length === 0) return [];
  const snapshots = await collection.firestore.runTransaction(
    (transaction) => transaction.getAll(...ids.map((id) => collection.doc(id))),
    { readOnly: true },
  );
  return snapshots.map((snapshot) => snapshot.data());
}

async function summarizeActiveShops(db: Firestore, shops: (Shop | undefined)[]): Promise<ShopSummary[]> {
  const activeShops = shops.flatMap((shop) => (shop?.status === 'active' ? shop : []));
  const shopIds = activeShops.map((shop) => shop.id);
  const hours = await readByIds(getOpeningHoursCollection(db), shopIds);
  return activeShops.map((shop, index) => summarizeShop(shop, hours[index] ?? UNKNOWN_HOURS));
}

/** Omits the shops that are deleted, hidden or pending. */
export async function readShopSummaries(db: Firestore, shopIds: string[]): Promise<ShopSummary[]> {
  return summarizeActiveShops(db, await readByIds(getShopCollection(db), shopIds));
}

export async function readAllShopSummaries(db: Firestore): Promise<ShopSummary[]> {
  const summaries: ShopSummary[] = [];
  for await (const page of readPages(getShopCollection(db))) {
    const shops = page.map((snapshot) => snapshot.data());
    summaries.push(...(await summarizeActiveShops(db, shops)));
  }
  return summaries;
}
