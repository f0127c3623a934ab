import { type Coordinates, createBoundsAround, createShopCell, type NearbyShop } from '@drehpunkt/domain';
import { type ReactNode, useMemo } from 'react';
import { PositionPin } from './PositionPin';
import { ShopMap } from './ShopMap';

const CAMERA_RADIUS_METERS = 50;

interface PinnedMapProps {
  position: Coordinates;
  nearbyShops?: NearbyShop[];
}

/** A static street-level map that fills its parent, with a pin at `position`. */
export function PinnedMap({ position: { lat, lng }, nearbyShops }: PinnedMapProps): ReactNode {
  const cameraBounds = useMemo(() => createBoundsAround({ lat, lng }, CAMERA_RADIUS_METERS), [lat, lng]);
  const cells = useMemo(() => nearbyShops?.map(({ shop }) => createShopCell(shop)), [nearbyShops]);

  return (
    <>
      <ShopMap cameraBounds={cameraBounds} cells={cells} isInteractive={false} />
      <PositionPin />
    </>
  );
}
