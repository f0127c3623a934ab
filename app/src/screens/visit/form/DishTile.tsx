import type { StandardCategory } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DishArtwork, TINT_BY_CATEGORY } from '../../../components/artwork/DishArtwork';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';
import { createStylesHook, RADII, SPACING } from '../../../theme';

const RING_WIDTH = 2;

interface DishTileProps {
  category: StandardCategory;
  isSelected: boolean;
  onPress: () => void;
}

export function DishTile({ category, isSelected, onPress }: DishTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.tile}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.artwork, { backgroundColor: TINT_BY_CATEGORY[category] }]}>
          <DishArtwork category={category} size={50} />
        </View>
      </View>
      <AppText variant="captionStrong" color={isSelected ? 'textPrimary' : 'textMuted'} isCentered>
        {t(`common.categories.${category}`)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: { flex: 1, gap: SPACING.xs },
  ring: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: RADII.photo + 2 * RING_WIDTH,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.textPrimary },
  artwork: { height: 62, borderRadius: RADII.photo, alignItems: 'center', justifyContent: 'center' },
}));
