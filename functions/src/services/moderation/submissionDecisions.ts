import { randomUUID } from 'node:crypto';
import {
  AppError,
  isSameDishName,
  LIMITS,
  type ContributionFields,
  type MenuItem,
  type MenuItemSubmission,
  type PriceReport,
  type ShopSubmission,
} from '@drehpunkt/domain';
import { getMenuItemCollection, getOpeningHoursCollection, getShopCollection } from '../collections';
import { requireDocument } from '../documentReads';
import { readPriceState } from '../prices/priceState';
import { applyPriceUpdate } from '../prices/priceUpdate';
import { markShopChanged } from '../shops/shopChanges';
import { readActiveShop, updateShop } from '../shops/shopDocuments';
import { prepareApprovalCount } from '../stats/statsUpdate';
import type { TransactionScope } from '../transactionScope';

export async function approveShop(scope: TransactionScope, { shopId, userId }: ShopSubmission): Promise<void> {
  const approvalCount = await prepareApprovalCount(scope, userId, 'approvedShopCount');
  updateShop(scope.db, scope.transaction, shopId, { status: 'active', createdBy: null });
  approvalCount.writeChanges();
}

export function rejectShop({ db, transaction }: TransactionScope, { shopId }: ShopSubmission): void {
  transaction.delete(getShopCollection(db).doc(shopId));
  transaction.delete(getOpeningHoursCollection(db).doc(shopId));
  markShopChanged(db, transaction, shopId, { affectsPriceIndex: false });
}

export async function approveMenuItem(scope: TransactionScope, submission: MenuItemSubmission): Promise<void> {
  const { id, shopId, userId, name, priceCents } = submission;
  const state = await readPriceState(scope, await readActiveShop(scope.db, scope.transaction, shopId));
  if (state.menuItems.length >= LIMITS.menuItemsPerShop) {
    throw new AppError('menu-full', `shopId ${shopId} has ${state.menuItems.length} menu items`);
  }
  if (state.menuItems.some((item) => item.name !== null && isSameDishName(item.name, name))) {
    throw new AppError('menu-item-exists', `shopId ${shopId} has an active item with the name of id ${id}`);
  }

  const menuItem = await requireDocument(scope, getMenuItemCollection(scope.db, shopId), id);
  const approvalCount = await prepareApprovalCount(scope, userId, 'approvedMenuItemCount');
  await applyPriceUpdate(scope, state, {
    actorId: userId,
    addedMenuItem: menuItem,
    addedReports: [createContributedReport(submission, menuItem, priceCents)],
  });
  approvalCount.writeChanges();
}

export function rejectMenuItem({ db, transaction }: TransactionScope, { id, shopId }: MenuItemSubmission): void {
  transaction.delete(getMenuItemCollection(db, shopId).doc(id));
}

/** The report is dated by the contribution, because that is when its author saw the price. */
export function createContributedReport(
  { userId, createdAtMs }: ContributionFields,
  { id: menuItemId, shopId, category }: MenuItem,
  priceCents: number,
): PriceReport {
  return {
    id: randomUUID(),
    shopId,
    menuItemId,
    category,
    priceCents,
    source: 'community',
    reportedBy: userId,
    reportedAtMs: createdAtMs,
  };
}
