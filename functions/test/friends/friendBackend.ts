import { readDocument, seedUser } from '../support/documents';
import { createTestBackend } from '../support/testBackend';

/** Returns the `friendIds` of `alice` and of `bob`. */
export function readFriendIds() {
  return Promise.all(['alice', 'bob'].map(async (userId) => (await readDocument(`users/${userId}`)).friendIds));
}

/** Seeds `alice`, `bob` and `carol`, whose handles equal their ids. The first parameter of each call is the caller. */
export async function createFriendBackend() {
  await Promise.all(
    ['Alice', 'Bob', 'Carol'].map((displayName) => seedUser({ id: displayName.toLowerCase(), displayName })),
  );
  const backend = createTestBackend();

  function sendRequest(callerId: string, handle: string) {
    return backend.callFunction('sendFriendRequest', callerId, { handle });
  }

  function acceptRequest(callerId: string, userId: string) {
    return backend.callFunction('acceptFriendRequest', callerId, { userId });
  }

  async function createFriendship(requesterId: string, addresseeId: string) {
    await sendRequest(requesterId, addresseeId);
    await acceptRequest(addresseeId, requesterId);
  }

  return { ...backend, sendRequest, acceptRequest, createFriendship };
}
