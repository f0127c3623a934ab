import type { PushService } from '@drehpunkt/app/src/services/push';

const PERMISSION_STORAGE_KEY = 'preview.pushPermission';
const TOKEN_STORAGE_KEY = 'preview.pushToken';

/** Receives no notifications. Grants the permission on request, unless the stored value is `blocked`. */
export const browserPush: PushService = {
  async getPermission() {
    const permission = localStorage.getItem(PERMISSION_STORAGE_KEY);
    return permission === 'granted' || permission === 'blocked' ? permission : 'undetermined';
  },

  async requestPermission() {
    if ((await browserPush.getPermission()) === 'undetermined') localStorage.setItem(PERMISSION_STORAGE_KEY, 'granted');
    return browserPush.getPermission();
  },

  setChannelName: async () => {},

  async getToken() {
    const token = localStorage.getItem(TOKEN_STORAGE_KEY) ?? `preview-${crypto.randomUUID()}`;
    localStorage.setItem(TOKEN_STORAGE_KEY, token);
    return { token, platform: 'android' };
  },

  watchToken: () => () => {},
  revokeToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
  consumeLaunchUrl: () => null,
  watchTaps: () => () => {},
};
