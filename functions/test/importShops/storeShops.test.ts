import { createDailyHoursFixture, NOW } from '@drehpunkt/domain/test/fixtures';
import { convertObjects } from '../../../scripts/importShops/convertObjects';
import { storeShops } from '../../../scripts/importShops/storeShops';
import { createOsmObjectFixture } from '../../../scripts/importShops/test/fixtures';
import { readAllDocuments, readCollection, readDocument, seedDocument, seedShop } from '../support/documents';
import { db } from '../support/testProject';

const SHOP_ID = 'osm-node-1';
const SHOP_PATH = `shops/${SHOP_ID}`;
const HOURS_PATH = `openingHours/${SHOP_ID}`;

async function importObjects(...objects) {
  const { shops } = await convertObjects(objects, NOW);
  return storeShops(db, shops);
}

function importTags(tags = {}) {
  return importObjects(createOsmObjectFixture(tags));
}

describe('a first import', () => {
  it('stores the shop with its hours and marks it for the tiles', async () => {
    await importTags({ 'diet:halal': 'yes', opening_hours: '11:00-02:00' });

    expect(await readAllDocuments()).toEqual({
      [SHOP_PATH]: expect.objectContaining({ name: 'Öz Döner', status: 'active', halal: true }),
      [HOURS_PATH]: createDailyHoursFixture('11:00', '02:00'),
      [`shopChanges/${SHOP_ID}`]: { changeId: expect.any(String), affectsPriceIndex: true },
    });
  });

  it('stores more shops than one transaction holds', async () => {
    const objects = Array.from({ length: 550 }, (_, index) => createOsmObjectFixture({}, { osmId: `node/${index}` }));

    await importObjects(...objects);

    expect(await readCollection('shops')).toHaveLength(550);
  });

  it.each([
    ['the same name within 30 m', { name: 'ÖZ DÖNER', lat: 52.4988 }, { created: 0, duplicate: 1 }],
    ['the same name beyond 30 m', { name: 'Öz Döner', lat: 52.499 }, { created: 1, duplicate: 0 }],
    ['another name at the same position', { name: 'Kanal Grill' }, { created: 1, duplicate: 0 }],
  ])('beside a stored shop with %s', async (_description, storedFields, expected) => {
    await seedShop({ id: 'user-shop', ...storedFields });

    expect(await importTags()).toMatchObject(expected);
  });
});

describe('a second import', () => {
  it('writes nothing for an unchanged file', async () => {
    await importTags({ opening_hours: '24/7' });
    const expected = await readAllDocuments();

    const counts = await importTags({ opening_hours: '24/7' });

    expect(counts).toEqual({ created: 0, updated: 0, unchanged: 1, duplicate: 0 });
    expect(await readAllDocuments()).toEqual(expected);
  });

  it('updates imported facts', async () => {
    await importTags({ 'diet:halal': 'no' });

    await importTags({ name: 'Neuer Döner', 'diet:halal': 'yes' });

    expect(await readCollection('shops')).toMatchObject([{ name: 'Neuer Döner', halal: true }]);
  });

  it('updates the city and the geohash with the position', async () => {
    await importTags();

    await importObjects(createOsmObjectFixture({}, { position: { lat: 52.4, lng: 13.06 } }));

    const expected = { city: 'Potsdam', state: 'DE-BB', geohash: 'u33615nh05' };
    expect(await readDocument(SHOP_PATH)).toMatchObject(expected);
  });

  it('resets an imported fact whose tag was removed', async () => {
    await importTags({ 'diet:halal': 'yes' });

    await importTags();

    const { halal, factSources } = await readDocument(SHOP_PATH);
    expect({ halal, factSources }).toEqual({ halal: null, factSources: { name: 'import', position: 'import' } });
  });

  it.each(['community', 'moderator', 'owner'])(
    'keeps facts with the source %s and fills the others',
    async (source) => {
      const facts = { name: 'Kanal Grill', lat: 52.5, street: 'Uferweg 12', meats: ['lamb'], halal: false };
      const factSources = { name: source, position: source, address: source, meats: source, halal: source };
      await seedShop({ id: SHOP_ID, ...facts, factSources });

      await importTags({
        'addr:street': 'Am Markt',
        'diet:halal': 'yes',
        'diet:vegan': 'yes',
        internet_access: 'wlan',
      });

      expect(await readDocument(SHOP_PATH)).toMatchObject({ ...facts, factSources, wifi: true });
    },
  );

  it('keeps a known fact that has no recorded source', async () => {
    await seedShop({ id: SHOP_ID, halal: false });

    await importTags({ 'diet:halal': 'yes' });

    expect(await readDocument(SHOP_PATH)).toMatchObject({ halal: false });
  });

  it("keeps the owner's hours", async () => {
    const ownerHours = { ...createDailyHoursFixture('09:00', '21:00'), closureDays: ['2027-02-01'] };
    await seedShop({ id: SHOP_ID, factSources: { name: 'import', hours: 'owner' } });
    await seedDocument(HOURS_PATH, ownerHours);

    await importTags({ opening_hours: '24/7' });

    expect(await readDocument(HOURS_PATH)).toEqual(ownerHours);
  });

  it('keeps the price, rating, status and owner', async () => {
    const price = { priceCents: 750, source: 'owner', reportCount: 1, reportDate: '2027-01-08' };
    const fields = { price, ratingAvg: 4.5, ratingCount: 2, status: 'hidden', ownerId: 'alice', sauces: ['herb'] };
    await seedShop({ id: SHOP_ID, ...fields, factSources: { name: 'import' } });

    await importTags();

    expect(await readDocument(SHOP_PATH)).toMatchObject({ ...fields, name: 'Öz Döner' });
  });

  it('keeps a shop that the file no longer contains', async () => {
    await importTags();

    await importObjects();

    expect(await readDocument(SHOP_PATH)).toMatchObject({ status: 'active' });
  });
});
