import type { Coordinates, Municipality, Town } from '@drehpunkt/domain';
import { listTowns } from '@drehpunkt/domain/src/geography/towns';
import type { Random } from './random';

const METERS_PER_LATITUDE_DEGREE = 111_195;
/** A town enters the draw once per this many inhabitants. */
const POPULATION_PER_ENTRY = 2000;
/** Gives a radius of 700 m for 10,000 inhabitants and 13 km for Berlin. */
const RADIUS_METERS_PER_SQRT_POPULATION = 7;

export type ShopLocation = Coordinates & Municipality;

/** `bearingDegrees` is clockwise from north. The result is rounded to about 1 m. */
export function offsetCoordinates(origin: Coordinates, distanceMeters: number, bearingDegrees: number): Coordinates {
  const distanceDegrees = distanceMeters / METERS_PER_LATITUDE_DEGREE;
  const bearing = (bearingDegrees * Math.PI) / 180;
  const lat = origin.lat + distanceDegrees * Math.cos(bearing);
  const lng = origin.lng + (distanceDegrees * Math.sin(bearing)) / Math.cos((origin.lat * Math.PI) / 180);
  return { lat: Math.round(lat * 1e5) / 1e5, lng: Math.round(lng * 1e5) / 1e5 };
}

export function createLocation(town: Town, { lat, lng }: Coordinates): ShopLocation {
  return { lat, lng, municipalityKey: town.municipalityKey, city: town.name, state: town.state };
}

/** The returned function draws a town by population, then a point whose density falls with its distance from the centre. */
export function createLocationGenerator(random: Random): () => ShopLocation {
  const weightedTowns = listTowns().flatMap((town) =>
    new Array<Town>(Math.floor(town.population / POPULATION_PER_ENTRY)).fill(town),
  );
  return () => {
    const town = random.pickItem(weightedTowns);
    const radiusMeters = RADIUS_METERS_PER_SQRT_POPULATION * Math.sqrt(town.population);
    const distanceMeters = radiusMeters * random.nextFraction() ** 0.8;
    return createLocation(town, offsetCoordinates(town, distanceMeters, 360 * random.nextFraction()));
  };
}
