import type { ModerationLogEntry, User } from '@drehpunkt/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, type Collection } from '../../integrations/firestore';
import type { TransactionScope } from '../transactionScope';

export function getModerationLogCollection(db: Firestore): Collection<ModerationLogEntry> {
  return getCollection(db, 'moderationLog');
}

export function writeLogEntry(
  { db, transaction, now }: TransactionScope,
  moderator: User,
  fields: Omit<ModerationLogEntry, 'id' | 'moderatorId' | 'createdAtMs'>,
): void {
  const reference = getModerationLogCollection(db).doc();
  transaction.create(reference, { ...fields, id: reference.id, moderatorId: moderator.id, createdAtMs: now.getTime() });
}
