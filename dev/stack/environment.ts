import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../addresses';
import { getDataDirectory, LOCAL_DIRECTORY } from './paths';

/** Without a service account id, the Admin SDK asks the metadata server for one on every task enqueue. */
export const SERVICE_ACCOUNT_ID = `emulator@${PROJECT_ID}.iam.gserviceaccount.com`;

/** Points the Admin SDK at the emulators and turns off each tool's calls to other hosts. Child processes inherit it. */
export function applyEmulatorEnvironment(): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
    CLOUD_TASKS_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.tasks}`,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${PORTS.hub}`,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
  });
}

/** Gives the Firebase CLI a private configuration with no login, no usage reports and no message-of-the-day request. */
export function createFirebaseCliEnvironment(): NodeJS.ProcessEnv {
  const configDirectory = path.join(LOCAL_DIRECTORY, 'config');
  mkdirSync(path.join(configDirectory, 'configstore'), { recursive: true });
  writeFileSync(
    path.join(configDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return {
    // The bundled functions cannot derive this from their own location.
    DREHPUNKT_DATA_DIRECTORY: getDataDirectory(),
    XDG_CONFIG_HOME: configDirectory,
    VSCODE_WEBHOOK_PORT: String(PORTS.hub),
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  };
}
