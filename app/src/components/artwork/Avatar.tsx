import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme';
import { AppText } from '../display/AppText';
import { getArtworkCategory } from './artworkCategory';
import { TINT_BY_CATEGORY } from './DishArtwork';
import { PhotoFill } from './PhotoFill';

interface AvatarProps {
  name: string;
  photoId?: string | null;
  size?: number;
}

export function Avatar({ name, photoId, size = 40 }: AvatarProps): ReactNode {
  const [initial = ''] = Array.from(name);
  const backgroundColor = TINT_BY_CATEGORY[getArtworkCategory(name)];

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="heading"
        color="textOnAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {initial.toUpperCase()}
      </AppText>
      {photoId ? <PhotoFill photoId={photoId} size="thumbnail" /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.pill, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
