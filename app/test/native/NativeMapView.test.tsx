import { createBoundsAround } from '@drehpunkt/domain';
import { createDailyHoursFixture, createShopSummaryFixture } from '@drehpunkt/domain/test/fixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useMapStore } from '../../src/catalog/mapStore';
import { convertToBounds } from '../../src/native/map/region';
import { advanceTimers } from '../support/advanceTimers';
import {
  emitMapReady,
  emitRegionChange,
  getNativeMap,
  listNativeMarkers,
  NATIVE_MAP_SERVICES,
  spyOnCamera,
} from '../support/nativeMap';
import { renderApp } from '../support/renderApp';
import { createTileDocuments } from '../support/tileDocuments';

const SHOP = createShopSummaryFixture({ priceCents: 750, hours: createDailyHoursFixture('11:00', '13:01') });
const PIN_LABEL = 'Kanal Grill, €7.50, Open';
const animateToRegion = spyOnCamera();

async function renderNativeMap(shops, options = {}) {
  const documents = createTileDocuments(shops);
  const app = await renderApp({ route: 'Map', documents, services: NATIVE_MAP_SERVICES, ...options });
  await advanceTimers(10);
  animateToRegion.mockClear();
  emitMapReady();
  return app;
}

function listMarkerLabels() {
  return listNativeMarkers().map((marker) => marker.props.accessibilityLabel);
}

function getMarker(label) {
  return listNativeMarkers().find((marker) => marker.props.accessibilityLabel === label);
}

it('uses Google Maps without its points of interest', async () => {
  await renderNativeMap([]);

  expect(screen.UNSAFE_getAllByProps({ provider: 'google' })).not.toEqual([]);
  expect(JSON.parse(getNativeMap().props.customMapStyleString)).toContainEqual({
    featureType: 'poi',
    elementType: 'labels',
    stylers: [{ visibility: 'off' }],
  });
});

it('draws all of 50 shops that arrive after it has mounted, without a region change', async () => {
  const { backend } = await renderNativeMap([]);
  const shops = Array.from({ length: 50 }, (_, index) => ({
    ...SHOP,
    id: `shop-${index}`,
    lat: 48 + (index % 7) * 0.9,
    lng: 7 + index * 0.15,
  }));

  for (const [path, data] of Object.entries(createTileDocuments(shops)))
    await act(() => backend.setDocument(path, data));
  await screen.findByText('50 shops');

  const shopCounts = listMarkerLabels().map((label) => Number(/^Group of (\d+)/.exec(label)?.[1] ?? 1));
  expect(shopCounts.reduce((sum, shopCount) => sum + shopCount)).toBe(50);
});

describe('with two close cells on either side of the grid line at 11.25° E', () => {
  const shops = [...Array(100).fill(11.249), 11.251].map((lng, index) => ({ ...SHOP, id: `shop-${index}`, lng }));

  it('labels their cluster with the sum of their shops', async () => {
    await renderNativeMap(shops);

    expect(listMarkerLabels()).toEqual(['Group of 101 shops']);
  });

  it('zooms in far enough to separate them when their cluster is pressed', async () => {
    await renderNativeMap(shops);

    fireEvent.press(getMarker('Group of 101 shops'));
    emitRegionChange(convertToBounds(animateToRegion.mock.lastCall[0]));

    expect(listMarkerLabels().sort()).toEqual(['Group of 100 shops', PIN_LABEL]);
  });
});

it('lists both shops when a cluster at one coordinate is pressed', async () => {
  await renderNativeMap([SHOP, { ...SHOP, id: 'shop-2', name: 'Ufer Imbiss' }]);

  fireEvent.press(getMarker('Group of 2 shops'));

  expect(await screen.findByText('Kanal Grill')).toBeOnTheScreen();
  expect(screen.getByText('Ufer Imbiss')).toBeOnTheScreen();
});

it('keeps a marker mounted when a pan adds a cell before it', async () => {
  await renderNativeMap([SHOP, { ...SHOP, id: 'shop-2', name: 'Süd Grill', lat: SHOP.lat - 0.014 }]);
  emitRegionChange(createBoundsAround(SHOP, 1000));
  const expected = getMarker(PIN_LABEL).instance;

  emitRegionChange(createBoundsAround({ ...SHOP, lat: SHOP.lat - 0.007 }, 1000));

  expect(listNativeMarkers()).toHaveLength(2);
  expect(getMarker(PIN_LABEL).instance === expected).toBe(true);
});

it('stops redrawing a marker after its first layout', async () => {
  await renderNativeMap([SHOP]);

  fireEvent(screen.getByText('7.50'), 'layout');

  expect(getMarker(PIN_LABEL).props.tracksViewChanges).toBe(false);
});

it('redraws a marker when its shop closes', async () => {
  await renderNativeMap([SHOP]);
  fireEvent(screen.getByText('7.50'), 'layout');

  await advanceTimers(60_000);

  expect(getMarker('Kanal Grill, €7.50, Closed').props.tracksViewChanges).toBe(true);
});

it('moves to a position that was known before the native map was ready', async () => {
  await renderNativeMap([], { position: { lat: 52.5, lng: 13.4 } });

  expect(animateToRegion.mock.calls).toMatchObject([
    [{ latitude: expect.closeTo(52.5), longitude: expect.closeTo(13.4) }, 320],
  ]);
});

it('reports a gesture', async () => {
  await renderNativeMap([]);

  act(() => getNativeMap().props.onRegionChangeStart({ nativeEvent: { isGesture: true } }));

  expect(useMapStore.getState().shouldCenterOnUser).toBe(false);
});

it('renders only the location dot for a location update', async () => {
  const { services } = await renderNativeMap([SHOP], { position: SHOP });
  const pinProps = getMarker(PIN_LABEL).props;

  act(() => services.location.watchPosition.mock.calls[0][0]({ lat: 52.5, lng: 13.42 }));

  expect(getMarker('Your location').props.coordinate).toEqual({ latitude: 52.5, longitude: 13.42 });
  expect(getMarker(PIN_LABEL).props === pinProps).toBe(true);
});
