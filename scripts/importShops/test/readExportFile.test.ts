import { truncateSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { readExportFile } from '../readExportFile';
import { createTemporaryPath, writeExportFile } from './exportFiles';
import { createOsmObjectFixture, NODE_ELEMENT } from './fixtures';

const TAGS = { name: 'Öz Döner' };
const CENTRE = { lat: 52.51, lng: 13.42 };
const CORNERS = [
  { lat: 52.5, lon: 13.4 },
  { lat: 52.5, lon: 13.44 },
  { lat: 52.52, lon: 13.44 },
  { lat: 52.5, lon: 13.4 },
];
const RING = CORNERS.map(({ lat, lon }) => [lon, lat]);
const CORNER_NODES = CORNERS.map((corner, index) => ({ type: 'node', id: 100 + index, ...corner }));
const OUTLINE_WAY = { type: 'way', id: 200, nodes: [100, 101, 102, 103] };
const POINT_FEATURE = { type: 'Feature', properties: TAGS, geometry: { type: 'Point', coordinates: [13.42, 52.51] } };

function readContent(content: unknown) {
  return readExportFile(writeExportFile(content));
}

describe('Overpass JSON', () => {
  it.each([
    ['node', 'coordinates', { lat: 52.51, lon: 13.42 }],
    ['node', 'coordinates as strings', { lat: '52.51', lon: '13.42' }],
    ['way', 'center', { center: { lat: 52.51, lon: 13.42 } }],
    ['way', 'bounds', { bounds: { minlat: 52.5, minlon: 13.4, maxlat: 52.52, maxlon: 13.44 } }],
    ['way', 'geometry', { geometry: [null, ...CORNERS] }],
    ['way', 'node references', { nodes: OUTLINE_WAY.nodes }],
    ['relation', 'member geometry', { members: [{ type: 'way', ref: 999, geometry: CORNERS }] }],
    ['relation', 'member references', { members: [{ type: 'way', ref: 200 }] }],
  ])('locates a %s by its %s', async (type, _source, fields) => {
    const elements = [{ type, id: 7, tags: TAGS, ...fields }, OUTLINE_WAY, ...CORNER_NODES];

    const [object] = await readContent({ elements });

    expect(object).toEqual({ osmId: `${type}/7`, position: CENTRE, tags: TAGS });
  });

  it.each([null, '', 'north', 91, [52.5]])('reads no position from the latitude %j', async (lat) => {
    const [object] = await readContent({ elements: [{ ...NODE_ELEMENT, lat }] });

    expect(object.position).toBeNull();
  });

  it('ignores the case and padding of an element type', async () => {
    expect(await readContent({ elements: [{ ...NODE_ELEMENT, type: 'Node ' }] })).toEqual([createOsmObjectFixture()]);
  });

  it('reads the valid elements beside malformed ones', async () => {
    const objects = await readContent({ elements: [null, 5, { type: 'way', nodes: 'x', tags: [] }, NODE_ELEMENT] });

    expect(objects.at(-1)).toEqual(createOsmObjectFixture());
  });

  it.each([' Öz  Döner\n', 'Öz\u00A0Döner', 'O\u0308z Do\u0308ner', '\u200EÖz Döner'])(
    'normalizes the name %j',
    async (name) => {
      const [object] = await readContent({ elements: [{ ...NODE_ELEMENT, tags: { name } }] });

      expect(object.tags.name).toBe('Öz Döner');
    },
  );
});

describe('GeoJSON', () => {
  it.each([
    [{ id: 'way/7' }, 'way/7'],
    [{ properties: { '@id': 'relation/7' } }, 'relation/7'],
    [{ properties: { '@type': 'way', '@id': 7 } }, 'way/7'],
    [{ id: 'n7' }, 'node/7'],
    [{ id: 'w7' }, 'way/7'],
    [{ id: 'a14' }, 'way/7'],
    [{ id: 'a15' }, 'relation/7'],
    [{ id: 7 }, null],
    [{}, null],
  ])('reads the id of %j as %s', async (fields, expected) => {
    const [object] = await readContent({ features: [{ ...POINT_FEATURE, ...fields }] });

    expect(object.osmId).toBe(expected);
  });

  it.each([
    { type: 'Point', coordinates: [13.42, 52.51, 34] },
    { type: 'LineString', coordinates: RING },
    { type: 'Polygon', coordinates: [RING] },
    { type: 'MultiPolygon', coordinates: [[RING]] },
    { type: 'GeometryCollection', geometries: [{ type: 'Polygon', coordinates: [RING] }] },
  ])('locates a $type at the centre of its bounds', async (geometry) => {
    const [object] = await readContent({ ...POINT_FEATURE, geometry });

    expect(object.position).toEqual(CENTRE);
  });

  it('reads tags that are nested in the properties', async () => {
    const [object] = await readContent({ features: [{ ...POINT_FEATURE, properties: { id: 7, tags: TAGS } }] });

    expect(object.tags).toEqual(TAGS);
  });

  it('reads a GeoJSON text sequence', async () => {
    const records = ['n1', 'n2'].map((id) => `\u001E${JSON.stringify({ ...POINT_FEATURE, id })}\n`);

    const objects = await readContent(records.join(''));

    expect(objects.map(({ osmId }) => osmId)).toEqual(['node/1', 'node/2']);
  });
});

describe('the file as a whole', () => {
  const json = JSON.stringify({ elements: [NODE_ELEMENT] });

  it('may start with a byte order mark', async () => {
    expect(await readContent(`\uFEFF${json}`)).toEqual([createOsmObjectFixture()]);
  });

  it.each([
    ['empty', ' \n', /is empty/],
    ['truncated', json.slice(0, -5), /is not valid JSON/],
    ['XML', '<?xml version="1.0"?><osm/>', /Expected Overpass JSON \(\[out:json\]\)/],
    ['Latin-1', Buffer.from(json, 'latin1'), /is not UTF-8/],
    ['other JSON', { shops: [] }, /neither an "elements" nor a "features" array/],
    ['JSON null', 'null', /neither an "elements" nor a "features" array/],
    ['a partial result', { elements: [NODE_ELEMENT], remark: 'runtime error: Query timed out' }, /Query timed out/],
  ])('is refused when it is %s', async (_description, content, expected) => {
    await expect(readContent(content)).rejects.toThrow(expected);
  });

  it('is refused above 200 MB', async () => {
    const filePath = writeExportFile('');
    truncateSync(filePath, 200_000_001);

    await expect(readExportFile(filePath)).rejects.toThrow('too large: 201 MB, and the limit is 200 MB');
  });

  it('is refused when it is missing', async () => {
    await expect(readExportFile(createTemporaryPath())).rejects.toThrow('no such file');
  });

  it('is refused when it is a directory', async () => {
    await expect(readExportFile(tmpdir())).rejects.toThrow('is not a regular file');
  });
});
