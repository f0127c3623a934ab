import appPackage from '@drehpunkt/app/package.json';
import type { AccountServices } from '@drehpunkt/app/src/services/account';
import { createPreviewExportFiles } from './exportFiles';

export function createPreviewAccountServices(): AccountServices {
  return {
    operator: { name: 'Demo operator', address: 'Demo data, not a real address', email: 'operator@demo.example' },
    appVersion: appPackage.version,
    exportFiles: createPreviewExportFiles(),
  };
}
