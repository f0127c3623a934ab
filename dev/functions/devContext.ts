import { createSmtpMailSender } from '@drehpunkt/functions/src/integrations/mailSender';
import { createServiceContext, type ServiceContext } from '@drehpunkt/functions/src/services/context';
import { initializeApp } from 'firebase-admin/app';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses';
import { applyEmulatorEnvironment, SERVICE_ACCOUNT_ID } from '../stack/environment';
import { createDiskMediaStore } from './diskMediaStore';
import { configureEmulatorFirestore } from './emulatorFirestore';
import { createLoggingPushSender } from './loggingPushSender';

applyEmulatorEnvironment();
const app = initializeApp({ projectId: PROJECT_ID, serviceAccountId: SERVICE_ACCOUNT_ID });
const db = configureEmulatorFirestore(app);

export function createDevContext(): ServiceContext {
  return createServiceContext(app, {
    mailSender: createSmtpMailSender({
      url: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}`,
      from: 'Drehpunkt <code@drehpunkt.example>',
    }),
    mediaStore: createDiskMediaStore(),
    pushSender: createLoggingPushSender(db),
    signInSecret: 'development-secret',
  });
}
