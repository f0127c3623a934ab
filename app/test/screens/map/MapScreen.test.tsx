import { AppError, GERMANY_BOUNDS, getBoundsCenter } from '@drehpunkt/domain';
import { createDailyHoursFixture, createShopSummaryFixture } from '@drehpunkt/domain/test/fixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { showToast } from '../../../src/components/overlays/toastStore';
import { advanceTimers } from '../../support/advanceTimers';
import { createFakeBackend } from '../../support/fakeBackend';
import { renderApp } from '../../support/renderApp';
import { createTileDocuments } from '../../support/tileDocuments';

const POSITION = { lat: 52.499, lng: 13.418 };
const HAMBURG_BOUNDS = { south: 53.54, west: 9.98, north: 53.56, east: 10 };
const PIN_LABEL = 'Kanal Grill, €7.50, Open';
const SHOP = createShopSummaryFixture({ priceCents: 750, hours: createDailyHoursFixture('11:00', '13:01') });
const SPARSE_SHOP = createShopSummaryFixture({ id: 'shop-2', name: 'Ufer Imbiss', lng: 13.411, halal: true });

async function renderMap({ shops = [SHOP, SPARSE_SHOP], ...options } = {}) {
  const app = await renderApp({ route: 'Map', position: POSITION, documents: createTileDocuments(shops), ...options });
  await advanceTimers(10);
  return app;
}

function createLocationService(overrides) {
  return { location: { getPermission: async () => 'granted', watchPosition: jest.fn(async () => {}), ...overrides } };
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

function getCameraBounds() {
  return screen.getByTestId('map').props.cameraBounds;
}

function expectCameraAt({ lat, lng }) {
  expect(getBoundsCenter(getCameraBounds())).toEqual({ lat: expect.closeTo(lat, 5), lng: expect.closeTo(lng, 5) });
}

function emitPosition(services, position) {
  return act(async () => services.location.watchPosition.mock.calls[0][0](position));
}

describe('pins', () => {
  it('labels each pin with its price and open state', async () => {
    await renderMap();

    expect(getButton(PIN_LABEL)).toHaveTextContent('7.50');
    expect(getButton('Ufer Imbiss, No price yet, Hours unknown')).toHaveTextContent('?');
  });

  it('shows a pin as closed once the clock passes closing time', async () => {
    await renderMap();

    await advanceTimers(60_000);

    expect(getButton('Kanal Grill, €7.50, Closed')).toBeOnTheScreen();
  });

  it('opens the shop from the card of a pressed pin', async () => {
    const { user, backend } = await renderMap();

    await user.press(getButton(PIN_LABEL));
    await user.press(screen.getByText('Kanal Grill'));

    expect(backend.getDocument).toHaveBeenCalledWith('shops/shop-1');
  });

  it('moves a pressed pin out from under the card', async () => {
    const { user } = await renderMap();
    const bounds = { south: SHOP.lat - 0.002, north: SHOP.lat + 0.018, west: 13.408, east: 13.428 };
    fireEvent(screen.getByTestId('map'), 'boundsChange', bounds);
    await advanceTimers(10);

    await user.press(getButton(PIN_LABEL));

    expectCameraAt({ lat: SHOP.lat, lng: 13.418 });
    expect(getCameraBounds()).toMatchObject({ west: 13.408, east: 13.428 });
  });

  it('closes the card when the map is pressed', async () => {
    const { user } = await renderMap();
    await user.press(getButton(PIN_LABEL));

    fireEvent.press(screen.getByTestId('map'));

    expect(screen.queryByText('Kanal Grill')).toBeNull();
  });

  it('draws and counts only the shops that match the filter', async () => {
    const { user } = await renderMap();

    await user.press(screen.getByRole('checkbox', { name: 'Halal' }));

    expect(screen.queryByLabelText(PIN_LABEL)).toBeNull();
    expect(getButton('1 shop')).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('centres on the first position only', async () => {
    const { services } = await renderMap();

    await emitPosition(services, { lat: 52.6, lng: 13.5 });

    expectCameraAt(POSITION);
  });

  it('centres on the current position when the locate button is pressed', async () => {
    const { services, user } = await renderMap();
    await emitPosition(services, { lat: 52.6, lng: 13.5 });

    await user.press(getButton('Show my location'));

    expectCameraAt({ lat: 52.6, lng: 13.5 });
  });

  it('does not centre when the user has moved the map before the first position', async () => {
    const { services } = await renderMap({ services: createLocationService({}) });
    fireEvent(screen.getByTestId('map'), 'gesture');

    await emitPosition(services, POSITION);

    expect(getCameraBounds().west).toBeLessThan(GERMANY_BOUNDS.west);
  });

  it('loads Germany when no position arrives within 5 seconds', async () => {
    await renderMap({ services: createLocationService({}) });

    await advanceTimers(5000);

    expect(await screen.findByText('2 shops')).toBeOnTheScreen();
  });

  it('asks for the permission from the banner', async () => {
    const { services, user } = await renderMap({ position: null });

    await user.press(getButton('Turn on'));

    expect(services.location.requestPermission).toHaveBeenCalled();
  });

  it('opens the system settings from the banner when the permission is blocked', async () => {
    const { services, user } = await renderMap({
      services: createLocationService({ getPermission: async () => 'blocked' }),
    });

    await user.press(getButton('Turn on'));

    expect(services.system.openSettings).toHaveBeenCalled();
  });

  it('says that location services are off', async () => {
    await renderMap({ services: createLocationService({ watchPosition: () => Promise.reject(new Error('off')) }) });

    expect(screen.getByText('Location is turned off on your phone.')).toBeOnTheScreen();
  });

  it('opens the location settings from the banner when location services are off', async () => {
    const openServiceSettings = jest.fn(async () => {});
    const watchPosition = () => Promise.reject(new Error('off'));
    const { user } = await renderMap({ services: createLocationService({ watchPosition, openServiceSettings }) });

    await user.press(getButton('Turn on'));

    expect(openServiceSettings).toHaveBeenCalled();
  });
});

describe('states', () => {
  it('shows progress until the server answers', async () => {
    await renderMap({ services: { backend: { ...createFakeBackend(), watchDocument: () => () => {} } } });

    expect(screen.getByText('Loading shops')).toBeOnTheScreen();
  });

  it('reports being offline, and no empty area, when nothing is cached', async () => {
    await renderMap({ isOnline: false });

    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.queryByText('No shops: zoom out')).toBeNull();
  });

  it('loads the shops on retry after a failed read', async () => {
    const backend = createFakeBackend({ documents: createTileDocuments([SHOP]) });
    backend.getDocument.mockRejectedValueOnce(new AppError('internal', 'The read failed'));
    const { user } = await renderMap({ services: { backend } });

    await user.press(getButton('Try again'));

    expect(await screen.findByLabelText(PIN_LABEL)).toBeOnTheScreen();
  });

  it('offers a filter to drop when no shop matches', async () => {
    const { user } = await renderMap();

    await user.press(screen.getByRole('checkbox', { name: 'Veggie' }));

    expect(getButton('Any meat: 2 shops')).toBeOnTheScreen();
  });

  it('zooms out of an area without shops', async () => {
    const { user } = await renderMap();
    fireEvent(screen.getByTestId('map'), 'boundsChange', HAMBURG_BOUNDS);

    await user.press(getButton('No shops: zoom out'));

    expect(getCameraBounds()).toMatchObject({ west: expect.closeTo(9.94), east: expect.closeTo(10.04) });
  });
});

it('switches to the list from the shop count', async () => {
  const { user } = await renderMap();

  await user.press(getButton('2 shops'));

  expect(await screen.findByText('Ufer Imbiss')).toBeOnTheScreen();
});

it('asks a guest to sign in before adding a shop', async () => {
  const { user } = await renderMap();

  await user.press(getButton('Add a shop'));

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

it('shows a top toast in place of the location banner', async () => {
  await renderMap({ position: null });
  const bannerAction = getButton('Turn on');

  act(() => showToast('Shop submitted', { edge: 'top' }));

  expect(screen.getByText('Shop submitted')).toBeOnTheScreen();
  expect(bannerAction).not.toBeOnTheScreen();
});
