import { catalogGeoSearch } from '../catalog/search/catalogGeoSearch';
import type { AppServices } from '../services/appServices';
import { createNativeAccountServices } from './account';
import { nativeLocation } from './location';
import { createNativeMapServices } from './map';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNativePhotoServices } from './photos';
import { createNativePushServices } from './push';
import { nativeSystem } from './system';

export function createNativeServices(): Omit<AppServices, 'backend' | 'reportError'> {
  return {
    geoSearch: catalogGeoSearch,
    location: nativeLocation,
    system: nativeSystem,
    DateTimePicker: NativeDateTimePicker,
    ...createNativeMapServices(),
    ...createNativePhotoServices(),
    ...createNativePushServices(),
    ...createNativeAccountServices(),
  };
}
