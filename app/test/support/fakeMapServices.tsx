import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';

/** Shows exactly `cameraBounds` and clusters nothing. Pan with `fireEvent(map, 'boundsChange', bounds)`. */
function FakeMapView({ label, cameraBounds, cells, renderCell, children, ...handlers }) {
  const reportBounds = useEffectEvent((bounds) => handlers.onBoundsChange?.(bounds));
  useEffect(() => void reportBounds(cameraBounds), [cameraBounds]);

  return (
    <View testID="map" aria-label={label} cameraBounds={cameraBounds} {...handlers}>
      {cells.map(renderCell)}
      {children}
    </View>
  );
}

function FakeMapMarker({ label, onPress, children }) {
  return (
    <Pressable role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
      {children}
    </Pressable>
  );
}

export function createFakeMapServices() {
  return { MapView: FakeMapView, MapMarker: FakeMapMarker, watchUnmeteredConnection: jest.fn(() => () => {}) };
}
