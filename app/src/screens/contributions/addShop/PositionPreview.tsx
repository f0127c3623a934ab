import { createBoundsAround, createShopCell, type Coordinates, type NearbyShop } from '@drehpunkt/domain';
import Move from 'lucide-react-native/icons/move';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { ShopMap } from '../../../components/map/ShopMap';
import { RADII, SPACING } from '../../../theme';
import { PositionPin } from '../PositionPin';

const CAMERA_RADIUS_METERS = 50;
export const PREVIEW_HEIGHT_DP = 212;

interface PositionPreviewProps {
  position: Coordinates;
  nearbyShops?: NearbyShop[];
  onMovePin: () => void;
}

export function PositionPreview({ position, nearbyShops, onMovePin }: PositionPreviewProps): ReactNode {
  const { t } = useTranslation();
  const cameraBounds = useMemo(() => createBoundsAround(position, CAMERA_RADIUS_METERS), [position]);
  const cells = useMemo(() => nearbyShops?.map(({ shop }) => createShopCell(shop)), [nearbyShops]);

  return (
    <View style={styles.frame}>
      <ShopMap cameraBounds={cameraBounds} cells={cells} isInteractive={false} />
      <PositionPin />
      <View style={styles.action}>
        <Chip icon={Move} label={t('contributions.pin.move')} onPress={onMovePin} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: PREVIEW_HEIGHT_DP, overflow: 'hidden', borderRadius: RADII.card },
  action: { position: 'absolute', top: SPACING.sm, end: SPACING.sm },
});
