import type { FirebaseClients } from '@drehpunkt/app/src/services/firebaseClients';
import { createFirebaseClients } from '@drehpunkt/app/src/services/firebaseClients';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { getFunctionsUrl, PORTS, PROJECT_ID } from './addresses';

export function connectEmulators(host: string, persistence: Persistence): FirebaseClients {
  const clients = createFirebaseClients({ projectId: PROJECT_ID, apiKey: 'demo', appId: 'demo' }, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, PORTS.functions);
  return { ...clients, functionsUrl: getFunctionsUrl(host) };
}
