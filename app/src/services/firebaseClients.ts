import { FUNCTIONS_REGION } from '@drehpunkt/domain';
import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

interface FirebaseSettings {
  projectId: string;
  apiKey: string;
  appId: string;
}

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** Base URL of the HTTP functions, without a trailing slash. */
  functionsUrl: string;
}

export function createFirebaseClients(settings: FirebaseSettings, persistence: Persistence): FirebaseClients {
  const app = initializeApp(settings);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl: `https://${FUNCTIONS_REGION}-${settings.projectId}.cloudfunctions.net`,
  };
}
