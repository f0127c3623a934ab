import appPackage from '@drehpunkt/app/package.json';
import { createFirebaseBackend } from '@drehpunkt/app/src/api/firebaseBackend';
import { catalogGeoSearch } from '@drehpunkt/app/src/catalog/search/catalogGeoSearch';
import { nativeImagePicker } from '@drehpunkt/app/src/native/photos/imagePicker';
import type { AppServices } from '@drehpunkt/app/src/services/appServices';
import { browserLocalPersistence } from 'firebase/auth';
import { LOOPBACK_HOST } from '../addresses';
import { connectEmulators } from '../connectEmulators';
import { DEMO_OPERATOR } from '../demoOperator';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserExportFiles } from './browserExportFiles';
import { browserLocation } from './browserLocation';
import { browserPhotoFiles } from './browserPhotoFiles';
import { browserPush } from './browserPush';
import { browserSystem } from './browserSystem';
import { PreviewMapMarker } from './map/PreviewMapMarker';
import { PreviewMapView } from './map/PreviewMapView';
import { trackPendingRequests } from './pendingRequests';

export const previewServices: AppServices = {
  backend: trackPendingRequests(createFirebaseBackend(connectEmulators(LOOPBACK_HOST, browserLocalPersistence))),
  geoSearch: catalogGeoSearch,
  location: browserLocation,
  system: browserSystem,
  push: browserPush,
  // In a browser, expo-image-picker opens a file chooser, so it needs no stand-in.
  imagePicker: nativeImagePicker,
  photoFiles: browserPhotoFiles,
  exportFiles: browserExportFiles,
  DateTimePicker: BrowserDateTimePicker,
  MapView: PreviewMapView,
  MapMarker: PreviewMapMarker,
  // The preview behaves like a phone on mobile data.
  watchUnmeteredConnection(listener) {
    listener(false);
    return () => {};
  },
  operator: DEMO_OPERATOR,
  appVersion: appPackage.version,
  reportError: console.error,
};
