import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createGatewayPushSender } from './integrations/gatewayPushSender';
import { createSmtpMailSender } from './integrations/mailSender';
import { createS3MediaStore } from './integrations/s3MediaStore';
import { parseServerSettings } from './integrations/serverSettings';
import { createServiceContext, type Integrations } from './services/context';

const signInSecret = defineSecret('SIGN_IN_SECRET');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const s3SecretAccessKey = defineSecret('S3_SECRET_ACCESS_KEY');
const pushGatewayToken = defineSecret('PUSH_GATEWAY_TOKEN');
setGlobalOptions({ secrets: [signInSecret, smtpPassword, s3SecretAccessKey, pushGatewayToken] });

const app = initializeApp();
let integrations: Integrations | undefined;

function createIntegrations(): Integrations {
  const settings = parseServerSettings(process.env);
  return {
    signInSecret: signInSecret.value(),
    mailSender: createSmtpMailSender({
      url: settings.SMTP_URL,
      from: settings.MAIL_FROM,
      credentials: { user: settings.SMTP_USER, pass: smtpPassword.value() },
    }),
    mediaStore: createS3MediaStore({
      endpoint: settings.S3_ENDPOINT,
      region: settings.S3_REGION,
      bucket: settings.S3_BUCKET,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: s3SecretAccessKey.value(),
    }),
    pushSender: createGatewayPushSender(getFirestore(app), {
      url: settings.PUSH_GATEWAY_URL,
      accessToken: pushGatewayToken.value(),
      iosBundleId: settings.APPLICATION_ID,
    }),
  };
}

module.exports = createFunctions(() => createServiceContext(app, (integrations ??= createIntegrations())));
