// Boundaries © GeoBasis-DE / BKG 2016, simplified.
import type { Coordinates, Municipality } from '@drehpunkt/domain';
import { getStateCode } from '@drehpunkt/domain/src/geography/municipalityKey';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import whichPolygon from 'which-polygon';

/** About 100 m, the accuracy of the boundaries. They cover land only, so a shop on a quay can lie just outside. */
const TOLERANCE_DEGREES = { lat: 0.001, lng: 0.0015 };

type BoundaryTopology = Topology<{ areas: GeometryCollection<{ key: string; name: string }> }>;

/** Returns `null` outside Germany. */
export type MunicipalityFinder = (coordinates: Coordinates) => Municipality | null;

let cachedFinder: Promise<MunicipalityFinder> | undefined;

async function createMunicipalityFinder(): Promise<MunicipalityFinder> {
  const { default: boundariesJson } = await import('./boundaries.generated.json');
  const topology: BoundaryTopology = JSON.parse(boundariesJson);
  const findArea = whichPolygon(feature(topology, topology.objects.areas));

  return ({ lat, lng }) => {
    const { lat: latMargin, lng: lngMargin } = TOLERANCE_DEGREES;
    const area =
      findArea([lng, lat]) ?? findArea.bbox([lng - lngMargin, lat - latMargin, lng + lngMargin, lat + latMargin])[0];
    return area ? { municipalityKey: area.key, city: area.name, state: getStateCode(area.key) } : null;
  };
}

/** Parses and indexes the boundaries on the first call in a process. */
export function loadMunicipalityFinder(): Promise<MunicipalityFinder> {
  cachedFinder ??= createMunicipalityFinder();
  return cachedFinder;
}
