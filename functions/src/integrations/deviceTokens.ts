import { createHash } from 'node:crypto';
import type { DeviceToken } from '@drehpunkt/domain';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import { getCollection, type Collection } from './firestore';

const MAX_TOKENS_PER_USER = 10;

function getDeviceTokenCollection(db: Firestore): Collection<DeviceToken> {
  return getCollection(db, 'deviceTokens');
}

/** The id depends on the token alone, so a token belongs to the one account that registered it last. */
function getDeviceTokenReference(db: Firestore, token: string): DocumentReference<DeviceToken> {
  return getDeviceTokenCollection(db).doc(createHash('sha256').update(token).digest('hex'));
}

export function queryDeviceTokens(db: Firestore, userId: string): Query<DeviceToken> {
  return getDeviceTokenCollection(db).where('userId', '==', userId);
}

/** Evicts the user's oldest tokens above `MAX_TOKENS_PER_USER`. A device that is in use registers at each launch. */
export async function saveDeviceToken(db: Firestore, deviceToken: DeviceToken): Promise<void> {
  await getDeviceTokenReference(db, deviceToken.token).set(deviceToken);

  const { docs } = await queryDeviceTokens(db, deviceToken.userId).get();
  const newestFirst = docs.sort((first, second) => second.updateTime.toMillis() - first.updateTime.toMillis());
  await Promise.all(newestFirst.slice(MAX_TOKENS_PER_USER).map((snapshot) => snapshot.ref.delete()));
}

export async function deleteDeviceToken(db: Firestore, token: string): Promise<void> {
  await getDeviceTokenReference(db, token).delete();
}
