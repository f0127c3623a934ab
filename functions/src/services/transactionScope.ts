import type { NotificationEvent } from '@drehpunkt/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { ServiceContext } from './context';

/** The SDK's backoff between 8 attempts sums to about 32 s, within a callable's timeout of 60 s. */
const TRANSACTION_OPTIONS = { maxAttempts: 8 };

/** One attempt of a transaction. */
export interface TransactionScope extends ServiceContext {
  transaction: Transaction;
  /** Enqueued only if this attempt commits. */
  pendingEvents: NotificationEvent[];
}

/** Runs a transaction and then enqueues the notification events of the attempt that committed. */
export async function runInTransaction<Result>(
  context: ServiceContext,
  runAttempt: (scope: TransactionScope) => Promise<Result>,
): Promise<Result> {
  const { result, events } = await context.db.runTransaction(async (transaction) => {
    const scope: TransactionScope = { ...context, transaction, pendingEvents: [] };
    return { result: await runAttempt(scope), events: scope.pendingEvents };
  }, TRANSACTION_OPTIONS);
  await Promise.all(events.map((event) => context.notificationQueue.enqueueEvent(event)));
  return result;
}

/** A read-only transaction takes no locks. */
export function runReadOnly<Result>(
  context: ServiceContext,
  readResult: (scope: TransactionScope) => Promise<Result>,
): Promise<Result> {
  return context.db.runTransaction((transaction) => readResult({ ...context, transaction, pendingEvents: [] }), {
    readOnly: true,
  });
}
