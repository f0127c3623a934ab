import { computeEnclosingBounds, type Coordinates } from '@drehpunkt/domain';
import { readArray, readObject, type JsonObject } from './json';
import {
  computePosition,
  formatOsmId,
  OSM_TYPES,
  readOsmType,
  readPoints,
  readTags,
  type OsmObject,
} from './osmObject';

/** The points that `out`, `out center`, `out bb` and `out geom` put on an element or on a relation member. */
function listOwnPoints(element: JsonObject): Coordinates[] {
  const { minlat, minlon, maxlat, maxlon } = readObject(element.bounds);
  const points = [element, element.center, ...readArray(element.geometry)].map(readObject);
  return [
    ...points.flatMap(({ lat, lon }) => readPoints(lat, lon)),
    ...readPoints(minlat, minlon),
    ...readPoints(maxlat, maxlon),
  ];
}

/** After `>; out skel;` a way lists only node ids and a relation only member ids, which other elements resolve. */
function collectPoints(elements: JsonObject[]): Map<string | null, Coordinates[]> {
  const pointsByOsmId = new Map<string | null, Coordinates[]>();

  function listReferencedPoints(element: JsonObject): Coordinates[] {
    const nodes = readArray(element.nodes).map((ref) => ({ type: 'node', ref }));
    return [...nodes, ...readArray(element.members).map(readObject)].flatMap(
      (member) => pointsByOsmId.get(formatOsmId(member.type, member.ref)) ?? listOwnPoints(member),
    );
  }

  for (const type of OSM_TYPES) {
    for (const element of elements.filter((candidate) => readOsmType(candidate.type) === type)) {
      const osmId = formatOsmId(type, element.id);
      const ownPoints = listOwnPoints(element);
      const points = ownPoints.length > 0 ? ownPoints : listReferencedPoints(element);
      if (osmId && points.length > 0) pointsByOsmId.set(osmId, listCorners(points));
    }
  }
  return pointsByOsmId;
}

/** Two corners stand for any number of points, so nested relations cannot multiply them. */
function listCorners(points: Coordinates[]): Coordinates[] {
  if (points.length <= 2) return points;
  const { south, west, north, east } = computeEnclosingBounds(points);
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

export function readOverpassElements(values: unknown[]): OsmObject[] {
  const elements = values.map(readObject);
  const pointsByOsmId = collectPoints(elements);
  return elements.map((element) => {
    const osmId = formatOsmId(element.type, element.id);
    const points = pointsByOsmId.get(osmId) ?? listOwnPoints(element);
    return { osmId, position: computePosition(points), tags: readTags(element.tags) };
  });
}
