import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook, RADII, SIZES, SPACING, TINTS } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';

export const PHOTO_TILE_SIZE = 80;

export interface RemovablePhotoProps {
  /** Names the photo for screen readers. */
  label: string;
  onRemove: () => void;
  size?: number;
}

/** A square frame around `children`, with a remove button in its corner. */
export function RemovablePhoto({
  label,
  onRemove,
  size = PHOTO_TILE_SIZE,
  children,
}: RemovablePhotoProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={{ width: size, height: size }}>
      <View style={styles.frame}>{children}</View>
      <Touchable aria-label={t('photos.removeLabel', { photo: label })} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeBadge}>
          <Icon icon={X} size={14} color="textInverse" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { flex: 1, borderRadius: RADII.photo, overflow: 'hidden', backgroundColor: TINTS.peach },
  removeButton: {
    position: 'absolute',
    top: -SPACING.md,
    end: -SPACING.md,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeBadge: {
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.surfaceInverse,
  },
}));
