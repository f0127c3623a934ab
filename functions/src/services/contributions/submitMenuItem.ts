import {
  AppError,
  createShopReference,
  isSameDishName,
  LIMITS,
  type MenuItem,
  type SubmitMenuItemRequest,
} from '@drehpunkt/domain';
import { getMenuItemCollection } from '../collections';
import type { ServiceContext } from '../context';
import { readReportableShop } from '../facts/readReportableShop';
import { readPriceState, rejectOutlierReport } from '../prices/priceState';
import { requireQuota, type RateLimit } from '../rateLimits';
import { runInTransaction } from '../transactionScope';
import { createPendingFields, getSubmissionCollection, isRepeatedRequest, type Author } from './contributionDocuments';

const DAILY_LIMIT: RateLimit = { errorCode: 'menu-item-daily-limit', maxCount: LIMITS.menuItemsPerDay, period: 'day' };

/** The price stays on the submission, so that it counts nowhere before the approval. */
export function submitMenuItem(context: ServiceContext, author: Author, request: SubmitMenuItemRequest): Promise<void> {
  const { id, shopId, name, category, meat, priceCents } = request;

  return runInTransaction(context, async (scope) => {
    const { db, transaction, now } = scope;
    const reference = getSubmissionCollection(db).doc(id);
    if (isRepeatedRequest((await transaction.get(reference)).data(), author)) return;

    const shop = await readReportableShop(scope, shopId, author.id);
    const quota = await requireQuota(scope, transaction, DAILY_LIMIT, author.id);
    const state = await readPriceState(scope, shop);
    const menuItemCollection = getMenuItemCollection(db, shopId);
    const pendingItems = await transaction.get(menuItemCollection.where('status', '==', 'pending'));
    rejectDuplicateName(name, [...state.menuItems, ...pendingItems.docs.map((snapshot) => snapshot.data())]);
    rejectOutlierReport(state, { id, menuItemId: id, priceCents }, now);

    quota.incrementCounter();
    const menuItem: MenuItem = { id, shopId, name, category, meat, status: 'pending', price: null };
    transaction.create(menuItemCollection.doc(id), menuItem);
    transaction.create(reference, {
      ...request,
      ...createPendingFields(id, author, now),
      ...createShopReference(shop),
      kind: 'menuItem',
    });
  });
}

function rejectDuplicateName(name: string, menuItems: MenuItem[]): void {
  const duplicate = menuItems.find((menuItem) => menuItem.name !== null && isSameDishName(menuItem.name, name));
  if (!duplicate) return;
  const errorCode = duplicate.status === 'pending' ? 'menu-item-pending' : 'menu-item-exists';
  throw new AppError(errorCode, `shopId ${duplicate.shopId} has an item of this name with status ${duplicate.status}`);
}
