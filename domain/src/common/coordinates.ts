const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const GERMANY_BOUNDS: Bounds = { south: 47.2, west: 5.8, north: 55.1, east: 15.1 };

/** Haversine distance. It allocates nothing, because list sorting calls it once per shop. */
export function computeDistanceMeters(origin: Coordinates, destination: Coordinates): number {
  const latSine = Math.sin(((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((destination.lng - origin.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(destination.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latSine * latSine + cosines * lngSine * lngSine));
}
