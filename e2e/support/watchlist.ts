import { createTestUser, db } from './backend';

/** The watchlist shows the shops in the order of `shopIds`. */
export async function createWatcher(shopIds: string[]) {
  const user = await createTestUser();
  await Promise.all(
    shopIds.map((shopId, index) =>
      db
        .doc(`users/${user.id}/watchItems/${shopId}`)
        .set({ userId: user.id, shopId, createdAtMs: shopIds.length - index }),
    ),
  );
  return user;
}
