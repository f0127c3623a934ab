import { MINUTE_MS, SECOND_MS } from '@drehpunkt/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { ServiceContext } from '../context';
import { getAccountDeletionCollection, type AccountDeletion } from './accountDeletions';
import { deleteUserData } from './deleteUserData';

/** Also the duration of a run's lease on an account. */
export const DELETION_TIMEOUT_SECONDS = 240;

/** A request that was authorized before the deletion can write until its own timeout of 60 s. */
const PENDING_REQUEST_WINDOW_MS = 2 * MINUTE_MS;

/** A lease moves its account to the end of the order, so one that fails or times out does not block the others. */
export async function processAccountDeletions(context: ServiceContext): Promise<void> {
  const { docs } = await getAccountDeletionCollection(context.db)
    .where('nextRunAtMs', '<=', context.now.getTime())
    .orderBy('nextRunAtMs')
    .get();

  for (const { ref } of docs) {
    try {
      await processDeletion(context, ref);
    } catch (error) {
      logger.error(`Deletion of userId ${ref.id} failed and will be retried`, error);
    }
  }
}

async function processDeletion(context: ServiceContext, reference: DocumentReference<AccountDeletion>): Promise<void> {
  const deletion = await acquireLease(context, reference);
  if (!deletion) return;

  await deleteUserData(context, deletion.userId);
  // Within the window the document stays, so that the next run deletes what a pending request has written since.
  if (context.now.getTime() >= deletion.requestedAtMs + PENDING_REQUEST_WINDOW_MS) await reference.delete();
}

/** Returns `null` if an overlapping run has leased or finished the deletion. */
function acquireLease(
  { db, now }: ServiceContext,
  reference: DocumentReference<AccountDeletion>,
): Promise<AccountDeletion | null> {
  return db.runTransaction(async (transaction) => {
    const deletion = (await transaction.get(reference)).data();
    if (!deletion || deletion.nextRunAtMs > now.getTime()) return null;

    transaction.update(reference, { nextRunAtMs: now.getTime() + DELETION_TIMEOUT_SECONDS * SECOND_MS });
    return deletion;
  });
}
