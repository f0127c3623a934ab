import type { CollectionReference, DocumentData, Firestore, Query } from 'firebase-admin/firestore';

// Firestore has no schema. These two casts are where stored data gets its domain type.
export type Collection<Model extends DocumentData> = CollectionReference<Model>;

export function getCollection<Model extends DocumentData>(db: Firestore, path: string): Collection<Model> {
  return db.collection(path) as Collection<Model>;
}

export function getCollectionGroup<Model extends DocumentData>(db: Firestore, collectionId: string): Query<Model> {
  const query: Query = db.collectionGroup(collectionId);
  return query as Query<Model>;
}
