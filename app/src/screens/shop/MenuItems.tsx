import { CATEGORIES, type MenuItem } from '@drehpunkt/domain';
import { Fragment, type ReactNode } from 'react';
import { useOwnShopReports } from '../../api/ownShopReports';
import { Column } from '../../components/layout/Column';
import { Divider } from '../../components/layout/Divider';
import { useCurrentUser } from '../../session/sessionStore';
import { MenuItemRow } from './MenuItemRow';
import { MissingPriceCard } from './MissingPriceCard';
import type { ShopDetail } from './useShopDetail';

/** By category; within one, verified prices first, then ascending by price, with unpriced items last. */
function compareMenuItems(first: MenuItem, second: MenuItem): number {
  return (
    CATEGORIES.indexOf(first.category) - CATEGORIES.indexOf(second.category) ||
    Number(second.price?.source === 'owner') - Number(first.price?.source === 'owner') ||
    (first.price?.priceCents ?? Number.MAX_SAFE_INTEGER) - (second.price?.priceCents ?? Number.MAX_SAFE_INTEGER)
  );
}

export function MenuItems({ detail, menuItems }: { detail: ShopDetail; menuItems: MenuItem[] }): ReactNode {
  const { summary, isOwner } = detail;
  const ownReports = useOwnShopReports(summary.id, useCurrentUser()?.id).data;
  const sortedItems = [...menuItems].sort(compareMenuItems);
  const firstPricedItem = sortedItems.find((menuItem) => menuItem.price);

  function hasPriceQuestion(menuItem: MenuItem): boolean {
    return menuItem === firstPricedItem && !isOwner && !ownReports?.recentlyPricedItemIds.includes(menuItem.id);
  }

  return (
    <>
      {summary.priceCents === null && !isOwner && <MissingPriceCard shop={summary} />}
      {sortedItems.length > 0 && (
        <Column>
          {sortedItems.map((menuItem, index) => (
            <Fragment key={menuItem.id}>
              {index > 0 && <Divider />}
              <MenuItemRow detail={detail} menuItem={menuItem} hasPriceQuestion={hasPriceQuestion(menuItem)} />
            </Fragment>
          ))}
        </Column>
      )}
    </>
  );
}
