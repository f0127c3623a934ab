import type { PushServices } from '@drehpunkt/app/src/services/push';

export function createPreviewPushServices(): PushServices {
  return {};
}
