import { createBoundsAround, createShopCell, type Coordinates } from '@drehpunkt/domain';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNearbyShops } from '../../../api/nearbyShops';
import { ShopMap } from '../../../components/map/ShopMap';
import { RADII } from '../../../theme';
import { PositionPin } from '../../contributions/PositionPin';

export const NEARBY_RADIUS_METERS = 150;
const CAMERA_RADIUS_METERS = 50;

/** A proposed position among the listed shops around it. */
export function PositionMap({ position: { lat, lng } }: { position: Coordinates }): ReactNode {
  const nearbyShops = useNearbyShops({ lat, lng }, NEARBY_RADIUS_METERS).data;
  const cameraBounds = useMemo(() => createBoundsAround({ lat, lng }, CAMERA_RADIUS_METERS), [lat, lng]);
  const cells = useMemo(() => nearbyShops?.map(({ shop }) => createShopCell(shop)), [nearbyShops]);

  return (
    <View style={styles.frame}>
      <ShopMap cameraBounds={cameraBounds} cells={cells} isInteractive={false} />
      <PositionPin />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 168, overflow: 'hidden', borderRadius: RADII.photo },
});
