import type { User } from '@drehpunkt/domain';
import { callFunctionAs } from './backend';

export async function createFriendship(requester: User, addressee: User) {
  await callFunctionAs(requester.id, 'sendFriendRequest', { handle: addressee.handle });
  await callFunctionAs(addressee.id, 'acceptFriendRequest', { userId: requester.id });
}
