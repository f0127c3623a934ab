import { createEmptyProfile, type Shop, type User, type Visit } from '@drehpunkt/domain';
import { createShopFixture, createUserFixture, createVisitFixture } from '@drehpunkt/domain/test/fixtures';
import { db } from './testProject';

export async function seedDocument(path: string, data: object) {
  await db.doc(path).set(data);
}

export async function seedUser(overrides: Partial<User> = {}) {
  const user = createUserFixture(overrides);
  await Promise.all([
    seedDocument(`users/${user.id}`, user),
    seedDocument(`profiles/${user.id}`, createEmptyProfile(user)),
    seedDocument(`handles/@${user.handle}`, { handle: user.handle, userId: user.id }),
  ]);
  return user;
}

export async function seedShop(overrides: Partial<Shop> = {}) {
  const shop = createShopFixture(overrides);
  await seedDocument(`shops/${shop.id}`, shop);
  return shop;
}

export async function seedVisit(overrides: Partial<Visit> = {}) {
  const visit = createVisitFixture(overrides);
  await seedDocument(`visits/${visit.id}`, visit);
}

export async function readDocument(path: string) {
  return (await db.doc(path).get()).data();
}

export async function readCollection(path: string) {
  return (await db.collection(path).get()).docs.map((snapshot) => snapshot.data());
}

/** Returns every document of the database by path, subcollections included. */
export async function readAllDocuments(parent: Pick<typeof db, 'listCollections'> = db) {
  const documents: Record<string, unknown> = {};
  const collections = await parent.listCollections();
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  await Promise.all(
    references.flat().map(async (reference) => {
      const snapshot = await reference.get();
      if (snapshot.exists) documents[reference.path] = snapshot.data();
      Object.assign(documents, await readAllDocuments(reference));
    }),
  );
  return documents;
}
