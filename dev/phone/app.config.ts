// Lets this file import other TypeScript files.
import 'tsx/cjs';
import { createExpoConfig } from '../../app/config/expoConfig';
import { DEMO_OPERATOR } from '../demoOperator';

const sharedConfig = createExpoConfig({
  name: 'Drehpunkt Dev',
  applicationId: 'example.drehpunkt.dev',
  buildNumber: 1,
  assetDirectory: '../../app/assets',
  iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
  androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
  googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
});

export default { ...sharedConfig, extra: { operator: DEMO_OPERATOR } };
