import Constants from 'expo-constants';
import { object, string } from 'yup';
import type { AccountServices } from '../../services/account';
import { exportFiles } from './exportFiles';

const expoConfigSchema = object({
  version: string().required(),
  extra: object({
    operator: object({ name: string().required(), address: string().required(), email: string().required() }),
  }),
});

export function createNativeAccountServices(): AccountServices {
  const { version, extra } = expoConfigSchema.validateSync(Constants.expoConfig);
  return { operator: extra.operator, appVersion: version, exportFiles };
}
