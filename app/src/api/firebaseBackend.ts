import { AppError, type CallableName, type CallableRequest, type CallableResponse } from '@drehpunkt/domain';
import { onlineManager } from '@tanstack/react-query';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  query,
  setDoc,
  updateDoc,
  type DocumentSnapshot,
  type Query,
  type QueryConstraint,
  type QuerySnapshot,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import type { Backend } from '../services/backend';
import type { FirebaseClients } from '../services/firebaseClients';
import { convertToAppError, REQUEST_TIMEOUT_MS, runRequest } from './request';

/** Without metadata changes, a listener is not told when the server confirms a cached result. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

// Firestore has no schema. These two casts are where stored data gets its domain type.
function readDocument<Model>(snapshot: DocumentSnapshot): Model | null {
  return (snapshot.data() ?? null) as Model | null;
}

function readDocuments<Model>(snapshot: QuerySnapshot): Model[] {
  return snapshot.docs.map((document) => document.data() as Model);
}

export function createFirebaseBackend({ auth, firestore, functions, functionsUrl }: FirebaseClients): Backend {
  // On React Native, Firestore does not observe connectivity, and would refuse reads for up to a minute after a reconnect.
  onlineManager.subscribe((isOnline) => void (isOnline ? enableNetwork(firestore) : disableNetwork(firestore)));

  function createQuery(collectionPath: string, constraints: QueryConstraint[]): Query {
    return query(collection(firestore, collectionPath), ...constraints);
  }

  return {
    functionsUrl,
    async callFunction<Name extends CallableName>(
      name: Name,
      request: CallableRequest<Name>,
      timeoutMs = REQUEST_TIMEOUT_MS,
    ) {
      const callable = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(functions, name, {
        timeout: timeoutMs,
      });
      return (await runRequest(() => callable(request), timeoutMs)).data;
    },

    getDocument: async (path) => readDocument(await runRequest(() => getDocFromServer(doc(firestore, path)))),
    getDocuments: async (path, constraints) =>
      readDocuments(await runRequest(() => getDocsFromServer(createQuery(path, constraints)))),
    countDocuments: async (path, constraints) =>
      (await runRequest(() => getCountFromServer(createQuery(path, constraints)))).data().count,
    watchDocument: (path, { onData, onError }) =>
      onSnapshot(doc(firestore, path), LISTEN_OPTIONS, {
        next: (snapshot) => {
          if (!snapshot.metadata.fromCache && !snapshot.metadata.hasPendingWrites) onData(readDocument(snapshot));
        },
        error: (error) => onError(convertToAppError(error)),
      }),
    watchDocuments: (path, constraints, { onData, onError }) =>
      onSnapshot(createQuery(path, constraints), LISTEN_OPTIONS, {
        next: (snapshot) => {
          if (!snapshot.metadata.fromCache) onData(readDocuments(snapshot));
        },
        error: (error) => onError(convertToAppError(error)),
      }),
    setDocument: (path, data) => runRequest(() => setDoc(doc(firestore, path), data)),
    updateDocument: (path, fields) => runRequest(() => updateDoc(doc(firestore, path), fields)),
    deleteDocument: (path) => runRequest(() => deleteDoc(doc(firestore, path))),

    async signIn(customToken) {
      await runRequest(() => signInWithCustomToken(auth, customToken));
    },
    signOut: () => signOut(auth),
    getIdToken: () =>
      runRequest(async () => {
        await auth.authStateReady();
        if (!auth.currentUser) throw new AppError('unauthenticated', 'No user is signed in');
        return auth.currentUser.getIdToken();
      }),
    watchUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
