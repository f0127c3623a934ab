import { FUNCTIONS_REGION } from '@drehpunkt/domain';
import firebaseConfig from '../firebase.dev.json';

const { emulators } = firebaseConfig;

export const PROJECT_ID = 'demo-drehpunkt';
export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  tasks: emulators.tasks.port,
  hub: emulators.hub.port,
  functionsDebugger: 9229,
  smtp: 1025,
  inbox: 1080,
  media: 9199,
  phone: 8081,
  preview: 8082,
};

export const FIRESTORE_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}`;
export const INBOX_URL = `http://${LOOPBACK_HOST}:${PORTS.inbox}`;
export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;

export function getFunctionsUrl(host: string): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}
