import { parseSettings, settingSchema, tlsUrlSettingSchema } from '@drehpunkt/domain/src/settings';
import { number, object, type InferType } from 'yup';

const releaseSettingsSchema = object({
  APPLICATION_ID: settingSchema.matches(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/, {
    message: '${path} must be in reverse-DNS form',
    excludeEmptyString: true,
  }),
  BUILD_NUMBER: number().typeError('${path} must be an integer').required('${path} is missing').integer().positive(),
  FIREBASE_PROJECT_ID: settingSchema,
  FIREBASE_API_KEY: settingSchema,
  FIREBASE_APP_ID: settingSchema,
  GOOGLE_SERVICES_FILE: settingSchema,
  GOOGLE_MAPS_IOS_API_KEY: settingSchema,
  GOOGLE_MAPS_ANDROID_API_KEY: settingSchema,
  SENTRY_DSN: tlsUrlSettingSchema,
  SENTRY_ORG: settingSchema,
  SENTRY_PROJECT: settingSchema,
  OPERATOR_NAME: settingSchema,
  OPERATOR_ADDRESS: settingSchema,
  OPERATOR_EMAIL: settingSchema.email(),
});

export function parseReleaseSettings(environment: object): InferType<typeof releaseSettingsSchema> {
  return parseSettings(releaseSettingsSchema, environment);
}
