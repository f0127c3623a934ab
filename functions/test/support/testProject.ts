import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { FIRESTORE_URL } from '../../../dev/addresses';
import { configureEmulatorFirestore } from '../../../dev/functions/emulatorFirestore';
import { applyEmulatorEnvironment, SERVICE_ACCOUNT_ID } from '../../../dev/stack/environment';

applyEmulatorEnvironment();

/** Each test file has its own emulator project, so files run in parallel and beside `npm run dev`. */
export const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
export const app = initializeApp({ projectId, serviceAccountId: SERVICE_ACCOUNT_ID }, projectId);
export const db = configureEmulatorFirestore(app);

export async function clearFirestore() {
  await fetch(`${FIRESTORE_URL}/emulator/v1/projects/${projectId}/databases/(default)/documents`, { method: 'DELETE' });
}
