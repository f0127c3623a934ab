import { AppError, type User } from '@drehpunkt/domain';
import { getUserCollection } from '../collections';
import { readDocument } from '../documentReads';
import type { TransactionScope } from '../transactionScope';

export function readUser(scope: TransactionScope, userId: string | null | undefined): Promise<User | undefined> {
  return readDocument(scope, getUserCollection(scope.db), userId);
}

/** Reads the caller inside the transaction, which orders it with their account deletion and other `friendIds` writes. */
export async function readCaller(scope: TransactionScope, callerId: string): Promise<User> {
  const caller = await readUser(scope, callerId);
  if (!caller) throw new AppError('unauthenticated', `No user has userId ${callerId}`);
  return caller;
}
