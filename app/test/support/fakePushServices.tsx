/** `promptResult` is the permission after the system prompt. `launchUrl` simulates a cold start from a notification. */
export function createFakePushServices({
  permission = 'undetermined',
  promptResult = 'granted',
  launchUrl = null,
} = {}) {
  let currentPermission = permission;

  return {
    push: {
      getPermission: jest.fn(async () => currentPermission),
      requestPermission: jest.fn(async () => (currentPermission = promptResult)),
      setChannelName: jest.fn(async () => {}),
      getToken: jest.fn(async () => ({ token: 'token-1', platform: 'ios' })),
      watchToken: jest.fn(() => () => {}),
      revokeToken: jest.fn(async () => {}),
      consumeLaunchUrl: jest.fn(() => launchUrl),
      watchTaps: jest.fn(() => () => {}),
    },
  };
}
