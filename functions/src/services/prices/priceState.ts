import {
  AppError,
  computeItemPrice,
  computeShopPrice,
  createStandardMenuItem,
  getReferencePriceCents,
  isPriceOutlier,
  MEATS,
  STANDARD_CATEGORIES,
  type MenuItem,
  type PriceSample,
  type Shop,
} from '@drehpunkt/domain';
import { getMenuItemCollection } from '../collections';
import type { TransactionScope } from '../transactionScope';
import { readRecentReports } from './recentReports';

/** Everything that a shop's current prices depend on. */
export interface PriceState {
  shop: Shop;
  /** The active items. */
  menuItems: MenuItem[];
  recentReports: PriceSample[];
}

/** A stored report with the same `id` is being edited and is left out of the reference price. */
type ProposedReport = Pick<PriceSample, 'id' | 'menuItemId' | 'priceCents'>;

export async function readPriceState(scope: TransactionScope, shop: Shop): Promise<PriceState> {
  const [menuSnapshot, recentReports] = await Promise.all([
    scope.transaction.get(getMenuItemCollection(scope.db, shop.id).where('status', '==', 'active')),
    readRecentReports(scope, shop.id),
  ]);
  return { shop, menuItems: menuSnapshot.docs.map((snapshot) => snapshot.data()), recentReports };
}

/** Returns an active item, or a standard item that `addedMenuItem` of a price update then stores. */
export function requireMenuItem({ shop, menuItems }: PriceState, menuItemId: string): MenuItem {
  const standardItems = STANDARD_CATEGORIES.flatMap((category) =>
    MEATS.map((meat) => createStandardMenuItem(shop.id, category, meat)),
  );
  const menuItem = [...menuItems, ...standardItems].find(({ id }) => id === menuItemId);
  if (!menuItem) throw new AppError('menu-item-not-found', `shopId ${shop.id} has no active menuItemId ${menuItemId}`);
  return menuItem;
}

/** Reports of a removed item stay in the monthly history but count towards no current price. */
export function selectMenuReports(reports: PriceSample[], menuItems: MenuItem[]): PriceSample[] {
  const menuItemIds = new Set(menuItems.map(({ id }) => id));
  return reports.filter((report) => menuItemIds.has(report.menuItemId));
}

function computeReferenceCents(state: PriceState, report: ProposedReport, now: Date): number | null {
  const otherReports = selectMenuReports(state.recentReports, state.menuItems).filter(({ id }) => id !== report.id);
  return getReferencePriceCents(
    computeItemPrice(otherReports, report.menuItemId, now)?.priceCents,
    computeShopPrice(otherReports, now)?.priceCents,
  );
}

export function isOutlierReport(state: PriceState, report: ProposedReport, now: Date): boolean {
  return isPriceOutlier(report.priceCents, computeReferenceCents(state, report, now));
}

export function rejectOutlierReport(state: PriceState, report: ProposedReport, now: Date): void {
  const referenceCents = computeReferenceCents(state, report, now);
  if (referenceCents === null || !isPriceOutlier(report.priceCents, referenceCents)) return;
  const message = `priceCents ${report.priceCents} is an outlier for referenceCents ${referenceCents}`;
  throw new AppError('price-outlier', message, { referenceCents });
}
