import { AppError, createPriceAreaLink, createShopLink } from '@drehpunkt/domain';
import { createShopFixture, createUserFixture } from '@drehpunkt/domain/test/fixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../src/shell/App';
import { advanceTimers } from '../support/advanceTimers';
import { createFakePushServices } from '../support/fakePushServices';
import { renderApp } from '../support/renderApp';

const SHOP_DOCUMENTS = { 'shops/shop-1': createShopFixture() };

let serverTokens;
let isServerReachable;

function updateServerTokens(operation: 'add' | 'delete', token: string) {
  if (!isServerReachable) throw new AppError('offline', 'The device has no network connection');
  serverTokens[operation](token);
}

async function renderWithPush({ permission = 'granted', ...options } = {}) {
  const app = await renderApp({
    currentUser: createUserFixture(),
    services: createFakePushServices({ permission }),
    callables: {
      registerDeviceToken: ({ token }) => updateServerTokens('add', token),
      unregisterDeviceToken: ({ token }) => updateServerTokens('delete', token),
    },
    ...options,
  });
  await advanceTimers(100);
  return app;
}

async function applyChange(changeState: () => unknown) {
  await act(async () => changeState());
  await advanceTimers(100);
}

async function returnToForeground() {
  await applyChange(() => focusManager.setFocused(false));
  await applyChange(() => focusManager.setFocused(true));
}

beforeEach(() => {
  serverTokens = new Set();
  isServerReachable = true;
});

describe('registration', () => {
  it('registers the token of a signed-in user who granted the permission', async () => {
    await renderWithPush();

    expect([...serverTokens]).toEqual(['token-1']);
  });

  it.each([
    ['for a guest', { currentUser: null }],
    ['without the permission', { permission: 'undetermined' }],
  ])('requests no token %s', async (_description, options) => {
    const { services } = await renderWithPush(options);

    expect(services.push.getToken).not.toHaveBeenCalled();
  });

  it('does not ask for the permission at launch', async () => {
    const { services } = await renderWithPush({ permission: 'undetermined' });

    expect(services.push.requestPermission).not.toHaveBeenCalled();
  });

  it('registers after the permission was granted in the system settings', async () => {
    const { services } = await renderWithPush({ permission: 'blocked' });
    services.push.getPermission.mockResolvedValue('granted');

    await returnToForeground();

    expect([...serverTokens]).toEqual(['token-1']);
  });

  it('registers an unchanged token once per launch', async () => {
    const { backend } = await renderWithPush();

    await returnToForeground();

    expect(backend.callFunction).toHaveBeenCalledTimes(1);
  });

  it('replaces a token that the system has changed', async () => {
    const { push } = (await renderWithPush()).services;
    push.getToken.mockResolvedValue({ token: 'token-2', platform: 'ios' });

    await applyChange(() => push.watchToken.mock.lastCall[0]('token-2'));

    expect([...serverTokens]).toEqual(['token-2']);
  });

  it('names the Android channels in the language of the app', async () => {
    const { services, backend } = await renderWithPush();

    await applyChange(() => backend.updateDocument('users/alice', { language: 'de' }));

    expect(services.push.setChannelName).toHaveBeenLastCalledWith('prices', 'Preisänderungen');
  });
});

describe('sign-out', () => {
  async function signOutOffline() {
    const app = await renderWithPush();
    isServerReachable = false;
    await app.setOnline(false);
    await applyChange(() => app.backend.signOut());
    return app;
  }

  it('removes the token from the server', async () => {
    const { backend } = await renderWithPush();

    await applyChange(() => backend.signOut());

    expect([...serverTokens]).toEqual([]);
  });

  it('revokes the token on the device while offline', async () => {
    const { services } = await signOutOffline();

    expect(services.push.revokeToken).toHaveBeenCalled();
  });

  it('removes the token when the connection returns', async () => {
    const { setOnline } = await signOutOffline();
    isServerReachable = true;

    await setOnline(true);
    await advanceTimers(100);

    expect([...serverTokens]).toEqual([]);
  });

  it('removes the token at the next launch', async () => {
    const state = { hasPrompted: true, registration: { userId: 'alice', token: 'token-1' } };
    await AsyncStorage.setItem('push', JSON.stringify({ version: 1, state }));
    serverTokens.add('token-1');

    await renderWithPush({ currentUser: null });

    expect([...serverTokens]).toEqual([]);
  });
});

describe('a tap', () => {
  it.each([
    [createShopLink('shop-1'), 'Kanal Grill'],
    [createPriceAreaLink('DE-SN'), 'Saxony'],
  ])('opens %s in the running app', async (url, expectedHeading) => {
    const { services } = await renderWithPush({ documents: SHOP_DOCUMENTS });

    await applyChange(() => services.push.watchTaps.mock.lastCall[0](url));

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeVisible();
  });

  it('opens its screen from a cold start', async () => {
    const { services } = await renderWithPush({ documents: SHOP_DOCUMENTS });
    screen.unmount();
    services.push.consumeLaunchUrl.mockReturnValueOnce(createShopLink('shop-1'));

    render(<App services={services} />);
    await advanceTimers();

    expect(await screen.findByRole('heading', { name: 'Kanal Grill' })).toBeVisible();
  });
});
