import { AppError, type ModerationCursor, type ModerationPage } from '@drehpunkt/domain';
import { FieldPath, type DocumentData } from 'firebase-admin/firestore';
import type { Collection } from '../../integrations/firestore';
import type { ServiceContext } from '../context';
import type { TransactionScope } from '../transactionScope';

const PAGE_SIZE = 20;

/** A read-only transaction takes no locks. */
export function runReadOnly<Result>(
  context: ServiceContext,
  readResult: (scope: TransactionScope) => Promise<Result>,
): Promise<Result> {
  return context.db.runTransaction((transaction) => readResult({ ...context, transaction, pendingEvents: [] }), {
    readOnly: true,
  });
}

export async function readDocument<Model extends DocumentData>(
  { transaction }: TransactionScope,
  collection: Collection<Model>,
  id: string | null | undefined,
): Promise<Model | undefined> {
  return id ? (await transaction.get(collection.doc(id))).data() : undefined;
}

export async function requireDocument<Model extends DocumentData>(
  scope: TransactionScope,
  collection: Collection<Model>,
  id: string | null,
): Promise<Model> {
  const document = await readDocument(scope, collection, id);
  if (!document) throw new AppError('not-found', `${collection.path} has no document with id ${id}`);
  return document;
}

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
