import { createContext, useContext, type ComponentType } from 'react';
import type { AccountServices } from './account';
import type { Backend } from './backend';
import type { DateTimePickerProps } from './dateTimePicker';
import type { GeoSearch } from './geoSearch';
import type { LocationService } from './location';
import type { MapServices } from './map';
import type { PhotoServices } from './photos';
import type { PushServices } from './push';
import type { SystemService } from './system';

/** Everything that an entry point supplies to the app. */
export interface AppServices extends MapServices, PhotoServices, PushServices, AccountServices {
  backend: Backend;
  geoSearch: GeoSearch;
  location: LocationService;
  system: SystemService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  reportError: (error: unknown) => void;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
