import { BERLIN, createShopSummaryFixture } from '@drehpunkt/domain/test/fixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { getMapCenter, useMapStore } from '../../../src/catalog/mapStore';
import { addRecentSearch, useRecentSearchStore } from '../../../src/catalog/search/recentSearchStore';
import { createFakeGeoSearch } from '../../support/fakeGeoSearch';
import { renderApp } from '../../support/renderApp';
import { createTileDocuments } from '../../support/tileDocuments';

const SHOP = createShopSummaryFixture();
const SHOP_RESULT = { kind: 'shop', id: SHOP.id, name: SHOP.name, address: 'Uferweg 12', location: SHOP };

async function renderSearch(text, options = {}) {
  const app = await renderApp({ route: 'Search', documents: createTileDocuments([SHOP]), ...options });
  await app.user.paste(screen.getByLabelText('Search'), text);
  return app;
}

it('suggests big cities before anything is typed', async () => {
  await renderSearch('');

  expect(screen.getByRole('button', { name: 'München' })).toBeVisible();
});

it('tells towns of one name apart by their state', async () => {
  await renderSearch('Münster');

  expect(await screen.findByText('North Rhine-Westphalia')).toBeVisible();
  expect(screen.getByText('Bavaria')).toBeVisible();
});

it('shows the distance from the user', async () => {
  await renderSearch('Hamburg', { position: SHOP });

  expect(await screen.findByRole('button', { name: /Hamburg/ })).toHaveTextContent(/257\skm/);
});

it('moves the map to the chosen town', async () => {
  const { user } = await renderSearch('Hamburg');

  await user.press(await screen.findByRole('button', { name: /Hamburg/ }));

  expect(getMapCenter()).toEqual({ lat: expect.closeTo(53.55), lng: expect.closeTo(10) });
});

it('selects the chosen shop on the map', async () => {
  const { user } = await renderSearch('Kanal', { services: { geoSearch: createFakeGeoSearch([SHOP_RESULT]) } });

  await user.press(await screen.findByRole('button', { name: 'Uferweg 12, Berlin' }));

  expect(useMapStore.getState().selectedShopId).toBe(SHOP.id);
});

it('explains an empty result', async () => {
  await renderSearch('Atlantis');

  expect(await screen.findByText('Nothing found')).toBeVisible();
});

it('shows a skeleton until the search responds', async () => {
  await renderSearch('Berlin', { services: { geoSearch: { searchAll: () => new Promise(() => {}) } } });

  expect(screen.getByRole('progressbar')).toBeVisible();
});

it('finds towns offline and says what is searched', async () => {
  await renderSearch('Hamburg', { isOnline: false });

  expect(await screen.findByRole('button', { name: /Hamburg/ })).toBeVisible();
  expect(screen.getByText(/the shops saved on your phone/)).toBeVisible();
});

it('says that shops may be missing when nothing is found offline', async () => {
  await renderSearch('Kanal', { isOnline: false });

  expect(await screen.findByText(/Some shops may be missing/)).toBeVisible();
});

it('returns to the suggestions when the text is cleared', async () => {
  const { user } = await renderSearch('Hamburg');

  await user.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(screen.getByText('BIG CITIES')).toBeVisible();
});

describe('recent searches', () => {
  it('stores the chosen result on the device', async () => {
    const { user } = await renderSearch('Kanal', { services: { geoSearch: createFakeGeoSearch([SHOP_RESULT]) } });

    await user.press(await screen.findByRole('button', { name: /Kanal Grill/ }));

    expect(JSON.parse(await AsyncStorage.getItem('recentSearches'))).toEqual({
      version: 1,
      state: { results: [{ ...SHOP_RESULT, location: { ...BERLIN, lat: SHOP.lat, lng: SHOP.lng } }] },
    });
  });

  it('keeps the five newest, each once', () => {
    for (const id of ['a', 'b', 'c', 'd', 'e', 'f', 'd']) addRecentSearch({ ...SHOP_RESULT, id });

    expect(useRecentSearchStore.getState().results.map(({ id }) => id)).toEqual(['d', 'f', 'e', 'c', 'b']);
  });

  it('lists them before anything is typed', async () => {
    addRecentSearch(SHOP_RESULT);

    await renderSearch('');

    expect(screen.getByRole('button', { name: /Kanal Grill/ })).toBeVisible();
  });

  it('removes them on request', async () => {
    addRecentSearch(SHOP_RESULT);
    const { user } = await renderSearch('');

    await user.press(screen.getByRole('button', { name: 'Clear' }));

    expect(screen.queryByText('Kanal Grill')).toBeNull();
  });
});
