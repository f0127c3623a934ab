import type { App } from 'firebase-admin/app';
import { getFirestore, GrpcStatus, type Firestore } from 'firebase-admin/firestore';

const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

/**
 * After a lock timeout the emulator fails the transaction's next read with INVALID_ARGUMENT, which the SDK does not
 * retry. This gives that error the status of any other contention, ABORTED.
 */
export function configureEmulatorFirestore(app: App): Firestore {
  const db = getFirestore(app);
  const runTransaction = db.runTransaction.bind(db);

  db.runTransaction = (runAttempt, options) =>
    runTransaction(async (transaction) => {
      try {
        return await runAttempt(transaction);
      } catch (error) {
        const isClosed = error instanceof Error && error.message.includes(CLOSED_TRANSACTION_MESSAGE);
        throw isClosed ? Object.assign(error, { code: GrpcStatus.ABORTED }) : error;
      }
    }, options);
  return db;
}
