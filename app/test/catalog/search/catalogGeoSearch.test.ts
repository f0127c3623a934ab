import { buildTiles, TILE_FORMAT_VERSION } from '@drehpunkt/domain';
import { createShopSummaryFixture } from '@drehpunkt/domain/test/fixtures';
import { removeCachedShop, updateCachedShop } from '../../../src/catalog/cachedShops';
import { catalogGeoSearch } from '../../../src/catalog/search/catalogGeoSearch';
import { addLoadedTiles, decodeTile } from '../../../src/catalog/tileStore';
import { i18n } from '../../../src/i18n/i18n';

const SHOP = createShopSummaryFixture({ name: 'Işık Grill' });

function loadShops(shops) {
  addLoadedTiles(
    buildTiles(shops).map((tile) => decodeTile({ ...tile, version: '1', formatVersion: TILE_FORMAT_VERSION })),
  );
}

async function findShopNames(text) {
  const results = await catalogGeoSearch.searchAll(text, SHOP);
  return results.filter(({ kind }) => kind === 'shop').map(({ name }) => name);
}

beforeEach(() => {
  jest.useRealTimers();
  loadShops([SHOP]);
});

it.each([
  ['muenster', 'Münster', 'DE-NW'],
  ['munster', 'Münster', 'DE-NW'],
  ['MÜNSTER', 'Münster', 'DE-NW'],
  ['münster bayern', 'Münster', 'DE-BY'],
  ['soest', 'Soest', 'DE-NW'],
  ['frankfurt', 'Frankfurt am Main', 'DE-HE'],
  ['Frankfurt/Oder', 'Frankfurt (Oder)', 'DE-BB'],
  ['halle', 'Halle (Saale)', 'DE-ST'],
  ['freiburg', 'Freiburg im Breisgau', 'DE-BW'],
  ['st. augustin', 'Sankt Augustin', 'DE-NW'],
  ['sankt ingbert', 'St. Ingbert', 'DE-SL'],
  ['berln', 'Berlin', 'DE-BE'],
  ['hambrug', 'Hamburg', 'DE-HH'],
  ['münchn', 'München', 'DE-BY'],
  ['frankfrut', 'Frankfurt am Main', 'DE-HE'],
  ['Munich', 'München', 'DE-BY'],
  ['Münih', 'München', 'DE-BY'],
  ['Nuremberg', 'Nürnberg', 'DE-BY'],
  ['cologne', 'Köln', 'DE-NW'],
  ['برلين', 'Berlin', 'DE-BE'],
])('for %j ranks the town %s in %s first', async (text, name, state) => {
  const [firstResult] = await catalogGeoSearch.searchTowns(text);

  expect(firstResult).toMatchObject({ name, location: { state } });
});

it.each([
  ['en', 'münster bavaria'],
  ['tr', 'münster bavyera'],
  ['tr', 'münster bayern'],
])('in the language %s selects a town by its state for %j', async (language, text) => {
  await i18n.changeLanguage(language);

  const [firstResult] = await catalogGeoSearch.searchTowns(text);

  expect(firstResult).toMatchObject({ name: 'Münster', location: { state: 'DE-BY' } });
});

it.each(['kreuzberg', 'kreuzbrg'])('finds a bundled district for %j', async (text) => {
  const [firstResult] = await catalogGeoSearch.searchAll(text, SHOP);

  expect(firstResult).toMatchObject({ kind: 'district', name: 'Kreuzberg', location: { city: 'Berlin' } });
});

it('finds a shop of a loaded tile', async () => {
  expect(await findShopNames('isik')).toEqual(['Işık Grill']);
});

it('finds no shop in a town search', async () => {
  expect(await catalogGeoSearch.searchTowns('isik grill')).toEqual([]);
});

it('searches the new version of a changed tile', async () => {
  await findShopNames('grill');

  loadShops([{ ...SHOP, name: 'Ufer Grill' }]);

  expect(await findShopNames('grill')).toEqual(['Ufer Grill']);
});

it('finds a shop under a name that its tile does not have yet', async () => {
  updateCachedShop({ ...SHOP, name: 'Ufer Grill' });

  expect(await findShopNames('grill')).toEqual(['Ufer Grill']);
});

it('does not find a removed shop that its tile still has', async () => {
  removeCachedShop(SHOP.id);

  expect(await findShopNames('grill')).toEqual([]);
});
