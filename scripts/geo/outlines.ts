import { getStateCode } from '@drehpunkt/domain/src/geography/municipalityKey';
import type { Feature, FeatureCollection, Geometry, Position } from 'geojson';
import { feature, quantize } from 'topojson-client';
import { topology } from 'topojson-server';
import { filter, filterWeight, presimplify, simplify } from 'topojson-simplify';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Area, WorldTopology } from './sources';

// Simplification removes a vertex whose triangle with its neighbours is smaller than this, in square degrees.
const MUNICIPALITY_MIN_TRIANGLE_AREA = 3e-6;
const STATE_MIN_TRIANGLE_AREA = 4e-4;
const COUNTRY_MIN_TRIANGLE_AREA = 2e-3;
/** In square degrees, about 25 km². Outlines omit smaller islands and exclaves. */
const MIN_RING_AREA = 3e-3;
/** Grid steps per axis; one step is at most 18 m. */
const QUANTIZATION_STEP_COUNT = 50_000;
const OUTLINE_DECIMAL_COUNT = 2;

// prettier-ignore
const COUNTRY_NAMES = [
  'Germany', 'Denmark', 'Poland', 'Czechia', 'Austria', 'Switzerland', 'France', 'Luxembourg', 'Belgium',
  'Netherlands', 'Liechtenstein', 'Italy', 'Slovenia', 'Croatia', 'Hungary', 'Slovakia', 'Sweden',
];

type AreaTopology = Topology<{ areas: GeometryCollection }>;

export function roundDegrees(degrees: number, decimalCount: number): number {
  return Number(degrees.toFixed(decimalCount));
}

export function listPolygons(geometry: Geometry): Position[][][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

/** A topology stores a shared border once, so simplified neighbours neither overlap nor leave gaps. */
function createSimplifiedTopology(features: Feature[], minTriangleArea: number): AreaTopology {
  const areas: FeatureCollection = { type: 'FeatureCollection', features };
  // The declared return type of `topology` omits the names of the objects passed in.
  return simplify(presimplify(topology({ areas }) as AreaTopology), minTriangleArea);
}

function roundRing(ring: Position[]): Position[] {
  return ring.map((position) => position.map((degrees) => roundDegrees(degrees, OUTLINE_DECIMAL_COUNT)));
}

function createOutlines(features: Feature[], minTriangleArea: number): FeatureCollection {
  const simplified = createSimplifiedTopology(features, minTriangleArea);
  const filtered = filter(simplified, filterWeight(simplified, MIN_RING_AREA)) as AreaTopology;
  const outlines = feature(filtered, filtered.objects.areas).features.map(({ properties, geometry }): Feature => {
    const coordinates = listPolygons(geometry).map((polygon) => polygon.map(roundRing));
    return { type: 'Feature', properties, geometry: { type: 'MultiPolygon', coordinates } };
  });
  return { type: 'FeatureCollection', features: outlines };
}

export function buildMunicipalityTopology(municipalities: Area[]): AreaTopology {
  const features = municipalities.map((area) => ({
    ...area,
    properties: { key: area.properties.AGS, name: area.properties.GEN },
  }));
  return quantize(createSimplifiedTopology(features, MUNICIPALITY_MIN_TRIANGLE_AREA), QUANTIZATION_STEP_COUNT);
}

export function buildStateOutlines(states: Area[]): FeatureCollection {
  const features = states.map((area) => ({ ...area, properties: { state: getStateCode(area.properties.AGS) } }));
  return createOutlines(features, STATE_MIN_TRIANGLE_AREA);
}

export function buildCountryOutlines(world: WorldTopology): FeatureCollection {
  const countries = feature(world, world.objects.countries).features;
  const features = countries.filter((country) => COUNTRY_NAMES.includes(country.properties.name));
  return createOutlines(features, COUNTRY_MIN_TRIANGLE_AREA);
}
