import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNativePushServices } from '../../src/native/push';

let mockLastResponse = null;

// Importing the real module crashes the Android preset.
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'native-token' }),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const { push } = createNativePushServices();

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

it('returns the native token with its platform', async () => {
  expect(await push.getToken()).toEqual({ token: 'native-token', platform: Platform.OS });
});

it('returns the launch URL once', () => {
  mockLastResponse = createResponse({ url: 'drehpunkt://feed' });

  expect([push.consumeLaunchUrl(), push.consumeLaunchUrl()]).toEqual(['drehpunkt://feed', null]);
});

it.each([
  [{ url: 'drehpunkt://feed' }, ['drehpunkt://feed']],
  [{ url: 7 }, []],
  [null, []],
])('turns a tap with the data %j into the links %j', (data, expectedUrls) => {
  const urls = [];
  push.watchTaps((url) => urls.push(url));

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(data));

  expect(urls).toEqual(expectedUrls);
});
