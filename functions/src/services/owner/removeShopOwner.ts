import type { Shop } from '@drehpunkt/domain';
import { getNewsCollection, getOfferCollection, getOwnerReplyCollection, getShopCollection } from '../collections';
import type { ServiceContext } from '../context';
import { readPriceState } from '../prices/priceState';
import { applyPriceUpdate } from '../prices/priceUpdate';
import { readOwnerChangeFields } from '../ratings/shopRating';
import { updateShop } from '../shops/shopDocuments';
import { runInTransaction, type TransactionScope } from '../transactionScope';
import { writeReplyDeletion } from './replies';

/** Of each kind of content, per transaction. */
const PAGE_SIZE = 100;

/**
 * Makes a shop of any status unclaimed, and returns `false` if `ownerId` does not own it. The ownership ends in the
 * transaction that deletes the last content, so a failed run can be repeated and no concurrent post survives.
 * `writeWithRemoval` adds writes to that transaction.
 */
export async function removeShopOwner(
  context: ServiceContext,
  shopId: string,
  ownerId: string,
  writeWithRemoval?: (scope: TransactionScope) => void,
): Promise<boolean> {
  const outcome = await runInTransaction(context, async (scope) => {
    const shop = (await scope.transaction.get(getShopCollection(scope.db).doc(shopId))).data();
    if (shop?.ownerId !== ownerId) return 'notOwner';

    const deletion = await prepareContentDeletion(scope, shopId);
    if (deletion.isLastPage) {
      await clearOwner(scope, shop);
      writeWithRemoval?.(scope);
    }
    deletion.writeChanges();
    return deletion.isLastPage ? 'removed' : 'incomplete';
  });

  if (outcome === 'incomplete') return removeShopOwner(context, shopId, ownerId, writeWithRemoval);
  return outcome === 'removed';
}

/** All offers, news and replies of a shop are its current owner's. */
async function prepareContentDeletion(
  scope: TransactionScope,
  shopId: string,
): Promise<{ isLastPage: boolean; writeChanges(): void }> {
  const { db, transaction } = scope;
  const [offers, news, replies] = await Promise.all([
    transaction.get(getOfferCollection(db, shopId).limit(PAGE_SIZE)),
    transaction.get(getNewsCollection(db, shopId).limit(PAGE_SIZE)),
    transaction.get(getOwnerReplyCollection(db).where('shopId', '==', shopId).limit(PAGE_SIZE)),
  ]);

  return {
    isLastPage: [offers, news, replies].every(({ size }) => size < PAGE_SIZE),
    writeChanges() {
      for (const { ref } of [...offers.docs, ...news.docs]) transaction.delete(ref);
      for (const { id } of replies.docs) writeReplyDeletion(scope, id);
    },
  };
}

/** Hours and facts keep their values without a source, so that the community can correct them. */
async function clearOwner(scope: TransactionScope, shop: Shop): Promise<void> {
  const ownerFields = await readOwnerChangeFields(scope, shop, null);
  const state = await readPriceState(scope, shop);
  const removedReports = state.recentReports.filter(({ source }) => source === 'owner');
  const factSources = Object.fromEntries(Object.entries(shop.factSources).filter(([, source]) => source !== 'owner'));

  await applyPriceUpdate(scope, state, { actorId: shop.ownerId, removedReports });
  updateShop(scope.db, scope.transaction, shop.id, { ...ownerFields, factSources });
}
