import { createUserFixture } from '@drehpunkt/domain/test/fixtures';
import { act, screen } from '@testing-library/react-native';
import { getCurrentUser } from '../../src/session/sessionStore';
import { createFakeBackend } from '../support/fakeBackend';
import { renderApp } from '../support/renderApp';

const currentUser = createUserFixture();

it('stays signed in at an offline launch while Firebase Authentication is silent', async () => {
  const backend = { ...createFakeBackend(), watchUserId: () => () => {} };

  await renderApp({ currentUser, isOnline: false, services: { backend } });

  expect(getCurrentUser()).toEqual(currentUser);
});

it('signs out when the account is deleted on another device', async () => {
  const { backend } = await renderApp({ currentUser });

  await act(() => backend.deleteDocument('users/alice'));

  expect(getCurrentUser()).toBeNull();
});

it('follows a language change made on another device', async () => {
  const { backend } = await renderApp({ currentUser });

  await act(() => backend.updateDocument('users/alice', { language: 'de' }));

  expect(screen.getByRole('tab', { name: 'Karte' })).toBeVisible();
});
