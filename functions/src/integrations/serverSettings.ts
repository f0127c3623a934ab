import { parseSettings, settingSchema, tlsUrlSettingSchema } from '@drehpunkt/domain/src/settings';
import { object, type InferType } from 'yup';

const serverSettingsSchema = object({
  SMTP_URL: settingSchema.matches(/^smtps:\/\/[^\s:/]+:\d+$/, {
    message: '${path} must have the form smtps://HOST:PORT',
    excludeEmptyString: true,
  }),
  SMTP_USER: settingSchema,
  MAIL_FROM: settingSchema,
  S3_ENDPOINT: tlsUrlSettingSchema,
  S3_REGION: settingSchema,
  S3_BUCKET: settingSchema,
  S3_ACCESS_KEY_ID: settingSchema,
  PUSH_GATEWAY_URL: tlsUrlSettingSchema,
  APPLICATION_ID: settingSchema,
});

/** Secrets are declared in `index.ts`, and the Firebase CLI checks them itself. */
export function parseServerSettings(environment: object): InferType<typeof serverSettingsSchema> {
  return parseSettings(serverSettingsSchema, environment);
}
