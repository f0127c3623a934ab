import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { advanceTimers } from '../../support/advanceTimers';
import { renderApp } from '../../support/renderApp';

it('switches the language at once', async () => {
  const { user } = await renderApp({ settings: { onboardingStep: 'language' } });

  await user.press(screen.getByRole('radio', { name: 'Deutsch' }));

  expect(await screen.findByText('Lieblingsdöner')).toBeVisible();
});

it('explains the use of location before it asks for the permission', async () => {
  const { user, services } = await renderApp({ settings: { onboardingStep: 'language' } });

  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(screen.getByText('You can compare prices in your area')).toBeVisible();
  expect(services.location.requestPermission).not.toHaveBeenCalled();
});

it('opens the tabs when the permission is refused', async () => {
  const { user } = await renderApp({ settings: { onboardingStep: 'permission' } });

  await user.press(screen.getByRole('button', { name: Platform.OS === 'ios' ? 'Continue' : 'Use my location' }));

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeVisible();
});

it('offers to skip the permission prompt on Android only', async () => {
  await renderApp({ settings: { onboardingStep: 'permission' } });

  expect(screen.queryAllByRole('button', { name: 'Not now' })).toHaveLength(Platform.select({ ios: 0, android: 1 }));
});

it('stores Arabic and the step before it reloads', async () => {
  const { user, services } = await renderApp({ settings: { onboardingStep: 'language' } });
  services.system.reloadApp.mockImplementation(async () => JSON.parse(await AsyncStorage.getItem('settings')).state);

  await user.press(screen.getByRole('radio', { name: 'العربية' }));
  await advanceTimers();

  expect(await services.system.reloadApp.mock.results[0].value).toMatchObject({
    language: 'ar',
    onboardingStep: 'language',
    requestedDirection: 'rtl',
  });
});

it('shows a restart hint instead of a second reload when the direction did not change', async () => {
  const { services } = await renderApp({
    settings: { onboardingStep: 'language', language: 'ar', requestedDirection: 'rtl' },
  });

  expect(await screen.findByText('أغلق التطبيق وافتحه من جديد لتغيير اتجاه القراءة.')).toBeVisible();
  expect(services.system.reloadApp).not.toHaveBeenCalled();
});
