import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';
import { App } from '../../src/shell/App';
import { advanceTimers } from './advanceTimers';
import { createFakeAccountServices } from './fakeAccountServices';
import { createFakeBackend } from './fakeBackend';
import { createFakeGeoSearch } from './fakeGeoSearch';
import { createFakeMapServices } from './fakeMapServices';
import { createFakePhotoServices } from './fakePhotoServices';
import { createFakePushServices } from './fakePushServices';

const TAB_NAMES = ['Map', 'Prices', 'Feed', 'Watchlist', 'Profile'];

/** Choose a value with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

function createFakeServices({ backend, position, isOnline }) {
  return {
    backend,
    geoSearch: createFakeGeoSearch(),
    location: {
      getPermission: jest.fn(async () => (position ? 'granted' : 'denied')),
      requestPermission: jest.fn(async () => (position ? 'granted' : 'blocked')),
      openServiceSettings: jest.fn(async () => {}),
      watchPosition: jest.fn(async (listener) => {
        listener(position);
        return () => {};
      }),
    },
    system: {
      watchConnectivity: jest.fn((listener) => {
        listener(isOnline);
        return () => {};
      }),
      shareText: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
      openDirections: jest.fn(async () => {}),
      triggerHaptic: jest.fn(),
      setTheme: jest.fn(),
      setLayoutDirection: jest.fn(),
      reloadApp: jest.fn(async () => {}),
    },
    DateTimePicker: FakeDateTimePicker,
    reportError: jest.fn(),
    ...createFakeMapServices(),
    ...createFakePhotoServices(),
    ...createFakePushServices(),
    ...createFakeAccountServices(),
  };
}

function createNavigationState(route, params) {
  if (TAB_NAMES.includes(route)) return { routes: [{ name: 'Tabs', state: { routes: [{ name: route, params }] } }] };
  return {
    routes: [
      { name: 'Tabs', state: { routes: [{ name: 'Watchlist' }] } },
      { name: route, params },
    ],
  };
}

/** Renders the whole app in English at `route`, with fake services and fake timers. */
export async function renderApp({
  route = 'Watchlist',
  params = undefined,
  currentUser = null,
  documents = {},
  callables = {},
  position = null,
  isOnline = true,
  settings = {},
  services: serviceOverrides = {},
} = {}) {
  const userDocuments = currentUser ? { [`users/${currentUser.id}`]: currentUser } : {};
  const backend = createFakeBackend({
    userId: currentUser?.id,
    documents: { ...userDocuments, ...documents },
    callables,
  });
  const services = { ...createFakeServices({ backend, position, isOnline }), ...serviceOverrides };

  const session = currentUser ? { status: 'signedIn', user: currentUser } : { status: 'guest' };
  await AsyncStorage.multiSet([
    ['session', JSON.stringify({ version: 1, state: { session } })],
    ['settings', JSON.stringify({ version: 1, state: { language: 'en', onboardingStep: 'complete', ...settings } })],
  ]);

  render(<App services={services} initialState={createNavigationState(route, params)} />);
  // The first flush completes startup and the second the screens' initial queries.
  await advanceTimers();
  await advanceTimers();

  return {
    services,
    backend: services.backend,
    user: userEvent.setup({ advanceTimers }),
    setOnline: (isConnected) => act(async () => services.system.watchConnectivity.mock.calls[0][0](isConnected)),
  };
}
