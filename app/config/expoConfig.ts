import type { ExpoConfig } from 'expo/config';
import appPackage from '../package.json';
import colors from '../src/theme/colors.json';
import permissionTexts from './permissionTexts.json';

interface NativeSettings {
  name: string;
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  buildNumber: number;
  /** Relative to the Expo root. */
  assetDirectory: string;
  iosGoogleMapsApiKey: string | undefined;
  androidGoogleMapsApiKey: string | undefined;
  googleServicesFile: string | undefined;
}

/** Declared by Expo's template or by libraries, and unused. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** The configuration that the release and the development build share. */
export function createExpoConfig(settings: NativeSettings): ExpoConfig {
  const { name, applicationId, buildNumber, assetDirectory, googleServicesFile } = settings;
  return {
    name,
    slug: 'drehpunkt',
    scheme: 'drehpunkt',
    version: appPackage.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    locales: createLocales(),
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      googleServicesFile,
      // A cloud backup would copy the session and queued visits off the device.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: colors.light.surfaceInverse,
      },
    },
    plugins: createPlugins(settings),
  };
}

function createLocales(): ExpoConfig['locales'] {
  return Object.fromEntries(
    Object.entries(permissionTexts).map(([language, { location, camera, photos }]) => [
      language,
      {
        ios: {
          NSLocationWhenInUseUsageDescription: location,
          NSCameraUsageDescription: camera,
          NSPhotoLibraryUsageDescription: photos,
        },
      },
    ]),
  );
}

function createPlugins({
  assetDirectory,
  iosGoogleMapsApiKey,
  androidGoogleMapsApiKey,
}: NativeSettings): ExpoConfig['plugins'] {
  const { location, camera, photos } = permissionTexts.en;
  const image = `${assetDirectory}/splash-icon.png`;
  return [
    '@react-native-community/datetimepicker',
    // No `supportsRTL`: with it, iOS resets the layout direction to the device's language at every launch.
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-splash-screen',
      {
        image,
        imageWidth: 120,
        backgroundColor: colors.light.background,
        dark: { image, backgroundColor: colors.dark.background },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-image-picker', { cameraPermission: camera, photosPermission: photos, microphonePermission: false }],
    ['expo-notifications', { icon: `${assetDirectory}/notification-icon.png`, color: colors.light.accent }],
    ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
  ];
}
