import { STANDARD_CATEGORIES, type StandardCategory } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/appServices';
import { createStylesHook, MAX_FONT_SCALES, RADII, SPACING } from '../../theme';
import { DishArtwork, TINT_BY_CATEGORY } from '../artwork/DishArtwork';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Row';

const RING_WIDTH = 2;

interface DishTilesProps {
  label: string;
  value: StandardCategory | undefined;
  onChange: (category: StandardCategory) => void;
}

/** A single choice among the standard dishes, shown as artwork. */
export function DishTiles({ label, value, onChange }: DishTilesProps): ReactNode {
  const styles = useStyles();
  const { system } = useServices();

  function selectCategory(category: StandardCategory): void {
    system.triggerHaptic('selection');
    onChange(category);
  }

  return (
    <Row role="radiogroup" aria-label={label} gap="xs" align="flex-start" style={styles.row}>
      {STANDARD_CATEGORIES.map((category) => (
        <DishTile
          key={category}
          category={category}
          isSelected={category === value}
          onPress={() => selectCategory(category)}
        />
      ))}
    </Row>
  );
}

interface DishTileProps {
  category: StandardCategory;
  isSelected: boolean;
  onPress: () => void;
}

function DishTile({ category, isSelected, onPress }: DishTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.tile}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.artwork, { backgroundColor: TINT_BY_CATEGORY[category] }]}>
          <DishArtwork category={category} size={50} />
        </View>
      </View>
      <AppText
        variant="captionStrong"
        color={isSelected ? 'textPrimary' : 'textMuted'}
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALES.narrowCell}
      >
        {t(`common.categories.${category}`)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { marginHorizontal: -SPACING.xs },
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
