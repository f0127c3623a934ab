import { randomUUID } from 'node:crypto';
import {
  AppError,
  createStandardMenuItem,
  isSameDishName,
  LIMITS,
  type AddMenuItemRequest,
  type MenuItem,
  type OwnedShopRequest,
  type PriceReport,
  type RemoveMenuItemRequest,
  type SetVerifiedPriceRequest,
  type User,
} from '@drehpunkt/domain';
import type { ServiceContext } from '../context';
import { readPriceState, requireMenuItem, type PriceState } from '../prices/priceState';
import { applyPriceUpdate, type PriceUpdate } from '../prices/priceUpdate';
import { requireQuota, type RateLimit } from '../rateLimits';
import { runAsOwner } from './ownedShop';

/** Bounds a shop's price reports and the alerts that its watchers get. */
const MENU_LIMIT: RateLimit = {
  errorCode: 'menu-update-daily-limit',
  maxCount: LIMITS.menuUpdatesPerDay,
  period: 'day',
};

export function addMenuItem(context: ServiceContext, user: User, request: AddMenuItemRequest): Promise<void> {
  const menuItem = createMenuItem(request);

  return updateMenu(context, user, request.shopId, ({ shop, menuItems }) => {
    if (menuItems.length >= LIMITS.menuItemsPerShop) {
      throw new AppError('menu-full', `shopId ${shop.id} has ${menuItems.length} menu items`);
    }
    if (menuItems.some((listedItem) => isSameDish(listedItem, menuItem))) {
      throw new AppError('menu-item-already-listed', `shopId ${shop.id} lists this name, category and meat`);
    }
    return {
      addedMenuItem: menuItem,
      addedReports: [createOwnerReport(user.id, menuItem, request.priceCents, context.now)],
    };
  });
}

/** The owner's reports go too, because a visit can put a standard item back on the menu. */
export function removeMenuItem(context: ServiceContext, user: User, request: RemoveMenuItemRequest): Promise<void> {
  const { shopId, menuItemId } = request;
  return updateMenu(context, user, shopId, ({ recentReports }) => ({
    removedMenuItemId: menuItemId,
    removedReports: recentReports.filter((report) => report.source === 'owner' && report.menuItemId === menuItemId),
  }));
}

export function setVerifiedPrice(context: ServiceContext, user: User, request: SetVerifiedPriceRequest): Promise<void> {
  return updateMenu(context, user, request.shopId, (state) => {
    const menuItem = requireMenuItem(state, request.menuItemId);
    return {
      addedMenuItem: menuItem,
      addedReports: [createOwnerReport(user.id, menuItem, request.priceCents, context.now)],
    };
  });
}

/** Reports every verified price again, which restarts its 90 days. */
export function confirmVerifiedPrices(context: ServiceContext, user: User, request: OwnedShopRequest): Promise<void> {
  return updateMenu(context, user, request.shopId, ({ menuItems }) => ({
    addedReports: menuItems.flatMap((menuItem) =>
      menuItem.price?.source === 'owner'
        ? createOwnerReport(user.id, menuItem, menuItem.price.priceCents, context.now)
        : [],
    ),
  }));
}

function updateMenu(
  context: ServiceContext,
  user: User,
  shopId: string,
  createUpdate: (state: PriceState) => Omit<PriceUpdate, 'actorId'>,
): Promise<void> {
  return runAsOwner(context, user, shopId, async (scope, shop) => {
    const quota = await requireQuota(scope, scope.transaction, MENU_LIMIT, shopId);
    const state = await readPriceState(scope, shop);
    await applyPriceUpdate(scope, state, { ...createUpdate(state), actorId: user.id });
    quota.incrementCounter();
  });
}

function createMenuItem({ shopId, name, category, meat }: AddMenuItemRequest): MenuItem {
  if (name === '' && category !== 'other') return createStandardMenuItem(shopId, category, meat);
  return { id: randomUUID(), shopId, name, category, meat, status: 'active', price: null };
}

function isSameDish(first: MenuItem, second: MenuItem): boolean {
  const hasSameName = isSameDishName(first.name ?? '', second.name ?? '');
  return hasSameName && first.category === second.category && first.meat === second.meat;
}

export function createOwnerReport(ownerId: string, menuItem: MenuItem, priceCents: number, now: Date): PriceReport {
  return {
    id: randomUUID(),
    shopId: menuItem.shopId,
    menuItemId: menuItem.id,
    category: menuItem.category,
    priceCents,
    source: 'owner',
    reportedBy: ownerId,
    reportedAtMs: now.getTime(),
  };
}
