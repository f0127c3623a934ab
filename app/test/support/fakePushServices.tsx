/** The system prompt grants the permission. */
export function createFakePushServices({ permission = 'undetermined' } = {}) {
  let currentPermission = permission;

  return {
    push: {
      getPermission: jest.fn(async () => currentPermission),
      requestPermission: jest.fn(async () => (currentPermission = 'granted')),
      setChannelName: jest.fn(async () => {}),
      getToken: jest.fn(async () => ({ token: 'token-1', platform: 'ios' })),
      watchToken: jest.fn(() => () => {}),
      revokeToken: jest.fn(async () => {}),
      consumeLaunchUrl: jest.fn(() => null),
      watchTaps: jest.fn(() => () => {}),
    },
  };
}
