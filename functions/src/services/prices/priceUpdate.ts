import { isDeepStrictEqual } from 'node:util';
import {
  computeItemPrice,
  listAffectedMonths,
  MEATS,
  updateCurrentPrices,
  updateMonthlyPrices,
  type MenuItem,
  type PriceReport,
  type PriceSample,
  type Shop,
  type ShopPrices,
} from '@drehpunkt/domain';
import { getMenuItemCollection, getPriceReportCollection } from '../collections';
import { updateShop } from '../shops/shopDocuments';
import type { TransactionScope } from '../transactionScope';
import { readOlderReports } from './olderReports';
import { selectMenuReports, type PriceState } from './priceState';
import { createPriceSample, writeRecentReports } from './recentReports';

export interface PriceUpdate {
  /** The user who gets no alert for this change. */
  actorId: string | null;
  /** Each replaces a removed report with the same id. */
  addedReports?: PriceReport[];
  removedReports?: PriceSample[];
  /** Stored with the status `active`; ignored if it is on the menu already. */
  addedMenuItem?: MenuItem;
  /** An active item, which gets the status `rejected`. */
  removedMenuItemId?: string;
}

/**
 * The only code that changes price reports, the active menu and prices; it also raises the price alert. An update
 * without changes applies expiry. It reads and then writes: call it once a transaction, after the last other read.
 */
export async function applyPriceUpdate(scope: TransactionScope, state: PriceState, update: PriceUpdate): Promise<void> {
  const { now } = scope;
  const { shop } = state;
  const addedReports = update.addedReports?.map(createPriceSample) ?? [];
  const changedReports = [...(update.removedReports ?? []), ...addedReports];
  const changedIds = new Set(changedReports.map(({ id }) => id));
  const changedMonths = listAffectedMonths(changedReports, now);

  const storedReports = [...(await readOlderReports(scope, shop.id, changedMonths)), ...state.recentReports];
  const reports = [...storedReports.filter(({ id }) => !changedIds.has(id)), ...addedReports];
  const menuItems = listUpdatedMenuItems(state, update);
  const menuReports = selectMenuReports(reports, menuItems);
  const currentPrices = updateCurrentPrices(shop, menuReports, now);

  writeReports(scope, shop.id, update);
  writeRecentReports(scope, shop.id, reports);
  writeMenu(scope, state, menuItems, menuReports);
  writeShopFields(scope, shop, {
    ...currentPrices,
    monthlyPrices: updateMonthlyPrices(shop.monthlyPrices, reports, changedMonths, now),
    menuMeats: MEATS.filter((meat) => menuItems.some((menuItem) => menuItem.meat === meat)),
  });

  const previousCents = shop.announcedPriceCents;
  const priceCents = currentPrices.announcedPriceCents;
  if (priceCents !== null && priceCents !== previousCents) {
    scope.pendingEvents.push({
      kind: 'priceChange',
      actorId: update.actorId,
      shopId: shop.id,
      previousCents,
      priceCents,
    });
  }
}

/** Omits unchanged döner prices, because writing them would schedule a rebuild of the price index. */
function writeShopFields(
  { db, transaction }: TransactionScope,
  shop: Shop,
  fields: ShopPrices & Pick<Shop, 'menuMeats'>,
): void {
  const { price, monthlyPrices, ...otherFields } = fields;
  const hasEqualPrices = isDeepStrictEqual(price, shop.price) && isDeepStrictEqual(monthlyPrices, shop.monthlyPrices);
  updateShop(db, transaction, shop.id, hasEqualPrices ? otherFields : fields);
}

function listUpdatedMenuItems(state: PriceState, { addedMenuItem, removedMenuItemId }: PriceUpdate): MenuItem[] {
  const menuItems = state.menuItems.filter(({ id }) => id !== removedMenuItemId);
  if (!addedMenuItem || menuItems.some(({ id }) => id === addedMenuItem.id)) return menuItems;
  return [...menuItems, { ...addedMenuItem, status: 'active' }];
}

function writeReports({ db, transaction }: TransactionScope, shopId: string, update: PriceUpdate): void {
  const { addedReports = [], removedReports = [] } = update;
  const collection = getPriceReportCollection(db, shopId);
  for (const { id } of removedReports) {
    if (!addedReports.some((report) => report.id === id)) transaction.delete(collection.doc(id));
  }
  for (const report of addedReports) transaction.set(collection.doc(report.id), report);
}

/** Writes only the items that differ from `state`. */
function writeMenu(
  { db, transaction, now }: TransactionScope,
  state: PriceState,
  menuItems: MenuItem[],
  reports: PriceSample[],
): void {
  const collection = getMenuItemCollection(db, state.shop.id);
  for (const menuItem of menuItems) {
    const pricedItem = { ...menuItem, price: computeItemPrice(reports, menuItem.id, now) };
    const storedItem = state.menuItems.find(({ id }) => id === menuItem.id);
    if (!isDeepStrictEqual(pricedItem, storedItem)) transaction.set(collection.doc(menuItem.id), pricedItem);
  }
  for (const removedItem of state.menuItems.filter((menuItem) => !menuItems.includes(menuItem))) {
    transaction.set(collection.doc(removedItem.id), { ...removedItem, status: 'rejected', price: null });
  }
}
