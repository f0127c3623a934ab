import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }));
// Jest would load the precompiled build, whose callbacks are not all worklets. Metro loads the source.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// Records every zustand store, so that each test starts from the initial state.
const mockStores = new Set();
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  function createStore(initializer) {
    const store = zustand.create(initializer);
    mockStores.add(store);
    return store;
  }
  return { ...zustand, create: (initializer) => (initializer ? createStore(initializer) : createStore) };
});

configure({ asyncUtilTimeout: 3000 });

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T13:00:00+01:00') });
  for (const store of mockStores) store.setState(store.getInitialState(), true);
  await AsyncStorage.clear();
});
