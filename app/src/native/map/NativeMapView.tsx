import { useEffect, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import MapView, { PROVIDER_GOOGLE, type Details, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapViewProps } from '../../services/map';
import { DURATIONS_MS, useTheme } from '../../theme';
import { createGoogleMapStyle } from './googleMapStyle';
import { convertToBounds, convertToRegion } from './region';
import { useClustering } from './useClustering';

const MIN_ZOOM = 4;

export function NativeMapView(props: MapViewProps): ReactNode {
  const { label, cameraBounds, isInteractive, onBoundsChange, onGesture, onPress } = props;
  const { colors, colorScheme } = useTheme();
  const mapStyle = useMemo(() => createGoogleMapStyle(colors), [colors]);
  const animationMs = useReducedMotion() ? 0 : DURATIONS_MS.screen;
  const mapRef = useRef<MapView>(null);
  const appliedBoundsRef = useRef(cameraBounds);
  const [initialRegion] = useState(() => convertToRegion(cameraBounds));
  const [longitudeDelta, setLongitudeDelta] = useState(initialRegion.longitudeDelta);
  const [isReady, setIsReady] = useState(false);
  const clusteringProps = useClustering(props, longitudeDelta / useWindowDimensions().width);

  // The native map drops camera commands until it is ready.
  useEffect(() => {
    if (!isReady || cameraBounds === appliedBoundsRef.current) return;
    appliedBoundsRef.current = cameraBounds;
    mapRef.current?.animateToRegion(convertToRegion(cameraBounds), animationMs);
  }, [isReady, cameraBounds, animationMs]);

  // The library declares the parameter as a ref, but passes the map itself.
  function storeMap(map: Ref<MapView>): void {
    if (map instanceof MapView) mapRef.current = map;
  }

  function handleRegionChange(region: Region): void {
    // The delta is zero before layout and negative across the antimeridian.
    if (region.longitudeDelta <= 0) return;
    setLongitudeDelta(region.longitudeDelta);
    onBoundsChange?.(convertToBounds(region));
  }

  function handleRegionChangeStart(_region: Region, { isGesture }: Details): void {
    if (isGesture) onGesture?.();
  }

  return (
    <ClusteredMapView
      {...clusteringProps}
      mapRef={storeMap}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      customMapStyle={mapStyle}
      userInterfaceStyle={colorScheme}
      initialRegion={initialRegion}
      minZoomLevel={MIN_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={handleRegionChangeStart}
      onRegionChangeComplete={handleRegionChange}
      onPress={() => onPress?.()}
    />
  );
}
