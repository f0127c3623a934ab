import { createDailyHoursFixture, createShopSummaryFixture } from '../fixtures';

const METERS_PER_LATITUDE_DEGREE = (6_371_000 * Math.PI) / 180;

export const ORIGIN = { lat: 52.5, lng: 13.4 };

/** Returns a shop due north of `ORIGIN` that is always open. */
export function createShopAtDistance(distanceMeters, overrides = {}) {
  return createShopSummaryFixture({
    id: `${distanceMeters}m`,
    lat: ORIGIN.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE,
    lng: ORIGIN.lng,
    hours: createDailyHoursFixture('00:00', '00:00'),
    ...overrides,
  });
}
