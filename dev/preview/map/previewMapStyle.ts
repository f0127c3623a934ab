import type { Theme } from '@drehpunkt/app/src/theme';
import { isWithinBounds, type Bounds } from '@drehpunkt/domain';
import { STATE_OUTLINES } from '@drehpunkt/domain/src/geography/stateOutlines';
import { listDistricts, listTowns } from '@drehpunkt/domain/src/geography/towns';
import type { FeatureCollection, MultiLineString, MultiPolygon } from 'geojson';
import type { StyleSpecification } from 'maplibre-gl';
import countries from './countries.generated.json';

const DISTRICT_MIN_ZOOM = 8;
const GRID_MIN_ZOOM = 11;
/** About 200 m, a city block. */
const GRID_STEP_DEGREES = { lat: 0.0018, lng: 0.003 };
const LABEL_COUNT = 14;

const LAND: MultiPolygon = {
  type: 'MultiPolygon',
  coordinates: countries.features.flatMap((feature) => feature.geometry.coordinates),
};

function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.floor(min / step);
  return Array.from({ length: Math.ceil(max / step) - firstIndex + 1 }, (_, index) => (firstIndex + index) * step);
}

/** Covers three times the width and height of the view, so that the grid does not end during a pan. */
function createGridLines(view: Bounds): MultiLineString {
  const [south, north] = [2 * view.south - view.north, 2 * view.north - view.south];
  const [west, east] = [2 * view.west - view.east, 2 * view.east - view.west];
  const parallels = listMultiples(GRID_STEP_DEGREES.lat, south, north).map((lat) =>
    [west, east].map((lng) => [lng, lat]),
  );
  const meridians = listMultiples(GRID_STEP_DEGREES.lng, west, east).map((lng) =>
    [south, north].map((lat) => [lng, lat]),
  );
  return { type: 'MultiLineString', coordinates: [...parallels, ...meridians] };
}

/** Labels only the largest places in view, because indexing all of them would slow down every launch. */
function createPlaceLabels(view: Bounds, zoom: number): FeatureCollection {
  const districts = zoom >= DISTRICT_MIN_ZOOM ? listDistricts() : [];
  const places = [...listTowns(), ...districts].filter((place) => isWithinBounds(place, view));
  return {
    type: 'FeatureCollection',
    features: places
      .sort((first, second) => second.population - first.population)
      .slice(0, LABEL_COUNT)
      .map(({ name, lat, lng }) => ({
        type: 'Feature',
        properties: { name },
        geometry: { type: 'Point', coordinates: [lng, lat] },
      })),
  };
}

/** Without a `glyphs` URL, MapLibre draws labels in the page's fonts. */
export function createPreviewMapStyle({ colors }: Theme, view: Bounds, zoom: number): StyleSpecification {
  const grid: MultiLineString =
    zoom >= GRID_MIN_ZOOM ? createGridLines(view) : { type: 'MultiLineString', coordinates: [] };
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      land: { type: 'geojson', data: LAND, maxzoom: 8 },
      states: { type: 'geojson', data: STATE_OUTLINES, maxzoom: 8 },
      grid: { type: 'geojson', data: grid },
      places: { type: 'geojson', data: createPlaceLabels(view, zoom) },
    },
    layers: [
      // The coastline is too coarse for street zoom, where it would put shops into the sea.
      {
        id: 'water',
        type: 'background',
        paint: { 'background-color': ['step', ['zoom'], colors.mapWater, GRID_MIN_ZOOM, colors.mapLand] },
      },
      {
        id: 'land',
        type: 'fill',
        source: 'land',
        paint: { 'fill-color': colors.mapLand, 'fill-outline-color': colors.borderStrong },
      },
      {
        id: 'states',
        type: 'fill',
        source: 'states',
        paint: {
          'fill-color': ['interpolate', ['linear'], ['zoom'], 6, colors.surface, 9, colors.mapLand],
          'fill-outline-color': colors.borderStrong,
        },
      },
      {
        id: 'grid',
        type: 'line',
        source: 'grid',
        minzoom: GRID_MIN_ZOOM,
        paint: {
          'line-color': colors.mapRoad,
          'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], GRID_MIN_ZOOM, 0.5, 17, 18],
        },
      },
      {
        id: 'places',
        type: 'symbol',
        source: 'places',
        layout: {
          'text-field': ['get', 'name'],
          'text-font': ['PlusJakartaSans_400Regular'],
          'text-size': 12,
          'text-padding': 12,
        },
        paint: { 'text-color': colors.textMuted, 'text-halo-color': colors.mapLand, 'text-halo-width': 1 },
      },
    ],
  };
}
