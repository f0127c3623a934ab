import type { OsmObject, Tags } from '../osmObject';

export const NODE_ELEMENT = { type: 'node', id: 1, lat: 52.4986, lon: 13.4185, tags: { name: 'Öz Döner' } };

export function createOsmObjectFixture(tags: Tags = {}, overrides: Partial<OsmObject> = {}): OsmObject {
  return {
    osmId: 'node/1',
    position: { lat: 52.4986, lng: 13.4185 },
    tags: { name: 'Öz Döner', ...tags },
    ...overrides,
  };
}
