import type { MapServices } from '../../services/map';

export function createNativeMapServices(): MapServices {
  return {};
}
