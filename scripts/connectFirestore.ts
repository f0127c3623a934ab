import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

/**
 * Uses Application Default Credentials. The project must be named, so that the Admin SDK
 * never falls back to the default project of the operator's machine.
 */
export function connectFirestore(projectId = process.env.GCLOUD_PROJECT): Firestore {
  if (!projectId) throw new Error('No Firebase project is named. Pass --project PROJECT_ID or set GCLOUD_PROJECT.');
  console.error(`Project: ${projectId}`);
  return getFirestore(initializeApp({ projectId }));
}
