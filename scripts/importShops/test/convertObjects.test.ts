import { BERLIN, NOW } from '@drehpunkt/domain/test/fixtures';
import { convertObjects } from '../convertObjects';
import { createOsmObjectFixture } from './fixtures';

it('derives the city from the position, not from addr:city', async () => {
  const { shops } = await convertObjects([createOsmObjectFixture({ 'addr:city': 'Kreuzberg' })], NOW);

  expect(shops[0].shop).toMatchObject(BERLIN);
});

it('records the source of each known fact', async () => {
  const { shops } = await convertObjects([createOsmObjectFixture({ 'diet:halal': 'no', opening_hours: '24/7' })], NOW);

  expect(shops[0].shop.factSources).toEqual({ name: 'import', position: 'import', halal: 'import', hours: 'import' });
});

it('keeps a node and a way with the same number apart', async () => {
  const objects = [createOsmObjectFixture(), createOsmObjectFixture({}, { osmId: 'way/1' })];

  const { shops } = await convertObjects(objects, NOW);

  expect(shops.map(({ shop }) => shop.id)).toEqual(['osm-node-1', 'osm-way-1']);
});

it.each(['way/1', null])('converts a repeated object with the id %s once', async (osmId) => {
  const object = createOsmObjectFixture({}, { osmId });

  const conversion = await convertObjects([object, object], NOW);

  expect(conversion).toMatchObject({ shops: [{ shop: { name: 'Öz Döner' } }], skips: [{ kind: 'duplicate' }] });
});

it.each([
  ['untagged', createOsmObjectFixture({}, { tags: {} })],
  ['closed', createOsmObjectFixture({ 'disused:amenity': 'fast_food' })],
  ['other-feature', createOsmObjectFixture({ name: 'Salon Ayla', shop: 'hairdresser' })],
  ['other-feature', createOsmObjectFixture({ name: 'Sushi Bar', amenity: 'fast_food', cuisine: 'sushi' })],
  ['no-name', createOsmObjectFixture({}, { tags: { cuisine: 'kebab' } })],
  ['name-too-long', createOsmObjectFixture({ name: 'x'.repeat(81) })],
  ['no-position', createOsmObjectFixture({}, { position: null })],
  ['outside-germany', createOsmObjectFixture({}, { position: { lat: 47.8, lng: 13.04 } })],
])('skips an object with the reason %s', async (kind, object) => {
  const conversion = await convertObjects([object], NOW);

  expect(conversion).toEqual({ shops: [], skips: [{ kind, objectLabel: 'node/1' }], warnings: [] });
});

it.each([
  { name: 'Pizza & Döner', cuisine: 'pizza' },
  { name: 'Antalya', cuisine: 'pizza;kebab', shop: 'kiosk' },
  { name: 'Antalya', amenity: 'fast_food', 'was:amenity': 'bank' },
])('accepts %j as a döner shop', async (tags) => {
  const { shops } = await convertObjects([createOsmObjectFixture(tags)], NOW);

  expect(shops).toHaveLength(1);
});

it('keeps a shop with unusable hours and warns about it', async () => {
  const conversion = await convertObjects([createOsmObjectFixture({ opening_hours: 'not opened yet' })], NOW);

  expect(conversion).toMatchObject({ shops: [{ hours: { intervals: [] } }], warnings: [{ kind: 'unusable-hours' }] });
});
