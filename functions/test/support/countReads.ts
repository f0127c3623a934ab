import { DocumentSnapshot, Firestore, Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';
import { db } from './testProject';

const INDEX_ENTRIES_PER_READ = 1000;
/** firebase-admin exports `AggregateQuery` as a type only. */
const AGGREGATE_QUERY_PROTOTYPE = Object.getPrototypeOf(db.collection('shops').count());

/** A query without a match costs one read too. */
function countResultReads(result) {
  if (Array.isArray(result)) return result.length;
  if (result instanceof DocumentSnapshot) return 1;
  const readCount = result instanceof QuerySnapshot ? result.size : result.data().count / INDEX_ENTRIES_PER_READ;
  return Math.max(1, Math.ceil(readCount));
}

/** Returns the document reads that Firestore bills for `runOperation`, except those of `Query.stream`. */
export async function countReads(runOperation: () => Promise<unknown>) {
  const spies = [
    // DocumentReference.get calls Firestore.getAll.
    jest.spyOn(Firestore.prototype, 'getAll'),
    jest.spyOn(Query.prototype, 'get'),
    jest.spyOn(AGGREGATE_QUERY_PROTOTYPE, 'get'),
    jest.spyOn(Transaction.prototype, 'get'),
    jest.spyOn(Transaction.prototype, 'getAll'),
  ];
  try {
    await runOperation();
    const results = await Promise.all(spies.flatMap((spy) => spy.mock.results.map((result) => result.value)));
    return results.reduce((readCount, result) => readCount + countResultReads(result), 0);
  } finally {
    spies.forEach((spy) => spy.mockRestore());
  }
}
