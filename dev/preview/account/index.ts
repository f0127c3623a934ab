import type { AccountServices } from '@drehpunkt/app/src/services/account';

export function createPreviewAccountServices(): AccountServices {
  return {};
}
