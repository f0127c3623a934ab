import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { cleanup, renderHook } from '@testing-library/react-native';
import { createQueryClient } from '../../src/api/queryClient';
import { useOverrideStore } from '../../src/catalog/cachedShops';
import { useFreshnessStore } from '../../src/catalog/tileFreshness';
import { useTileStore } from '../../src/catalog/tileStore';
import { useShopsInBounds } from '../../src/catalog/useCatalog';
import { useCatalogSync } from '../../src/catalog/useCatalogSync';
import { useClockUpdates } from '../../src/catalog/useNow';
import { ServicesContext } from '../../src/services/appServices';
import { advanceTimers } from './advanceTimers';
import { createFakeBackend } from './fakeBackend';

async function readAllRows() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

export async function readCacheByteCount() {
  const tileRows = (await readAllRows()).filter(([key]) => key.startsWith('shopTile.'));
  return Buffer.byteLength(tileRows.flat().join(''));
}

/** Unmounts the app and clears the catalog's memory. Its storage stays as it is. */
export async function terminateCatalog() {
  cleanup();
  const rows = await readAllRows();
  for (const store of [useTileStore, useFreshnessStore, useOverrideStore]) store.setState(store.getInitialState());
  // Resetting a persisted store has overwritten its row.
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(rows);
}

/** Starts the catalog without screens, as a new process would, and waits until `bounds` is loaded. */
export async function launchCatalog({ documents, bounds, isOnline = true, isUnmetered = false }) {
  await terminateCatalog();
  onlineManager.setOnline(isOnline);
  const backend = createFakeBackend({ documents });
  const queryClient = createQueryClient();
  const services = { backend, reportError: jest.fn(), watchUnmeteredConnection: (listener) => listener(isUnmetered) };

  function Providers({ children }) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    );
  }

  function useSyncedShops(visibleBounds) {
    useClockUpdates();
    useCatalogSync();
    return useShopsInBounds(visibleBounds);
  }

  const { result, rerender } = renderHook(useSyncedShops, { wrapper: Providers, initialProps: bounds });

  async function showBounds(visibleBounds) {
    rerender(visibleBounds);
    do await advanceTimers(10);
    while (result.current.isLoading);
  }

  await showBounds(bounds);
  return {
    backend,
    result,
    showBounds,
    listReadTileIds: () => backend.getDocument.mock.calls.map(([path]) => path.replace('shopTiles/', '')),
  };
}
