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
import { readManifest } from '../tiles/tileDocuments';

/** A queued write holds its encoded document, which takes many times the memory of the area. */
const MAX_PENDING_WRITE_COUNT = 20;

interface StoredPriceArea extends PriceArea {
  contentHash: string;
}

/** The document `priceIndexBuilds/latest`: the inputs of the last completed rebuild. */
interface PriceIndexBuild {
  tileRevision: number;
  month: string;
}

function getPriceIndexCollection(db: Firestore): Collection<StoredPriceArea> {
  return getCollection(db, 'priceIndex');
}

/**
 * Recomputes the index if a shop has changed or a month has begun; otherwise it costs two reads. Every shop write
 * raises the tile manifest's revision once it is published, so no writer has to update a shared document.
 */
export async function rebuildPriceIndex({ db, now }: Pick<ServiceContext, 'db' | 'now'>): Promise<void> {
  const buildReference = getCollection<PriceIndexBuild>(db, 'priceIndexBuilds').doc('latest');
  const lastBuild = (await buildReference.get()).data();
  // Read before the shops, so that a change during this run causes another one.
  const build = { tileRevision: (await readManifest(db)).manifest.revision, month: getBerlinMonth(now) };
  if (lastBuild?.tileRevision === build.tileRevision && lastBuild.month === build.month) return;

  const months = listTrendMonths(now);
  const storedHashes = await readContentHashes(db);
  const areas = computePriceIndex(await readIndexedShops(db, months), months);
  await writeChangedAreas(db, areas, storedHashes, now);
  await buildReference.set(build);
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

  for (const [documentId, area] of areas) {
    const contentHash = createHash('sha256').update(JSON.stringify(area)).digest('base64url');
    if (contentHash === storedHashes.get(documentId)) continue;
    writes.push(writer.set(collection.doc(documentId), { ...area, contentHash, updatedAtMs: now.getTime() }));
    if (writes.length === MAX_PENDING_WRITE_COUNT) await Promise.all([...writes.splice(0), writer.flush()]);
  }
  for (const documentId of storedHashes.keys()) {
    if (!areas.has(documentId)) writes.push(writer.delete(collection.doc(documentId)));
  }
  await Promise.all([...writes, writer.close()]);
}
