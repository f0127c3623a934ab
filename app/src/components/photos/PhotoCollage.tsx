import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { AppText } from '../display/AppText';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { PhotoButton } from './PhotoButton';
import { PhotoScrim } from './PhotoScrim';
import type { PhotoListProps } from './PhotoViewer';
import { usePhotoViewer } from './usePhotoViewer';

const VISIBLE_PHOTO_COUNT = 3;

/** One photo, two of equal size, or a large one with two small ones beside it; each opens the viewer. */
export function PhotoCollage({ photoIds, onReport }: PhotoListProps): ReactNode {
  const { formatCount } = useFormatters();
  const { openViewer, viewer } = usePhotoViewer({ photoIds, onReport });
  if (photoIds.length === 0) return null;

  const overflowCount = photoIds.length - VISIBLE_PHOTO_COUNT;
  const buttonProps = { photoIds, onPress: openViewer };
  return (
    <Row gap="sm" align="stretch" style={styles.collage}>
      <PhotoButton {...buttonProps} index={0} size="full" style={photoIds.length === 2 ? styles.small : styles.large} />
      {photoIds.length > 1 && (
        <Column gap="sm" isFlexible>
          <PhotoButton {...buttonProps} index={1} size="thumbnail" style={styles.small} />
          <PhotoButton {...buttonProps} index={2} size="thumbnail" style={styles.small}>
            {overflowCount > 0 && (
              <PhotoScrim>
                <AppText variant="figureLarge">+{formatCount(overflowCount)}</AppText>
              </PhotoScrim>
            )}
          </PhotoButton>
        </Column>
      )}
      {viewer}
    </Row>
  );
}

const styles = StyleSheet.create({
  collage: { width: '100%', aspectRatio: 5 / 3 },
  large: { flex: 2 },
  small: { flex: 1 },
});
