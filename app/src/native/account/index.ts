import type { AccountServices } from '../../services/account';

export function createNativeAccountServices(): AccountServices {
  return {};
}
