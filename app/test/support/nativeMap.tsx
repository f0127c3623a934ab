// Drives the phone's real map component. Only the native views below react-native-maps are absent.
import { act, screen } from '@testing-library/react-native';
import MapView, { Marker } from 'react-native-maps';
import { NativeMapMarker } from '../../src/native/map/NativeMapMarker';
import { NativeMapView } from '../../src/native/map/NativeMapView';
import { convertToRegion } from '../../src/native/map/region';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
// On iOS the library checks at import time that its Google Maps view is linked.
jest.mock('react-native-maps', () => {
  const spy = jest.spyOn(jest.requireActual('react-native').UIManager, 'hasViewManagerConfig').mockReturnValue(true);
  const library = jest.requireActual('react-native-maps');
  spy.mockRestore();
  return library;
});

export const NATIVE_MAP_SERVICES = { MapView: NativeMapView, MapMarker: NativeMapMarker };

/** Returns the host view, whose props are those that the native map receives. */
export function getNativeMap() {
  return screen.UNSAFE_getByType(MapView).find((node) => typeof node.type === 'string');
}

export function listNativeMarkers() {
  return screen.UNSAFE_queryAllByType(Marker);
}

export function emitMapReady(map = getNativeMap()) {
  act(() => map.props.onMapReady());
}

export function emitRegionChange(bounds, map = getNativeMap()) {
  act(() => map.props.onRegionChangeComplete({ nativeEvent: { region: convertToRegion(bounds), isGesture: true } }));
}

export function spyOnCamera() {
  return jest.spyOn(MapView.prototype, 'animateToRegion').mockImplementation(() => {});
}
