import { Image, type ImageLoadEventData } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getPhotoUrl } from '../../api/photoUrl';
import { useServices } from '../../services/appServices';
import { DURATIONS_MS, useTheme } from '../../theme';
import { TextButton } from '../controls/TextButton';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Column } from '../layout/Column';
import { ZoomableView, type ZoomProps } from './ZoomableView';

const ANIMATION = { duration: DURATIONS_MS.panel };
/** A swipe counts as if it continued at its final velocity for this long. */
const MOMENTUM_SECONDS = 0.15;
const MIN_SWIPE_PAGE_FRACTION = 0.25;

interface PhotoPagerProps {
  photoIds: string[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** Pages with a transform, because a ScrollView's right-to-left offsets differ between iOS and Android. */
export function PhotoPager({ photoIds, index, onIndexChange }: PhotoPagerProps): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const pageOffset = useTheme().isRtl ? -width : width;
  const lastIndex = photoIds.length - 1;
  const animatedIndex = useSharedValue(index);
  const trackStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -animatedIndex.get() * pageOffset }] }));
  const [zoomedPhotoId, setZoomedPhotoId] = useState<string | null>(null);
  if (zoomedPhotoId !== null && zoomedPhotoId !== photoIds[index]) setZoomedPhotoId(null);

  useEffect(() => {
    animatedIndex.set(withTiming(index, ANIMATION));
  }, [animatedIndex, index]);

  const swipe = Gesture.Pan()
    .enabled(zoomedPhotoId === null)
    .maxPointers(1)
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => animatedIndex.set(index - translationX / pageOffset))
    .onEnd(({ translationX, velocityX }) => {
      const pageFraction = -(translationX + velocityX * MOMENTUM_SECONDS) / pageOffset;
      const step = Math.abs(pageFraction) < MIN_SWIPE_PAGE_FRACTION ? 0 : Math.sign(pageFraction);
      const nextIndex = Math.max(0, Math.min(index + step, lastIndex));
      animatedIndex.set(withTiming(nextIndex, ANIMATION));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, trackStyle]}>
          {photoIds.map(
            (photoId, pageIndex) =>
              Math.abs(pageIndex - index) <= 1 && (
                <View
                  key={photoId}
                  aria-hidden={pageIndex !== index}
                  style={[StyleSheet.absoluteFill, { transform: [{ translateX: pageIndex * pageOffset }] }]}
                >
                  <PhotoPage
                    photoId={photoId}
                    label={t('photos.position', { position: pageIndex + 1, total: photoIds.length })}
                    isZoomed={photoId === zoomedPhotoId}
                    onZoomChange={(isZoomed) => setZoomedPhotoId(isZoomed ? photoId : null)}
                  />
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function PhotoPage({ photoId, label, ...zoomProps }: ZoomProps & { photoId: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { colors } = useTheme();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [aspectRatio, setAspectRatio] = useState(1);

  function handleLoad({ source }: ImageLoadEventData): void {
    setAspectRatio(source.width / source.height);
    setStatus('loaded');
  }

  if (status === 'failed') {
    return (
      <Column gap="sm" align="center" justify="center" isFlexible>
        <Icon icon={ImageOff} size={40} color="textMuted" />
        <AppText color="textSecondary" isCentered>
          {t('photos.loadFailed')}
        </AppText>
        <TextButton label={t('common.actions.retry')} onPress={() => setStatus('loading')} />
      </Column>
    );
  }
  return (
    <Column justify="center" isFlexible>
      {status === 'loading' && <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />}
      <ZoomableView aspectRatio={aspectRatio} {...zoomProps}>
        <Image
          accessible
          accessibilityLabel={label}
          source={getPhotoUrl(backend, photoId, 'full')}
          contentFit="contain"
          allowDownscaling={false}
          transition={DURATIONS_MS.panel}
          onLoad={handleLoad}
          onError={() => setStatus('failed')}
          style={StyleSheet.absoluteFill}
        />
      </ZoomableView>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
