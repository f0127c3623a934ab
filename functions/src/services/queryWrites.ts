import { splitIntoChunks } from '@drehpunkt/domain';
import type { DocumentData, DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

export function deleteMatches(query: Query): Promise<void> {
  return writeMatches(query, (batch, reference) => batch.delete(reference));
}

export function updateMatches(query: Query, fields: DocumentData): Promise<void> {
  return writeMatches(query, (batch, reference) => batch.update(reference, fields));
}

async function writeMatches(
  query: Query,
  addWrite: (batch: WriteBatch, reference: DocumentReference) => void,
): Promise<void> {
  const { docs } = await query.select().get();
  for (const chunk of splitIntoChunks(docs, BATCH_SIZE)) {
    const batch = query.firestore.batch();
    for (const { ref } of chunk) addWrite(batch, ref);
    await batch.commit();
  }
}
