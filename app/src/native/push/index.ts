import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushService, PushServices } from '../../services/push';
import { getPermissionState } from '../permissions';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** The native module retains the last response, which would otherwise open its screen again after a reload. */
function consumeResponseUrl(response: Notifications.NotificationResponse | null): string | null {
  Notifications.clearLastNotificationResponse();
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

const nativePush: PushService = {
  getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),
  requestPermission: async () => getPermissionState(await Notifications.requestPermissionsAsync()),

  async setChannelName(type, name) {
    await Notifications.setNotificationChannelAsync(type, {
      name,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  },

  async getToken() {
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  watchToken(listener) {
    const subscription = Notifications.addPushTokenListener(({ data }) => listener(data));
    return () => subscription.remove();
  },

  async revokeToken() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  consumeLaunchUrl: () => consumeResponseUrl(Notifications.getLastNotificationResponse()),

  watchTaps(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const url = consumeResponseUrl(response);
      if (url) listener(url);
    });
    return () => subscription.remove();
  },
};

export function createNativePushServices(): PushServices {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return { push: nativePush };
}
