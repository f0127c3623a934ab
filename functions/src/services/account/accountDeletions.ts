import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';

/** The document `accountDeletions/{userId}`, which exists until all data of the account is gone. */
export interface AccountDeletion {
  userId: string;
  requestedAtMs: number;
  /** No run of `processAccountDeletions` starts on this account before this time. */
  nextRunAtMs: number;
}

export function getAccountDeletionCollection(db: Firestore): Collection<AccountDeletion> {
  return getCollection(db, 'accountDeletions');
}
