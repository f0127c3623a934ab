import { AppError } from '@drehpunkt/domain';
import {
  createDailyHoursFixture,
  createShopFixture,
  createShopSummaryFixture,
  createUserFixture,
} from '@drehpunkt/domain/test/fixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { updateCachedShop } from '../../../src/catalog/cachedShops';
import { createFakeBackend } from '../../support/fakeBackend';
import { renderApp } from '../../support/renderApp';

const currentUser = createUserFixture();
const OFFLINE_ERROR = new AppError('offline', 'The device has no network connection');
const WATCH_ITEM = { userId: 'alice', shopId: 'shop-1', createdAtMs: 1 };

const SHOP_DOCUMENTS = {
  'shops/shop-1': createShopFixture({
    price: { priceCents: 650, source: 'community', reportCount: 1, reportDate: '2027-01-05' },
    priceChange: { deltaCents: -50, date: '2027-01-05' },
  }),
  'openingHours/shop-1': createDailyHoursFixture('11:00', '02:00'),
  'shops/shop-1/offers/1': { id: '1', title: 'Free ayran', body: '', validFrom: '2027-01-09', validTo: '2027-01-11' },
  'shops/shop-2': createShopFixture({ id: 'shop-2', name: 'Night Grill' }),
  'openingHours/shop-2': createDailyHoursFixture('18:00', '04:00'),
};

function renderWatchlist(documents = {}) {
  return renderApp({
    currentUser,
    documents: {
      ...SHOP_DOCUMENTS,
      'users/alice/watchItems/shop-1': WATCH_ITEM,
      'users/alice/watchItems/shop-2': { userId: 'alice', shopId: 'shop-2', createdAtMs: 2 },
      ...documents,
    },
  });
}

async function removeKanalGrill() {
  const card = await screen.findByRole('button', { name: /Kanal Grill/ });
  await act(async () => fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'remove' } }));
}

function createOfflineBackend() {
  return {
    ...createFakeBackend({ userId: 'alice' }),
    getDocument: () => Promise.reject(OFFLINE_ERROR),
    watchDocument: () => () => {},
  };
}

function seedStoredWatchlist(userId: string) {
  const state = { watchlist: { userId, items: [WATCH_ITEM], syncedAtMs: Date.now() } };
  return AsyncStorage.setItem('watchlist', JSON.stringify({ version: 1, state }));
}

describe('the list', () => {
  it.each([
    ['the number of open shops', '1 OF 2 OPEN'],
    ['the open status', 'Closed · opens 18:00'],
    ['the latest price', '€6.50'],
    ['the current offer', 'Free ayran'],
  ])('shows %s', async (_description, expectedText) => {
    await renderWatchlist();

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('tells the direction and date of the last price change', async () => {
    await renderWatchlist();

    expect(await screen.findByLabelText('Down €0.50 on 5 Jan 2027')).toBeVisible();
  });

  it('puts the most recently watched shop first', async () => {
    await renderWatchlist();
    await screen.findByText('1 OF 2 OPEN');

    expect(screen.getAllByText(/Grill$/).map((name) => name.props.children)).toEqual(['Night Grill', 'Kanal Grill']);
  });

  it('marks a shop that is gone', async () => {
    await renderWatchlist({ 'shops/shop-2': undefined });

    expect(await screen.findByText('This shop has closed or was removed.')).toBeVisible();
  });

  it('points to the map when it is empty', async () => {
    const { user } = await renderApp({ currentUser });

    await user.press(await screen.findByRole('button', { name: 'Open the map' }));

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it('asks a guest to sign in', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  });
});

describe('removing', () => {
  it('works through an accessibility action', async () => {
    await renderWatchlist();

    await removeKanalGrill();

    expect(await screen.findByText('0 OF 1 OPEN')).toBeVisible();
  });

  it('restores the original item on undo', async () => {
    const { user, backend } = await renderWatchlist();
    await removeKanalGrill();

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(await backend.getDocument('users/alice/watchItems/shop-1')).toEqual(WATCH_ITEM);
  });

  it('says so when it fails offline', async () => {
    const { backend } = await renderWatchlist();
    backend.deleteDocument.mockRejectedValue(OFFLINE_ERROR);

    await removeKanalGrill();

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });
});

describe('device storage', () => {
  it('shows the stored watchlist with cached summaries at an offline launch', async () => {
    await seedStoredWatchlist('alice');
    updateCachedShop(createShopSummaryFixture());

    await renderApp({ currentUser, isOnline: false, services: { backend: createOfflineBackend() } });

    expect(await screen.findByRole('button', { name: /Kanal Grill/ })).toBeVisible();
  });

  it('does not show the stored watchlist of another user', async () => {
    await seedStoredWatchlist('bob');

    await renderApp({ currentUser, isOnline: false, services: { backend: createOfflineBackend() } });

    expect(screen.getByRole('heading', { name: "You're offline" })).toBeVisible();
  });

  it('is erased at sign-out', async () => {
    const { backend } = await renderWatchlist();
    await screen.findByText('Kanal Grill');

    await act(() => backend.signOut());

    expect(JSON.parse(await AsyncStorage.getItem('watchlist')).state).toEqual({ watchlist: null });
  });
});

describe('the button on shop detail', () => {
  function renderShopDetail() {
    return renderApp({ route: 'ShopDetail', params: { shopId: 'shop-1' }, currentUser, documents: SHOP_DOCUMENTS });
  }

  it('stores a watch item', async () => {
    const { user, backend } = await renderShopDetail();

    await user.press(await screen.findByRole('button', { name: 'Add to watchlist' }));

    expect(await backend.getDocument('users/alice/watchItems/shop-1')).toEqual({
      ...WATCH_ITEM,
      createdAtMs: expect.any(Number),
    });
  });

  it('asks for the notification permission the first time only', async () => {
    const { user, services } = await renderShopDetail();

    await user.press(await screen.findByRole('button', { name: 'Add to watchlist' }));
    await user.press(await screen.findByRole('button', { name: 'Remove from watchlist' }));
    await user.press(await screen.findByRole('button', { name: 'Add to watchlist' }));

    expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
  });
});
