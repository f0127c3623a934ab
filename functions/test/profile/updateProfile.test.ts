import { PHOTO_SIZES } from '@drehpunkt/domain';
import { getPhotoPath } from '../../src/services/media/photoDocuments';
import { seedPhoto } from '../media/photoFixtures';
import { readCollection, readDocument, seedUser } from '../support/documents';
import { createTestBackend, expectErrorCode } from '../support/testBackend';

function callUpdateProfile(overrides = {}, userId = 'alice') {
  const request = { displayName: 'Alice', avatarPhotoId: null, ...overrides };
  return createTestBackend().callFunction('updateProfile', userId, request);
}

beforeEach(() => seedUser());

it.each(['users/alice', 'profiles/alice'])('stores the trimmed display name and the avatar in %s', async (path) => {
  await seedPhoto({ id: 'avatar-1', purpose: 'avatar' });

  await callUpdateProfile({ displayName: ' Ayşe ', avatarPhotoId: 'avatar-1' });

  expect(await readDocument(path)).toMatchObject({ displayName: 'Ayşe', avatarPhotoId: 'avatar-1' });
});

it('ignores a role and a handle in the request', async () => {
  await callUpdateProfile({ role: 'moderator', handle: 'bob' });

  expect(await readDocument('users/alice')).toMatchObject({ role: 'user', handle: 'alice' });
});

it('keeps the avatar when the request is repeated', async () => {
  await seedPhoto({ id: 'avatar-1', purpose: 'avatar' });
  await callUpdateProfile({ avatarPhotoId: 'avatar-1' });

  await callUpdateProfile({ avatarPhotoId: 'avatar-1' });

  expect(await readDocument('photos/avatar-1')).toMatchObject({ status: 'attached' });
});

it.each(['avatar-2', null])('deletes the files of an avatar that was replaced with %j', async (avatarPhotoId) => {
  const backend = createTestBackend();
  await Promise.all(['avatar-1', 'avatar-2'].map((id) => seedPhoto({ id, purpose: 'avatar' })));
  for (const size of PHOTO_SIZES) backend.mediaFiles.set(getPhotoPath('avatar-1', size), 'bytes');
  await callUpdateProfile({ avatarPhotoId: 'avatar-1' });

  await callUpdateProfile({ avatarPhotoId });
  await backend.runSchedule('deleteOrphanedPhotos');

  expect(backend.mediaFiles.size).toBe(0);
});

it('leaves one avatar attached after concurrent updates', async () => {
  const photoIds = ['avatar-1', 'avatar-2'];
  await Promise.all(photoIds.map((id) => seedPhoto({ id, purpose: 'avatar' })));

  await Promise.allSettled(photoIds.map((avatarPhotoId) => callUpdateProfile({ avatarPhotoId })));

  expect((await readCollection('photos')).filter((photo) => photo.status === 'attached')).toHaveLength(1);
});

it.each([
  ['another user’s upload', { userId: 'bob', purpose: 'avatar' }],
  ['a claim proof', { purpose: 'claimProof' }],
])('refuses %s as the avatar', async (_description, photo) => {
  await seedPhoto(photo);

  await expectErrorCode(callUpdateProfile({ avatarPhotoId: 'photo-1' }), 'photo-not-found');
});

it.each([
  ['required', '  '],
  ['name-too-long', 'a'.repeat(81)],
])('refuses an invalid display name with %s', async (expected, displayName) => {
  await expectErrorCode(callUpdateProfile({ displayName }), expected);
});

it('refuses a suspended user', async () => {
  await seedUser({ isSuspended: true });

  await expectErrorCode(callUpdateProfile(), 'account-suspended');
});

it('refuses a guest', async () => {
  await expectErrorCode(callUpdateProfile({}, null), 'unauthenticated');
});
