import { showToast } from '@drehpunkt/app/src/components/overlays/toastStore';
import type { SystemService } from '@drehpunkt/app/src/services/system';
import { DIRECTION_STORAGE_KEY } from './reactNativePolyfills';

/** Calls that would leave the app on a phone show their arguments in a toast. */
export const browserSystem: SystemService = {
  watchConnectivity(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
  shareText: async (text) => showToast(`Share sheet: ${text}`),
  openSettings: async () => showToast('System settings'),
  openDirections: async ({ lat, lng }, name) => showToast(`Maps app: ${name} (${lat}, ${lng})`),
  triggerHaptic: () => {},
  setTheme(theme) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  },
  setLayoutDirection: (direction) => localStorage.setItem(DIRECTION_STORAGE_KEY, direction),
  reloadApp: async () => window.location.assign('/'),
};
