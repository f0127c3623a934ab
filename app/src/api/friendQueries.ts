import { type FriendRequest, type Profile, splitIntoChunks, type Visit } from '@drehpunkt/domain';
import { documentId, limit, orderBy, startAfter, where, type QueryConstraint } from 'firebase/firestore';
import type { Backend, Observer, Unsubscribe } from '../services/backend';

/** Firestore's maximum for an `in` filter. */
const CHUNK_SIZE = 30;
const SHOP_VISIT_BATCH_SIZE = 10;

export function splitUserIds(userIds: string[]): string[][] {
  return splitIntoChunks(userIds, CHUNK_SIZE);
}

/** Newest first. The security rules refuse the whole query if one of `friendIds` is not a friend. */
export function createFriendVisitConstraints(
  friendIds: string[],
  visitCount: number,
  cursor?: Visit,
): QueryConstraint[] {
  return [
    where('userId', 'in', friendIds),
    where('hidden', '==', false),
    orderBy('visitedAtMs', 'desc'),
    orderBy(documentId(), 'desc'),
    ...(cursor ? [startAfter(cursor.visitedAtMs, cursor.id)] : []),
    limit(visitCount),
  ];
}

export async function fetchProfiles(backend: Backend, userIds: string[]): Promise<Profile[]> {
  const requests = splitUserIds(userIds).map((chunk) =>
    backend.getDocuments<Profile>('profiles', [where('id', 'in', chunk)]),
  );
  return (await Promise.all(requests)).flat();
}

/** Returns the latest visit to `shopId` of each friend in one chunk. A frequent visitor costs one batch at most. */
export async function fetchLatestShopVisits(backend: Backend, shopId: string, friendIds: string[]): Promise<Visit[]> {
  if (friendIds.length === 0) return [];
  const visits = await backend.getDocuments<Visit>('visits', [
    where('shopId', '==', shopId),
    ...createFriendVisitConstraints(friendIds, SHOP_VISIT_BATCH_SIZE),
  ]);
  const latestVisits = friendIds.flatMap((friendId) => visits.find((visit) => visit.userId === friendId) ?? []);
  if (visits.length < SHOP_VISIT_BATCH_SIZE) return latestVisits;

  const remainingIds = friendIds.filter((friendId) => !visits.some((visit) => visit.userId === friendId));
  return [...latestVisits, ...(await fetchLatestShopVisits(backend, shopId, remainingIds))];
}

export function watchFriendRequests(
  backend: Backend,
  userId: string,
  observer: Observer<FriendRequest[]>,
): Unsubscribe {
  const constraints = [
    where('userIds', 'array-contains', userId),
    where('status', '==', 'pending'),
    orderBy('createdAtMs', 'desc'),
  ];
  return backend.watchDocuments('friendships', constraints, observer);
}
