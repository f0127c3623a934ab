import { AppError } from '@drehpunkt/domain';
import type { DocumentData } from 'firebase-admin/firestore';
import type { Collection } from '../integrations/firestore';
import type { TransactionScope } from './transactionScope';

export async function readDocument<Model extends DocumentData>(
  { transaction }: TransactionScope,
  collection: Collection<Model>,
  id: string | null | undefined,
): Promise<Model | undefined> {
  return id ? (await transaction.get(collection.doc(id))).data() : undefined;
}

/** A document that fails `isVisible` gets the same error as a missing one. */
export async function requireDocument<Model extends DocumentData>(
  scope: TransactionScope,
  collection: Collection<Model>,
  id: string | null,
  isVisible: (document: Model) => boolean = () => true,
): Promise<Model> {
  const document = await readDocument(scope, collection, id);
  if (!document || !isVisible(document)) {
    throw new AppError('not-found', `${collection.path} has no document with id ${id}`);
  }
  return document;
}
