import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { parseReleaseSettings } from '../../app/config/releaseSettings';

const APP_DIRECTORY = path.resolve(__dirname, '../../app');
const exampleSettings = parseEnv(readFileSync(`${APP_DIRECTORY}/example.env`, 'utf8'));

it.each(Object.keys(exampleSettings))('names the missing setting %s', (name) => {
  expect(() => parseReleaseSettings({ ...exampleSettings, [name]: undefined })).toThrow(`${name} is missing`);
});

describe('expo config --type introspect', () => {
  let infoPlist;
  let manifest;

  beforeAll(() => {
    const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
    const env = { ...exampleSettings, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
    const { modResults } = JSON.parse(
      execFileSync(process.execPath, args, { cwd: APP_DIRECTORY, env, encoding: 'utf8' }),
    )._internal;
    infoPlist = modResults.ios.infoPlist;
    manifest = modResults.android.manifest.manifest;
  });

  it('declares only the iOS permissions in use', () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      // Expo applies the plugin of the workspace's expo-dev-client, which strips this key from Release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('declares only the Android permissions in use', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].split('.').at(-1));

    // The camera needs WRITE_EXTERNAL_STORAGE before Android 10.
    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('passes each platform its Maps key', () => {
    expect(infoPlist.GMSApiKey).toBe('placeholder-ios-key');
    expect(JSON.stringify(manifest.application)).toContain('placeholder-android-key');
  });

  it('registers the deep link scheme on both platforms', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('drehpunkt');
    expect(JSON.stringify(manifest.application)).toContain('"android:scheme":"drehpunkt"');
  });
});
