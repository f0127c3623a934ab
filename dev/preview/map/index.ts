import type { MapServices } from '@drehpunkt/app/src/services/map';
import { PreviewMapMarker } from './PreviewMapMarker';
import { PreviewMapView } from './PreviewMapView';

export function createPreviewMapServices(): MapServices {
  return {
    MapView: PreviewMapView,
    MapMarker: PreviewMapMarker,
    // The preview behaves like a phone on mobile data.
    watchUnmeteredConnection(listener) {
      listener(false);
      return () => {};
    },
  };
}
