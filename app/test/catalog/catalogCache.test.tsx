import { createBoundsAround, DAY_MS, GERMANY_BOUNDS, HOUR_MS, MINUTE_MS } from '@drehpunkt/domain';
import { createShopSummaryFixture, createUserFixture, NOW } from '@drehpunkt/domain/test/fixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { removeCachedShop, updateCachedShop } from '../../src/catalog/cachedShops';
import { clearCurrentUser, setCurrentUser } from '../../src/session/sessionStore';
import { advanceTimers } from '../support/advanceTimers';
import { launchCatalog, readCacheByteCount } from '../support/launchCatalog';
import { createTileDocuments } from '../support/tileDocuments';

const BERLIN_SHOP = createShopSummaryFixture({ id: 'berlin', priceCents: 700 });
const MUNICH_SHOP = createShopSummaryFixture({ id: 'munich', lat: 48.137, lng: 11.575 });
const REPRICED_SHOP = { ...BERLIN_SHOP, priceCents: 800 };
const PENDING_SHOP = createShopSummaryFixture({ id: 'pending', isPending: true });
const BERLIN_BOUNDS = createBoundsAround(BERLIN_SHOP, 1000);

function launchWithShops({ shops = [BERLIN_SHOP, MUNICH_SHOP], bounds = BERLIN_BOUNDS, ...options } = {}) {
  return launchCatalog({ documents: createTileDocuments(shops), bounds, ...options });
}

async function publishShops(backend, shops) {
  for (const [path, data] of Object.entries(createTileDocuments(shops)))
    await act(() => backend.setDocument(path, data));
  await advanceTimers(10);
  await advanceTimers(10);
}

describe('fetching', () => {
  it('reads only the tiles of the requested area', async () => {
    const { listReadTileIds } = await launchWithShops();

    expect(listReadTileIds()).toEqual(['u33']);
  });

  it('reads every tile once on an unmetered connection', async () => {
    const { listReadTileIds } = await launchWithShops({ isUnmetered: true });

    expect(listReadTileIds().sort()).toEqual(['u28', 'u33']);
  });

  it('shows a change that is published while the app runs', async () => {
    const { backend, result } = await launchWithShops();

    await publishShops(backend, [REPRICED_SHOP]);

    expect(result.current.data).toMatchObject([{ priceCents: 800 }]);
  });

  it('drops a tile that the server has deleted', async () => {
    const { backend, result } = await launchWithShops();

    await publishShops(backend, [MUNICH_SHOP]);

    expect(result.current.data).toEqual([]);
  });

  it('lists a shop once after its tile has split', async () => {
    const { backend, result } = await launchWithShops();
    const spandauShops = Array.from({ length: 2000 }, (_, index) => ({ ...BERLIN_SHOP, id: `${index}`, lng: 13.2 }));

    await publishShops(backend, [BERLIN_SHOP, ...spandauShops]);

    expect(result.current.data).toMatchObject([{ id: 'berlin' }]);
  });
});

describe('after a restart', () => {
  beforeEach(() => launchWithShops());

  it('reads no tile that is cached and unchanged', async () => {
    const { listReadTileIds, result } = await launchWithShops();

    expect(result.current.data).toMatchObject([BERLIN_SHOP]);
    expect(listReadTileIds()).toEqual([]);
  });

  it('shows the cached shops and their age offline', async () => {
    jest.setSystemTime(NOW.getTime() + DAY_MS);

    const { result } = await launchWithShops({ isOnline: false });

    expect(result.current).toMatchObject({ data: [BERLIN_SHOP], error: { code: 'offline' } });
    expect(result.current.dataUpdatedAt - NOW.getTime()).toBeLessThan(MINUTE_MS);
  });

  it.each([
    [23, 700],
    [25, 800],
  ])('shows, in a wide view after %i hours, the price %i', async (hourCount, priceCents) => {
    jest.setSystemTime(NOW.getTime() + hourCount * HOUR_MS);

    const { result } = await launchWithShops({ shops: [REPRICED_SHOP], bounds: GERMANY_BOUNDS });

    expect(result.current.data).toMatchObject([{ priceCents }]);
  });

  it.each([
    ['is truncated', (row) => row.slice(0, -9)],
    ['is not a tile', () => 'garbage'],
    ['has another format version', (row) => row.replace('"formatVersion":1', '"formatVersion":0')],
  ])('fetches a tile again when its row %s', async (_, corruptRow) => {
    await AsyncStorage.setItem('shopTile.u33', corruptRow(await AsyncStorage.getItem('shopTile.u33')));

    const { listReadTileIds, result } = await launchWithShops();

    expect(listReadTileIds()).toEqual(['u33']);
    expect(result.current.data).toMatchObject([BERLIN_SHOP]);
  });

  it('deletes nothing but the corrupt row', async () => {
    await AsyncStorage.setItem('visitQueue', 'queued');
    const expected = await AsyncStorage.getAllKeys();
    await AsyncStorage.setItem('shopTile.u28', 'garbage');

    await launchWithShops({ isOnline: false });

    expect(await AsyncStorage.getAllKeys()).toEqual(expected);
  });
});

describe('a catalog larger than the cache', () => {
  const shops = [6, 7.5, 9, 10.5, 12, 13.5, 15].map((lng) => ({
    ...BERLIN_SHOP,
    id: `${lng}`,
    lng,
    name: 'x'.repeat(900_000),
  }));

  it('stays within 4.5 MB', async () => {
    await launchWithShops({ shops, bounds: GERMANY_BOUNDS });

    expect(await readCacheByteCount()).toBeLessThanOrEqual(4_500_000);
  });

  it('keeps the tiles nearest to the map centre', async () => {
    await launchWithShops({ shops, bounds: GERMANY_BOUNDS });

    const { result } = await launchWithShops({ bounds: GERMANY_BOUNDS, isOnline: false });

    expect(new Set(result.current.data.map((shop) => shop.lng))).toEqual(new Set([7.5, 9, 10.5, 12]));
  });

  it('is not prefetched', async () => {
    const { listReadTileIds } = await launchWithShops({ shops, isUnmetered: true });

    expect(listReadTileIds()).toEqual(['u33']);
  });
});

describe('shops that were read directly', () => {
  it('replaces the summary from the tile, also after a restart', async () => {
    await launchWithShops();
    await act(async () => updateCachedShop(REPRICED_SHOP));

    const { result } = await launchWithShops();

    expect(result.current.data).toMatchObject([{ priceCents: 800 }]);
  });

  it.each([
    [1, 800],
    [11, 900],
  ])('shows, for a tile published %i minutes later, the price %i', async (minuteCount, priceCents) => {
    const { backend, result } = await launchWithShops();
    await act(async () => updateCachedShop(REPRICED_SHOP));
    await advanceTimers(minuteCount * MINUTE_MS);

    await publishShops(backend, [{ ...BERLIN_SHOP, priceCents: 900 }]);

    expect(result.current.data).toMatchObject([{ priceCents }]);
  });

  it('hides a removed shop that is still in its tile', async () => {
    const { result } = await launchWithShops();

    await act(async () => removeCachedShop('berlin'));

    expect(result.current.data).toEqual([]);
  });

  it('lists a pending shop until its creator signs out', async () => {
    setCurrentUser(createUserFixture());
    const { result } = await launchWithShops({ shops: [] });
    await act(async () => updateCachedShop(PENDING_SHOP));
    expect(result.current.data).toMatchObject([PENDING_SHOP]);

    await act(async () => clearCurrentUser());

    expect(result.current.data).toEqual([]);
  });

  it('replaces a pending shop once it is published', async () => {
    setCurrentUser(createUserFixture());
    const { backend, result } = await launchWithShops({ shops: [] });
    await act(async () => updateCachedShop(PENDING_SHOP));

    await publishShops(backend, [PENDING_SHOP]);

    expect(result.current.data).toMatchObject([{ id: 'pending', isPending: false }]);
  });
});
