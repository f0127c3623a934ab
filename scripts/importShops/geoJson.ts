import type { Coordinates } from '@drehpunkt/domain';
import { isJsonObject, readArray, readObject, readString, type JsonObject } from './json';
import { computePosition, formatOsmId, OSM_TYPES, readPoints, readTags, type OsmObject } from './osmObject';

/** `node/123` from Overpass Turbo, or `n123` from `osmium export --add-unique-id=type_id`. */
const FEATURE_ID_PATTERN = /^(node|way|relation|[nwra])\/?(\d+)$/;
/** The array depth of a MultiPolygon's coordinates. */
const MAX_COORDINATE_DEPTH = 4;

function parseFeatureId(value: unknown): string | null {
  const [, prefix, digits] = FEATURE_ID_PATTERN.exec(readString(value)) ?? [];
  if (!prefix) return null;
  if (prefix !== 'a') {
    const type = OSM_TYPES.find((candidate) => candidate.startsWith(prefix));
    return formatOsmId(type, digits);
  }

  // osmium's area id is twice the id of a way, or twice the id of a relation plus one.
  const areaId = Number(digits);
  return formatOsmId(areaId % 2 === 0 ? 'way' : 'relation', Math.floor(areaId / 2));
}

function readOsmId(feature: JsonObject, properties: JsonObject): string | null {
  return (
    formatOsmId(properties['@type'], properties['@id']) ??
    parseFeatureId(properties['@id']) ??
    parseFeatureId(feature.id) ??
    parseFeatureId(properties.id)
  );
}

function flattenCoordinates(value: unknown, remainingDepth = MAX_COORDINATE_DEPTH): Coordinates[] {
  if (remainingDepth === 0) return [];
  const items = readArray(value);
  if (Array.isArray(items[0])) return items.flatMap((item) => flattenCoordinates(item, remainingDepth - 1));

  const [lng, lat] = items;
  return readPoints(lat, lng);
}

export function readGeoJsonFeature(value: unknown): OsmObject {
  const feature = readObject(value);
  const properties = readObject(feature.properties);
  const geometry = readObject(feature.geometry);
  const geometries = [geometry, ...readArray(geometry.geometries).map(readObject)];
  return {
    osmId: readOsmId(feature, properties),
    position: computePosition(geometries.flatMap(({ coordinates }) => flattenCoordinates(coordinates))),
    // osmtogeojson, which Overpass Turbo uses, can also nest the tags.
    tags: readTags(isJsonObject(properties.tags) ? properties.tags : properties),
  };
}
