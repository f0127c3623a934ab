import {
  computeEnclosingBounds,
  getBoundsCenter,
  removeInvisibleCharacters,
  type Coordinates,
} from '@drehpunkt/domain';
import { readObject, readString } from './json';

/** In dependency order: ways consist of nodes, and relations of both. */
export const OSM_TYPES = ['node', 'way', 'relation'];
/** OpenStreetMap's own limits. */
const MAX_TAG_LENGTH = 255;
const COORDINATE_DECIMAL_COUNT = 7;

export type Tags = Partial<Record<string, string>>;

/** A node, way or relation, independent of the file format. */
export interface OsmObject {
  /** As in `node/123`; `null` if the file does not name it. */
  osmId: string | null;
  position: Coordinates | null;
  tags: Tags;
}

export function readOsmType(value: unknown): string {
  return readString(value).trim().toLowerCase();
}

export function formatOsmId(type: unknown, id: unknown): string | null {
  const isValid = OSM_TYPES.includes(readOsmType(type)) && /^\d{1,16}$/.test(readString(id));
  return isValid ? `${readOsmType(type)}/${id}` : null;
}

/** Normalizes Unicode and white space, and omits empty values. */
export function readTags(value: unknown): Tags {
  const entries = Object.entries(readObject(value)).map(([key, tagValue]) => {
    const text = removeInvisibleCharacters(readString(tagValue))
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ');
    return [key, text.trim()] as const;
  });
  return Object.fromEntries(entries.filter(([, text]) => text !== '' && text.length <= MAX_TAG_LENGTH));
}

function readDegrees(value: unknown): number {
  return Number(readString(value).trim() || NaN);
}

/** Returns one point, or none if a value is not a number in range. */
export function readPoints(latValue: unknown, lngValue: unknown): Coordinates[] {
  const lat = readDegrees(latValue);
  const lng = readDegrees(lngValue);
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? [{ lat, lng }] : [];
}

/** The centre of the bounding box, as Overpass computes it, so that every format gives the same position. */
export function computePosition(points: Coordinates[]): Coordinates | null {
  if (points.length === 0) return null;
  const { lat, lng } = getBoundsCenter(computeEnclosingBounds(points));
  return { lat: Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)), lng: Number(lng.toFixed(COORDINATE_DECIMAL_COUNT)) };
}
