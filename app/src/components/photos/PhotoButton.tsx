import type { PhotoSize } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADII } from '../../theme';
import { getArtworkCategory } from '../artwork/artworkCategory';
import { DishArtwork, TINT_BY_CATEGORY } from '../artwork/DishArtwork';
import { PhotoFill } from '../artwork/PhotoFill';
import { Touchable } from '../controls/Touchable';

interface PhotoButtonProps {
  photoIds: string[];
  index: number;
  size: PhotoSize;
  onPress: (index: number) => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The photo at `index`, if there is one. Dish artwork shows until it has loaded. */
export function PhotoButton({ photoIds, index, size, onPress, style, children }: PhotoButtonProps): ReactNode {
  const { t } = useTranslation();
  const photoId = photoIds[index];
  if (!photoId) return null;

  const category = getArtworkCategory(photoId);
  return (
    <Touchable
      aria-label={t('photos.position', { position: index + 1, total: photoIds.length })}
      onPress={() => onPress(index)}
      style={[styles.frame, { backgroundColor: TINT_BY_CATEGORY[category] }, style]}
    >
      <DishArtwork category={category} size={size === 'full' ? 120 : 52} />
      <PhotoFill photoId={photoId} size={size} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.photo, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
