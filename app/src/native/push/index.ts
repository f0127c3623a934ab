import type { PushServices } from '../../services/push';

export function createNativePushServices(): PushServices {
  return {};
}
