import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarkerProps } from '../../services/map';

const ANCHOR_POINTS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

export function NativeMapMarker(props: MapMarkerProps): ReactNode {
  const { lat, lng, label, widthDp, heightDp, anchor, zIndex, onPress, children } = props;
  // While it tracks view changes, the map redraws the marker's bitmap continuously.
  const [hasLayout, setHasLayout] = useState(false);

  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={ANCHOR_POINTS[anchor]}
      zIndex={zIndex}
      tracksViewChanges={!hasLayout}
      tappable={onPress !== undefined}
      stopPropagation
      onPress={onPress}
      accessible
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
    >
      <View collapsable={false} style={{ width: widthDp, height: heightDp }} onLayout={() => setHasLayout(true)}>
        {children}
      </View>
    </Marker>
  );
}
