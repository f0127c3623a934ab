import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../services/appServices';

/** A photo on this device that fills its parent. */
export function LocalPhotoFill({ fileName }: { fileName: string }): ReactNode {
  const { photoFiles } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['localPhotoUri', fileName],
    queryFn: () => photoFiles.getUri(fileName),
    staleTime: Infinity,
  });

  return uri ? <Image source={uri} cachePolicy="memory" accessibilityLabel="" style={StyleSheet.absoluteFill} /> : null;
}
