import type { ShopListing } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useMenuItems, useShop } from '../../api/shops';
import { PendingScreen } from '../../components/states/PendingScreen';

interface ShopFormStatesProps {
  header: ReactNode;
  shopId: string;
  /** Returns a whole screen. */
  children: (listing: ShopListing) => ReactNode;
}

/** Renders the loading and error states of a form that needs a shop's current values. */
export function ShopFormStates({ header, shopId, children }: ShopFormStatesProps): ReactNode {
  const shopQuery = useShop(shopId);
  const menuQuery = useMenuItems(shopId);
  if (shopQuery.data && menuQuery.data) return children({ ...shopQuery.data, menuItems: menuQuery.data });

  return <PendingScreen header={header} queries={[shopQuery, menuQuery]} />;
}
