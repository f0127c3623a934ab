import { createEmptyProfile, createFriendRequest } from '@drehpunkt/domain';
import { createUserFixture, NOW } from '@drehpunkt/domain/test/fixtures';

export const currentUser = createUserFixture({ id: 'alice', friendIds: ['bob'] });

/** The id and handle are `displayName` in lower case. */
export function createProfileDocument(displayName, overrides = {}) {
  const id = displayName.toLowerCase();
  return { [`profiles/${id}`]: { ...createEmptyProfile(createUserFixture({ id, displayName })), ...overrides } };
}

export function createRequestDocument(requesterId, addresseeId) {
  const request = createFriendRequest(
    createUserFixture({ id: requesterId }),
    createUserFixture({ id: addresseeId }),
    NOW,
  );
  return { [`friendships/${request.id}`]: request };
}
