import type { Category } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme';
import { DishArtwork, TINT_BY_CATEGORY } from './DishArtwork';
import { PhotoFill } from './PhotoFill';

interface ThumbnailProps {
  category: Category;
  photoId?: string | null;
  size?: number;
}

/** Dish artwork on its tint, covered by the photo once that has loaded. */
export function Thumbnail({ category, photoId, size = 68 }: ThumbnailProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: TINT_BY_CATEGORY[category] }]}
    >
      <DishArtwork category={category} size={Math.round(size * 0.74)} />
      {photoId ? <PhotoFill photoId={photoId} size="thumbnail" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.photo, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
