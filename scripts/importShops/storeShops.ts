import { isDeepStrictEqual } from 'node:util';
import { UNKNOWN_HOURS } from '@drehpunkt/domain';
import { getOpeningHoursCollection, getShopCollection } from '@drehpunkt/functions/src/services/collections';
import { markShopChanged } from '@drehpunkt/functions/src/services/shops/shopChanges';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { processInChunks } from '../processInChunks';
import { removeStoredDuplicates } from './duplicates';
import { mergeImportedFacts, type ShopWithHours } from './importedFacts';
import type { ProgressReporter } from './progress';

const SHOPS_PER_TRANSACTION = 100;

type Outcome = 'created' | 'updated' | 'unchanged' | 'duplicate';
type OutcomeCounts = Record<Outcome, number>;

function writeShop(db: Firestore, transaction: Transaction, { shop, hours }: ShopWithHours): void {
  transaction.set(getShopCollection(db).doc(shop.id), shop);
  transaction.set(getOpeningHoursCollection(db).doc(shop.id), hours);
  markShopChanged(db, transaction, shop.id);
}

async function storeChunk(db: Firestore, transaction: Transaction, chunk: ShopWithHours[]): Promise<Outcome[]> {
  const shopIds = chunk.map(({ shop }) => shop.id);
  const shopSnapshots = await transaction.getAll(...shopIds.map((id) => getShopCollection(db).doc(id)));
  const hoursSnapshots = await transaction.getAll(...shopIds.map((id) => getOpeningHoursCollection(db).doc(id)));

  return chunk.map((imported, index) => {
    const storedShop = shopSnapshots[index]?.data();
    const stored = storedShop && { shop: storedShop, hours: hoursSnapshots[index]?.data() ?? UNKNOWN_HOURS };
    const merged = stored ? mergeImportedFacts(stored, imported) : imported;
    if (isDeepStrictEqual(merged, stored)) return 'unchanged';

    writeShop(db, transaction, merged);
    return stored ? 'updated' : 'created';
  });
}

/** Each chunk is one transaction, so a concurrent visit or edit is not lost and an interrupted import can be rerun. */
export async function storeShops(
  db: Firestore,
  shops: ShopWithHours[],
  reportProgress?: ProgressReporter,
): Promise<OutcomeCounts> {
  const distinctShops = await removeStoredDuplicates(db, shops);
  const counts = { created: 0, updated: 0, unchanged: 0, duplicate: shops.length - distinctShops.length };
  let processedCount = counts.duplicate;
  await processInChunks(distinctShops, SHOPS_PER_TRANSACTION, async (chunk) => {
    const outcomes = await db.runTransaction((transaction) => storeChunk(db, transaction, chunk));
    for (const outcome of outcomes) counts[outcome] += 1;
    processedCount += chunk.length;
    reportProgress?.(processedCount);
  });
  return counts;
}
