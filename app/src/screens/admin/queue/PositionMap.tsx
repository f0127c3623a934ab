import type { Coordinates } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNearbyShops } from '../../../api/nearbyShops';
import { PinnedMap } from '../../../components/map/PinnedMap';
import { RADII } from '../../../theme';

export const NEARBY_RADIUS_METERS = 150;

/** A proposed position among the listed shops around it. */
export function PositionMap({ position }: { position: Coordinates }): ReactNode {
  const nearbyShops = useNearbyShops(position, NEARBY_RADIUS_METERS).data;

  return (
    <View style={styles.frame}>
      <PinnedMap position={position} nearbyShops={nearbyShops} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 168, overflow: 'hidden', borderRadius: RADII.photo },
});
