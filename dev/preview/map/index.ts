import type { MapServices } from '@drehpunkt/app/src/services/map';

export function createPreviewMapServices(): MapServices {
  return {};
}
