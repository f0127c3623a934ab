import type { Shop } from '@drehpunkt/domain';
import { createTestShop } from './backend';

/** Creates a shop 14 km from `BERLIN_POSITION`, so that it appears in no screenshot of the map or the shop list. */
export function createOutlyingShop(overrides: Partial<Shop> = {}) {
  return createTestShop({ name: 'Hafen Kebap', street: 'Kaistraße 4', lat: 52.6, lng: 13.3, ...overrides });
}
