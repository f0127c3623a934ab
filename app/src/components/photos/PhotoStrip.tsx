import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout/Row';
import { PhotoButton } from './PhotoButton';
import { PhotoViewer, type PhotoListProps } from './PhotoViewer';

/** A row of thumbnails that open the viewer. They shrink so that the five photos of a visit fit. */
export function PhotoStrip({ photoIds, onReport }: PhotoListProps): ReactNode {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photoIds.length === 0) return null;

  return (
    <Row gap="sm">
      {photoIds.map((photoId, index) => (
        <PhotoButton
          key={photoId}
          photoIds={photoIds}
          index={index}
          size="thumbnail"
          onPress={setOpenIndex}
          style={styles.thumbnail}
        />
      ))}
      {openIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={openIndex}
          onReport={onReport}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flex: 1, maxWidth: 80, aspectRatio: 1 },
});
