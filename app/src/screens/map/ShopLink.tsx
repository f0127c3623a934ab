import { computeDistanceMeters, type ShopSummary } from '@drehpunkt/domain';
import { memo, type ReactNode } from 'react';
import { useUserPosition } from '../../catalog/locationStore';
import { Touchable } from '../../components/controls/Touchable';
import { ShopRow } from '../../components/shops/ShopRow';

interface ShopLinkProps {
  shop: ShopSummary;
  onPress: (shop: ShopSummary) => void;
}

export const ShopLink = memo(function ShopLink({ shop, onPress }: ShopLinkProps): ReactNode {
  const position = useUserPosition();
  return (
    <Touchable onPress={() => onPress(shop)}>
      <ShopRow shop={shop} distanceMeters={position && computeDistanceMeters(position, shop)} />
    </Touchable>
  );
});
