import { AppError } from '@drehpunkt/domain';
import { createShopFixture } from '@drehpunkt/domain/test/fixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { addRecentSearch } from '../../../src/catalog/search/recentSearchStore';
import { advanceTimers } from '../../support/advanceTimers';
import { createFakePhotoServices } from '../../support/fakePhotoServices';
import { createFakePushServices } from '../../support/fakePushServices';
import { renderApp } from '../../support/renderApp';
import { storeQueuedVisit } from '../../support/storeQueuedVisit';
import { pressButtons } from '../../support/userActions';
import { currentUser } from '../profile/profileFixtures';

function renderSettings(options = {}) {
  return renderApp({ route: 'Settings', currentUser, ...options });
}

describe('language and theme', () => {
  it('changes the language of a guest without a connection', async () => {
    const { user } = await renderSettings({ currentUser: null, isOnline: false });

    await user.press(screen.getByRole('radio', { name: 'Deutsch' }));

    expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  });

  it.each([
    ['radio', 'Türkçe', { language: 'tr' }],
    ['tab', 'Dark', { theme: 'dark' }],
    ['switch', /Friends/, { notifyFriends: false }],
    ['switch', /Offers/, { notifyOffers: false }],
    ['switch', /Price changes/, { notifyPrices: false }],
  ])('stores a press of the %s %s on the account', async (role, name, expected) => {
    const { user, backend } = await renderSettings();

    await user.press(screen.getByRole(role, { name }));

    expect(backend.updateDocument).toHaveBeenCalledWith('users/alice', expected);
  });

  it('reloads once after Arabic was stored', async () => {
    const { user, services } = await renderSettings();

    await user.press(screen.getByRole('radio', { name: 'العربية' }));
    await advanceTimers();

    expect(services.system.reloadApp).toHaveBeenCalledTimes(1);
  });

  it('does not reload before the server has confirmed Arabic', async () => {
    const { user, services, backend } = await renderSettings();
    backend.updateDocument.mockReturnValue(new Promise(() => {}));

    await user.press(screen.getByRole('radio', { name: 'العربية' }));
    await advanceTimers();

    expect(services.system.reloadApp).not.toHaveBeenCalled();
  });
});

describe('notifications', () => {
  it('shows the new value of a toggle while the write is pending', async () => {
    const { user, backend } = await renderSettings();
    backend.updateDocument.mockReturnValue(new Promise(() => {}));

    await user.press(screen.getByRole('switch', { name: /Offers/ }));

    expect(screen.getByRole('switch', { name: /Offers/ })).not.toBeChecked();
  });

  it('reverts a toggle and gives the reason when the write fails', async () => {
    const { user, backend } = await renderSettings();
    backend.updateDocument.mockRejectedValue(new AppError('offline', 'No connection'));

    await user.press(screen.getByRole('switch', { name: /Offers/ }));

    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /Offers/ })).toBeChecked();
  });

  it('opens the system settings when the permission is blocked', async () => {
    const { user, services } = await renderSettings({ services: createFakePushServices({ permission: 'blocked' }) });

    await user.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(services.system.openSettings).toHaveBeenCalled();
  });

  it('prompts for a permission that can still be requested', async () => {
    const { user, services } = await renderSettings();

    await user.press(await screen.findByRole('button', { name: 'Allow' }));

    expect(services.push.requestPermission).toHaveBeenCalled();
  });
});

describe('sign-out', () => {
  async function readDeviceStorage() {
    return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  }

  it('erases the user, their watchlist and their searches from the device', async () => {
    const watchItem = { userId: 'alice', shopId: 'shop-1', createdAtMs: 0 };
    const { user } = await renderSettings({ documents: { 'users/alice/watchItems/shop-1': watchItem } });
    addRecentSearch({ kind: 'shop', id: 'shop-1', location: createShopFixture() });

    await pressButtons(user, 'Sign out');

    expect(await readDeviceStorage()).not.toMatch(/alice|shop-1/i);
  });

  it('removes the push token from the server', async () => {
    const callables = { registerDeviceToken: jest.fn(), unregisterDeviceToken: jest.fn() };
    const { user } = await renderSettings({ callables, services: createFakePushServices({ permission: 'granted' }) });

    await pressButtons(user, 'Sign out');

    expect(callables.unregisterDeviceToken).toHaveBeenCalledWith({ token: 'token-1' });
  });

  it('stays signed in when the user declines to discard queued visits', async () => {
    await storeQueuedVisit();
    const { user, backend } = await renderSettings({ isOnline: false });

    await pressButtons(user, 'Sign out', 'Cancel');

    expect(backend.signOut).not.toHaveBeenCalled();
  });

  it('erases queued visits with their photos after confirmation, without a connection', async () => {
    const services = createFakePhotoServices();
    await services.photoFiles.importImage('file:///cache/image.jpg', 'photo.jpg');
    await storeQueuedVisit({ photos: [{ fileName: 'photo.jpg', uploadId: 'upload-1', photoId: null }] });
    const { user } = await renderSettings({ isOnline: false, services });

    await pressButtons(user, 'Sign out', 'Discard and sign out');

    expect(await readDeviceStorage()).not.toMatch(/alice/i);
    expect(await services.photoFiles.listFileNames()).toEqual([]);
  });
});

describe('legal pages', () => {
  it.each([
    ['Imprint', 'operator@demo.example'],
    ['Privacy notice', /^Firebase Authentication/],
    ['Community rules', 'Rate what you ate'],
    ['Data credits', /OpenStreetMap contributors/],
  ])('opens %s for a guest', async (name, expected) => {
    const { user } = await renderSettings({ currentUser: null });

    await user.press(screen.getByRole('button', { name }));

    expect(screen.getByText(expected)).toBeVisible();
  });
});
