import type { Coordinates, NearbyShop } from '@drehpunkt/domain';
import Move from 'lucide-react-native/icons/move';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { PinnedMap } from '../../../components/map/PinnedMap';
import { RADII, SPACING } from '../../../theme';

export const PREVIEW_HEIGHT_DP = 212;

interface PositionPreviewProps {
  position: Coordinates;
  nearbyShops?: NearbyShop[];
  onMovePin: () => void;
}

export function PositionPreview({ position, nearbyShops, onMovePin }: PositionPreviewProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.frame}>
      <PinnedMap position={position} nearbyShops={nearbyShops} />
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
