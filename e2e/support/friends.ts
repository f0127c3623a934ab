import { randomUUID } from 'node:crypto';
import type { User } from '@drehpunkt/domain';
import { callFunctionAs } from './backend';

export async function createFriendship(requester: User, addressee: User) {
  await callFunctionAs(requester.id, 'sendFriendRequest', { handle: addressee.handle });
  await callFunctionAs(addressee.id, 'acceptFriendRequest', { userId: requester.id });
}

/** Returns the visit's id. */
export async function logVisitAs(userId: string, shopId: string, comment = '') {
  const visit = { id: randomUUID(), shopId, menuItemId: 'doner-veal', stars: 4, comment, visitedAtMs: Date.now() };
  await callFunctionAs(userId, 'logVisit', visit);
  return visit.id;
}
