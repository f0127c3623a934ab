import type { PhotoSize } from '@drehpunkt/domain';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getPhotoUrl } from '../../api/photoUrl';
import { useServices } from '../../services/appServices';
import { DURATIONS_MS } from '../../theme';

/** A stored photo that fills its parent. The parent's content shows until the photo loads, or if it fails to. */
export function PhotoFill({ photoId, size }: { photoId: string; size: PhotoSize }): ReactNode {
  const { backend } = useServices();
  return (
    <Image
      source={getPhotoUrl(backend, photoId, size)}
      recyclingKey={photoId}
      transition={DURATIONS_MS.panel}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
