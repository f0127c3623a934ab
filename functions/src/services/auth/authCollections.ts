import { createHash } from 'node:crypto';
import type { DocumentReference, Firestore, Query, Timestamp } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';

/** The document `emailAccounts/{hashEmail(email)}`. Firebase Authentication never receives the address. */
interface EmailAccount {
  email: string;
  userId: string;
  /** TTL field, present until `createAccount` runs, so that an abandoned sign-up leaves no address behind. */
  expiresAt?: Timestamp;
}

/** The document `signInCodes/{hashEmail(email)}`. */
export interface SignInCode {
  codeHash: string;
  createdAtMs: number;
  failedAttemptCount: number;
  isUsed: boolean;
  /** TTL field. TTL deletion can lag a day, so `verifySignInCode` checks it too. */
  expiresAt: Timestamp;
}

/** Reserves a handle. */
interface HandleReservation {
  handle: string;
  userId: string;
}

export function hashEmail(email: string): string {
  return createHash('sha256').update(email).digest('hex');
}

export function getEmailAccountCollection(db: Firestore): Collection<EmailAccount> {
  return getCollection(db, 'emailAccounts');
}

/** Matches at most one document. */
export function queryEmailAccount(db: Firestore, userId: string): Query<EmailAccount> {
  return getEmailAccountCollection(db).where('userId', '==', userId).limit(1);
}

export function getSignInCodeCollection(db: Firestore): Collection<SignInCode> {
  return getCollection(db, 'signInCodes');
}

/** The id has a prefix because Firestore reserves ids such as `__name__`, which is a valid handle. */
export function getHandleReference(db: Firestore, handle: string): DocumentReference<HandleReservation> {
  return getCollection<HandleReservation>(db, 'handles').doc(`@${handle}`);
}
