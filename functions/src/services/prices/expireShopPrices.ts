import { getBerlinDate, splitIntoChunks } from '@drehpunkt/domain';
import { getShopCollection } from '../collections';
import type { ServiceContext } from '../context';
import { runInTransaction } from '../transactionScope';
import { readPriceState } from './priceState';
import { applyPriceUpdate } from './priceUpdate';

const CONCURRENT_SHOP_COUNT = 20;

/** Recomputes the prices of each shop with an expired report. A shop that fails stays due for the next run. */
export async function expireShopPrices(context: ServiceContext): Promise<void> {
  const query = getShopCollection(context.db).where('priceExpiryDate', '<=', getBerlinDate(context.now));
  const shopIds = (await query.select().get()).docs.map(({ id }) => id);

  const errors: unknown[] = [];
  for (const chunk of splitIntoChunks(shopIds, CONCURRENT_SHOP_COUNT)) {
    await Promise.all(chunk.map((shopId) => recomputePrices(context, shopId).catch((error) => errors.push(error))));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `Price expiry failed for ${errors.length} of ${shopIds.length} shops`);
  }
}

function recomputePrices(context: ServiceContext, shopId: string): Promise<void> {
  return runInTransaction(context, async (scope) => {
    const shop = (await scope.transaction.get(getShopCollection(scope.db).doc(shopId))).data();
    if (shop) await applyPriceUpdate(scope, await readPriceState(scope, shop), { actorId: null });
  });
}
