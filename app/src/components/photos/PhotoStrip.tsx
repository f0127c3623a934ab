import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout/Row';
import { PhotoButton } from './PhotoButton';
import type { PhotoListProps } from './PhotoViewer';
import { usePhotoViewer } from './usePhotoViewer';

/** A row of thumbnails that open the viewer. They shrink so that the five photos of a visit fit. */
export function PhotoStrip({ photoIds, onReport }: PhotoListProps): ReactNode {
  const { openViewer, viewer } = usePhotoViewer({ photoIds, onReport });
  if (photoIds.length === 0) return null;

  return (
    <Row gap="sm">
      {photoIds.map((photoId, index) => (
        <PhotoButton
          key={photoId}
          photoIds={photoIds}
          index={index}
          size="thumbnail"
          onPress={openViewer}
          style={styles.thumbnail}
        />
      ))}
      {viewer}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, maxWidth: 80, aspectRatio: 1 },
});
