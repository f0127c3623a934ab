import { GERMANY_BOUNDS, type Coordinates, type StateCode } from '@drehpunkt/domain';
import { STATE_OUTLINES } from '@drehpunkt/domain/src/geography/stateOutlines';

// An equirectangular projection into SVG units. At 51° north, a degree of longitude is 0.63 degrees of latitude long.
const UNITS_PER_LATITUDE_DEGREE = 50;
const UNITS_PER_LONGITUDE_DEGREE = 0.63 * UNITS_PER_LATITUDE_DEGREE;

export const MAP_WIDTH = (GERMANY_BOUNDS.east - GERMANY_BOUNDS.west) * UNITS_PER_LONGITUDE_DEGREE;
export const MAP_HEIGHT = (GERMANY_BOUNDS.north - GERMANY_BOUNDS.south) * UNITS_PER_LATITUDE_DEGREE;

/** Not centroids: those of Berlin and Brandenburg coincide. No two labels overlap on a 320 pt screen. */
const LABEL_POSITIONS: Record<StateCode, Coordinates> = {
  'DE-SH': { lat: 54.3, lng: 9.6 },
  'DE-HH': { lat: 53.55, lng: 10.05 },
  'DE-NI': { lat: 52.45, lng: 9.8 },
  'DE-HB': { lat: 53.07, lng: 8.78 },
  'DE-NW': { lat: 51.4, lng: 7.4 },
  'DE-HE': { lat: 50.6, lng: 9.0 },
  'DE-RP': { lat: 50.05, lng: 7.25 },
  'DE-BW': { lat: 48.5, lng: 9.05 },
  'DE-BY': { lat: 48.95, lng: 11.6 },
  'DE-SL': { lat: 49.33, lng: 6.85 },
  'DE-BE': { lat: 52.55, lng: 13.4 },
  'DE-BB': { lat: 51.87, lng: 13.85 },
  'DE-MV': { lat: 53.8, lng: 12.6 },
  'DE-SN': { lat: 51.0, lng: 13.3 },
  'DE-ST': { lat: 51.9, lng: 11.65 },
  'DE-TH': { lat: 50.9, lng: 11.05 },
};

interface Point {
  x: number;
  y: number;
}

interface StateShape {
  state: StateCode;
  /** Outer rings and holes alike, in SVG units. */
  rings: Point[][];
  path: string;
}

function projectPosition({ lat, lng }: Coordinates): Point {
  return {
    x: (lng - GERMANY_BOUNDS.west) * UNITS_PER_LONGITUDE_DEGREE,
    y: (GERMANY_BOUNDS.north - lat) * UNITS_PER_LATITUDE_DEGREE,
  };
}

function formatRingPath(ring: Point[]): string {
  return `M${ring.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}

export function createStateShapes(): StateShape[] {
  return STATE_OUTLINES.features.map(({ properties, geometry }) => {
    const rings = geometry.coordinates
      .flat()
      .map((ring) => ring.map(([lng = 0, lat = 0]) => projectPosition({ lat, lng })));
    return { state: properties.state, rings, path: rings.map(formatRingPath).join('') };
  });
}

/** Counts the edges of the closed `ring` that a ray from the point to the right crosses. */
function countRayCrossings(ring: Point[], { x, y }: Point): number {
  return ring.filter((start, index) => {
    const end = ring[index + 1];
    if (!end || start.y > y === end.y > y) return false;
    return x < start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
  }).length;
}

/** `point` is in points from the top left corner of a map drawn `mapWidth` points wide. Uses the even-odd rule. */
export function findStateAt(shapes: StateShape[], point: Point, mapWidth: number): StateCode | undefined {
  const scale = MAP_WIDTH / mapWidth;
  const svgPoint = { x: point.x * scale, y: point.y * scale };
  const shape = shapes.find(
    ({ rings }) => rings.reduce((count, ring) => count + countRayCrossings(ring, svgPoint), 0) % 2 === 1,
  );
  return shape?.state;
}

/** Returns the offset from the centre of a map drawn `mapWidth` points wide. */
export function getLabelOffset(state: StateCode, mapWidth: number): Point {
  const { x, y } = projectPosition(LABEL_POSITIONS[state]);
  const scale = mapWidth / MAP_WIDTH;
  return { x: (x - MAP_WIDTH / 2) * scale, y: (y - MAP_HEIGHT / 2) * scale };
}
