import { createHash } from 'node:crypto';
import { finished } from 'node:stream/promises';
import {
  computePriceIndex,
  createIndexedShop,
  getBerlinMonth,
  INDEXED_SHOP_FIELDS,
  listTrendMonths,
  type IndexedShop,
  type PriceArea,
  type Shop,
} from '@drehpunkt/domain';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';
import { getShopCollection } from '../collections';
import type { ServiceContext } from '../context';
import { getPriceIndexBuildReference } from './priceIndexBuild';

/**
 * A queued write holds its encoded ranking, which takes many times the memory of the entries. This many entries fit
 * into V8's young generation; more would be promoted and stay resident until a full garbage collection.
 */
const FLUSH_THRESHOLD_ENTRY_COUNT = 500;

interface StoredPriceArea extends PriceArea {
  contentHash: string;
}

function getPriceIndexCollection(db: Firestore): Collection<StoredPriceArea> {
  return getCollection(db, 'priceIndex');
}

/** Recomputes the index if a rebuild was requested or a month has begun; otherwise it costs one read. */
export async function rebuildPriceIndex({ db, now }: Pick<ServiceContext, 'db' | 'now'>): Promise<void> {
  const buildReference = getPriceIndexBuildReference(db);
  // Read before the shops, so that a request during this run causes another one.
  const build = (await buildReference.get()).data();
  const requestId = build?.requestId ?? null;
  const month = getBerlinMonth(now);
  if (build?.completedRequestId === requestId && build.month === month) return;

  const months = listTrendMonths(now);
  const storedHashes = await readContentHashes(db);
  const areas = computePriceIndex(await readIndexedShops(db, months), months);
  await writeChangedAreas(db, areas, storedHashes, now);
  await buildReference.set({ completedRequestId: requestId, month }, { merge: true });
}

async function readContentHashes(db: Firestore): Promise<Map<string, string>> {
  const { docs } = await getPriceIndexCollection(db).select('contentHash').get();
  return new Map(docs.map((snapshot) => [snapshot.id, snapshot.data().contentHash]));
}

/** Streams the shops, because a snapshot takes many times the memory of an `IndexedShop`. */
async function readIndexedShops(db: Firestore, months: string[]): Promise<IndexedShop[]> {
  const shops: IndexedShop[] = [];
  const query = getShopCollection(db)
    .where('status', '==', 'active')
    .select(...INDEXED_SHOP_FIELDS);
  const stream = query.stream().on('data', (snapshot: QueryDocumentSnapshot<Shop>) => {
    shops.push(createIndexedShop(snapshot.data(), months));
  });
  await finished(stream);
  return shops;
}

async function writeChangedAreas(
  db: Firestore,
  areas: Map<string, PriceArea>,
  storedHashes: Map<string, string>,
  now: Date,
): Promise<void> {
  const collection = getPriceIndexCollection(db);
  const writer = db.bulkWriter({ throttling: false });
  const writes: Promise<unknown>[] = [];
  let pendingEntryCount = 0;

  for (const [documentId, area] of areas) {
    const contentHash = createHash('sha256').update(JSON.stringify(area)).digest('base64url');
    if (contentHash === storedHashes.get(documentId)) continue;
    writes.push(writer.set(collection.doc(documentId), { ...area, contentHash, updatedAtMs: now.getTime() }));
    pendingEntryCount += area.ranking.length;
    if (pendingEntryCount < FLUSH_THRESHOLD_ENTRY_COUNT) continue;
    await Promise.all([...writes.splice(0), writer.flush()]);
    pendingEntryCount = 0;
  }
  for (const documentId of storedHashes.keys()) {
    if (!areas.has(documentId)) writes.push(writer.delete(collection.doc(documentId)));
  }
  await Promise.all([...writes, writer.close()]);
}
