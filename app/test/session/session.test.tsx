import { createShopFixture, createUserFixture, createVisitFixture } from '@drehpunkt/domain/test/fixtures';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { addRecentSearch } from '../../src/catalog/search/recentSearchStore';
import { getCurrentUser } from '../../src/session/sessionStore';
import { advanceTimers } from '../support/advanceTimers';
import { createFakeBackend } from '../support/fakeBackend';
import { renderApp } from '../support/renderApp';
import { storeQueuedVisit } from '../support/storeQueuedVisit';

const currentUser = createUserFixture();

it('stays signed in at an offline launch while Firebase Authentication is silent', async () => {
  const backend = { ...createFakeBackend(), watchUserId: () => () => {} };

  await renderApp({ currentUser, isOnline: false, services: { backend } });

  expect(getCurrentUser()).toEqual(currentUser);
});

describe('when the account is deleted on another device', () => {
  async function deleteAccountRemotely(options = {}) {
    const app = await renderApp({ currentUser, ...options });
    await act(() => app.backend.deleteDocument('users/alice'));
    await advanceTimers();
    return app;
  }

  it('signs out', async () => {
    await deleteAccountRemotely();

    expect(getCurrentUser()).toBeNull();
  });

  it("drops the user's data from the query cache", async () => {
    await deleteAccountRemotely({ route: 'VisitHistory', documents: { 'visits/visit-1': createVisitFixture() } });

    const queryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
    expect(JSON.stringify(queryClient.getQueriesData({}))).not.toContain('visit-1');
  });

  it('erases the recent searches', async () => {
    addRecentSearch({ kind: 'shop', id: 'shop-1', location: createShopFixture() });

    await deleteAccountRemotely();

    expect(JSON.parse(await AsyncStorage.getItem('recentSearches')).state).toEqual({ results: [] });
  });

  it('deletes the export files', async () => {
    const { services } = await deleteAccountRemotely();

    expect(services.exportFiles.deleteFiles).toHaveBeenCalledTimes(1);
  });

  it('keeps the queued visits', async () => {
    await storeQueuedVisit({ failure: { stage: 'visit', code: 'shop-not-found' } });

    await deleteAccountRemotely();

    expect(await AsyncStorage.getAllKeys()).toContain('visitQueue/alice/visit-1');
  });
});

it("keeps a guest's recent searches at launch", async () => {
  addRecentSearch({ kind: 'shop', id: 'shop-1', location: createShopFixture() });

  await renderApp();

  expect(await AsyncStorage.getItem('recentSearches')).toContain('shop-1');
});

it('follows a language change made on another device', async () => {
  const { backend } = await renderApp({ currentUser });

  await act(() => backend.updateDocument('users/alice', { language: 'de' }));

  expect(screen.getByRole('tab', { name: 'Karte' })).toBeVisible();
});
