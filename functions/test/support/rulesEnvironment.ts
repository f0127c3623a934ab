import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { LOOPBACK_HOST, PORTS } from '../../../dev/addresses';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths';
import { projectId } from './testProject';

let environment;
const firestoreByUserId = new Map();

beforeAll(async () => {
  setLogLevel('silent');
  const rules = readFileSync(`${ROOT_DIRECTORY}/firestore.rules`, 'utf8');
  environment = await initializeTestEnvironment({
    projectId,
    firestore: { rules, host: LOOPBACK_HOST, port: PORTS.firestore },
  });
});

afterAll(() => environment.cleanup());

/** Returns a client SDK instance, to which the security rules apply. `userId` is `null` for a guest. */
export function getFirestoreAs(userId: string | null) {
  if (!firestoreByUserId.has(userId)) {
    const context = userId ? environment.authenticatedContext(userId) : environment.unauthenticatedContext();
    firestoreByUserId.set(userId, context.firestore());
  }
  return firestoreByUserId.get(userId);
}
