import { createFirebaseBackend } from '@drehpunkt/app/src/api/firebaseBackend';
import { catalogGeoSearch } from '@drehpunkt/app/src/catalog/search/catalogGeoSearch';
import type { AppServices } from '@drehpunkt/app/src/services/appServices';
import { browserLocalPersistence } from 'firebase/auth';
import { LOOPBACK_HOST } from '../addresses';
import { connectEmulators } from '../connectEmulators';
import { createPreviewAccountServices } from './account';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserLocation } from './browserLocation';
import { browserSystem } from './browserSystem';
import { createPreviewMapServices } from './map';
import { createPreviewPhotoServices } from './photos';
import { createPreviewPushServices } from './push';

export const previewServices: AppServices = {
  backend: createFirebaseBackend(connectEmulators(LOOPBACK_HOST, browserLocalPersistence)),
  geoSearch: catalogGeoSearch,
  location: browserLocation,
  system: browserSystem,
  DateTimePicker: BrowserDateTimePicker,
  reportError: console.error,
  ...createPreviewMapServices(),
  ...createPreviewPhotoServices(),
  ...createPreviewPushServices(),
  ...createPreviewAccountServices(),
};
