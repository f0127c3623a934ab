import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS } from '../../theme';
import { NO_ZOOM, panZoom, scaleZoom } from './zoomTransform';

const ANIMATION = { duration: DURATIONS_MS.panel };
const DOUBLE_TAP_SCALE = 2.5;

export interface ZoomProps {
  /** Changing it to `false` resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

interface ZoomableViewProps extends ZoomProps {
  /** Width divided by height of the content, which is centered and fits the view. */
  aspectRatio: number;
  children: ReactNode;
}

/** Fills its parent. A pinch or a double tap zooms `children`, and a drag pans them while they are zoomed. */
export function ZoomableView({ aspectRatio, isZoomed, onZoomChange, children }: ZoomableViewProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const viewport = { width, height, aspectRatio };
  const zoom = useSharedValue(NO_ZOOM);
  const zoomStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = zoom.get();
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(NO_ZOOM, ANIMATION));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport)),
    )
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, viewport)));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      if (!isZoomed) zoom.set(withTiming(scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, viewport), ANIMATION));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  // The detector's view is not transformed, so that gesture coordinates do not depend on the zoom.
  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View
        collapsable={false}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        style={[StyleSheet.absoluteFill, styles.viewport]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
});
