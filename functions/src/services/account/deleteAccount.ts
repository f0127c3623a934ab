import type { DocumentReference } from 'firebase-admin/firestore';
import { getHandleReference, getSignInCodeCollection, hashEmail, queryEmailAccount } from '../auth/authCollections';
import { getUserCollection } from '../collections';
import type { ServiceContext } from '../context';
import { getRateLimitCollection } from '../rateLimits';
import { runInTransaction, type TransactionScope } from '../transactionScope';
import { getAccountDeletionCollection } from './accountDeletions';

/** Ends the account and frees its address and handle; `processAccountDeletions` deletes the rest. Idempotent. */
export function deleteAccount(context: ServiceContext, userId: string): Promise<void> {
  return runInTransaction(context, async (scope) => {
    const { db, transaction, now } = scope;
    const userReference = getUserCollection(db).doc(userId);
    const user = (await transaction.get(userReference)).data();
    if (!user) return;

    for (const reference of await listAddressReferences(scope, userId)) transaction.delete(reference);
    transaction.delete(userReference);
    transaction.delete(getHandleReference(db, user.handle));
    const deletion = { userId, requestedAtMs: now.getTime(), nextRunAtMs: now.getTime() };
    transaction.create(getAccountDeletionCollection(db).doc(userId), deletion);
  });
}

/** These documents cannot wait for the schedule, because by then they may belong to a new account of the address. */
async function listAddressReferences(
  { db, transaction }: TransactionScope,
  userId: string,
): Promise<DocumentReference[]> {
  const [emailAccount] = (await transaction.get(queryEmailAccount(db, userId))).docs;
  if (!emailAccount) return [];

  const emailHash = hashEmail(emailAccount.data().email);
  const counters = await transaction.get(getRateLimitCollection(db).where('subjectId', '==', emailHash));
  return [emailAccount.ref, getSignInCodeCollection(db).doc(emailHash), ...counters.docs.map(({ ref }) => ref)];
}
