import type { ModerationCursor, ModerationPage } from '@drehpunkt/domain';
import { FieldPath, type DocumentData } from 'firebase-admin/firestore';
import type { Collection } from '../../integrations/firestore';
import type { TransactionScope } from '../transactionScope';

const PAGE_SIZE = 20;

/** Newest first by `timeField`. */
export async function readPage<Model extends DocumentData>(
  { transaction }: TransactionScope,
  collection: Collection<Model>,
  timeField: 'createdAtMs' | 'reportedAtMs',
  cursor: ModerationCursor,
): Promise<ModerationPage<Model>> {
  const query = collection
    .orderBy(timeField, 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(PAGE_SIZE + 1);
  const { docs } = await transaction.get(cursor ? query.startAfter(cursor.timeMs, cursor.id) : query);
  const lastSnapshot = docs.length > PAGE_SIZE ? docs[PAGE_SIZE - 1] : undefined;
  return {
    items: docs.slice(0, PAGE_SIZE).map((snapshot) => snapshot.data()),
    nextCursor: lastSnapshot ? { timeMs: lastSnapshot.get(timeField), id: lastSnapshot.id } : null,
  };
}
