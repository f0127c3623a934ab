import NetInfo from '@react-native-community/netinfo';
import type { MapServices } from '../../services/map';
import { NativeMapMarker } from './NativeMapMarker';
import { NativeMapView } from './NativeMapView';

export function createNativeMapServices(): MapServices {
  return {
    MapView: NativeMapView,
    MapMarker: NativeMapMarker,
    watchUnmeteredConnection: (listener) =>
      NetInfo.addEventListener(({ details }) => listener(details?.isConnectionExpensive === false)),
  };
}
