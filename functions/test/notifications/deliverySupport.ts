import { randomUUID } from 'node:crypto';
import { createUserFixture } from '@drehpunkt/domain/test/fixtures';
import { db } from '../support/testProject';

export const PRICE_EVENT = {
  kind: 'priceChange',
  actorId: null,
  shopId: 'shop-1',
  previousCents: 800,
  priceCents: 820,
};

/** Creates users who watch `shop-1`. */
export async function seedWatchers(userIds: string[], userOverrides = {}) {
  const batch = db.batch();
  for (const userId of userIds) {
    batch.set(db.doc(`users/${userId}`), createUserFixture({ id: userId, ...userOverrides }));
    batch.set(db.doc(`users/${userId}/watchItems/shop-1`), { userId, shopId: 'shop-1', createdAtMs: 0 });
  }
  await batch.commit();
}

/** A retry of a task has the same `taskId`. */
export function runDeliveryTask(backend, event, taskId: string = randomUUID()) {
  return backend.functions.deliverNotification.run({ id: taskId, data: { event } });
}

export function listRecipientIds(backend) {
  return backend.sentPushes.map(({ userId }) => userId).sort();
}
