import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { readGeoJsonFeature } from './geoJson';
import { readObject, readString } from './json';
import type { OsmObject } from './osmObject';
import { readOverpassElements } from './overpassJson';

const MAX_FILE_MEGABYTES = 200;
/** Precedes each feature in the output of `osmium export -f geojsonseq` (RFC 8142). */
const RECORD_SEPARATOR = '\u001E';
const EXPECTED_FORMATS = 'Expected Overpass JSON ([out:json]) or GeoJSON.';

async function readText(filePath: string): Promise<string> {
  const stats = await stat(filePath);
  if (!stats.isFile()) throw new Error(`${filePath} is not a regular file.`);
  const megabytes = Math.ceil(stats.size / 1e6);
  if (megabytes > MAX_FILE_MEGABYTES) {
    throw new Error(`${filePath} is too large: ${megabytes} MB, and the limit is ${MAX_FILE_MEGABYTES} MB.`);
  }

  const bytes = await readFile(filePath);
  if (!isUtf8(bytes)) throw new Error(`${filePath} is not UTF-8 text. ${EXPECTED_FORMATS}`);
  return new TextDecoder().decode(bytes);
}

function parseJson(text: string, filePath: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${filePath} is not valid JSON (${error}). ${EXPECTED_FORMATS}`);
  }
}

/** Throws an error that names the cause if the file as a whole is unusable. */
export async function readExportFile(filePath: string): Promise<OsmObject[]> {
  const text = (await readText(filePath)).trim();
  if (text === '') throw new Error(`${filePath} is empty. ${EXPECTED_FORMATS}`);
  if (text.startsWith(RECORD_SEPARATOR)) {
    const records = text.split(RECORD_SEPARATOR).slice(1);
    return records.map((record) => readGeoJsonFeature(parseJson(record, filePath)));
  }

  const content = readObject(parseJson(text, filePath));
  // After a timeout Overpass answers with status 200, a partial result and this remark.
  if (readString(content.remark).includes('runtime error')) {
    throw new Error(`${filePath} is an incomplete Overpass result (${content.remark}). Run the query again.`);
  }
  if (Array.isArray(content.elements)) return readOverpassElements(content.elements);
  if (Array.isArray(content.features)) return content.features.map(readGeoJsonFeature);
  if (content.type === 'Feature') return [readGeoJsonFeature(content)];
  throw new Error(`${filePath} has neither an "elements" nor a "features" array. ${EXPECTED_FORMATS}`);
}
