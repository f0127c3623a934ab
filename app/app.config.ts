// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createExpoConfig } from './config/expoConfig';
import { parseReleaseSettings } from './config/releaseSettings';

const settings = parseReleaseSettings(process.env);

const sharedConfig = createExpoConfig({
  name: 'Drehpunkt',
  applicationId: settings.APPLICATION_ID,
  buildNumber: settings.BUILD_NUMBER,
  assetDirectory: './assets',
  iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_API_KEY,
  androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_API_KEY,
  googleServicesFile: settings.GOOGLE_SERVICES_FILE,
});

const config: ExpoConfig = {
  ...sharedConfig,
  plugins: [
    ...(sharedConfig.plugins ?? []),
    ['@sentry/react-native/expo', { organization: settings.SENTRY_ORG, project: settings.SENTRY_PROJECT }],
  ],
  extra: {
    firebase: {
      projectId: settings.FIREBASE_PROJECT_ID,
      apiKey: settings.FIREBASE_API_KEY,
      appId: settings.FIREBASE_APP_ID,
    },
    sentryDsn: settings.SENTRY_DSN,
    operator: { name: settings.OPERATOR_NAME, address: settings.OPERATOR_ADDRESS, email: settings.OPERATOR_EMAIL },
  },
};

export default config;
