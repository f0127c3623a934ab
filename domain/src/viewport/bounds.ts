import { METERS_PER_DEGREE_LATITUDE, metersToLongitudeDegrees } from 'geofire-common';
import type { Bounds, Coordinates } from '../common';

export function getBoundsCenter({ south, west, north, east }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function isWithinBounds({ lat, lng }: Coordinates, { south, west, north, east }: Bounds): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function areBoundsIntersecting(first: Bounds, second: Bounds): boolean {
  return (
    first.south <= second.north && first.north >= second.south && first.west <= second.east && first.east >= second.west
  );
}

/** Returns the square that contains the circle of `radiusMeters` around the given centre. */
export function createBoundsAround({ lat, lng }: Coordinates, radiusMeters: number): Bounds {
  const latRadius = radiusMeters / METERS_PER_DEGREE_LATITUDE;
  const lngRadius = metersToLongitudeDegrees(radiusMeters, lat);
  return { south: lat - latRadius, west: lng - lngRadius, north: lat + latRadius, east: lng + lngRadius };
}

/** `positions` must not be empty. */
export function computeEnclosingBounds(positions: readonly Coordinates[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lng } of positions) {
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
    if (lng < bounds.west) bounds.west = lng;
    if (lng > bounds.east) bounds.east = lng;
  }
  return bounds;
}
