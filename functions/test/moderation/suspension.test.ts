import { readDocument } from '../support/documents';
import { expectErrorCode } from '../support/testBackend';
import { ALICE, createModerationBackend, REVIEW } from './moderationFixtures';

const AVATAR = { kind: 'photo', photoId: 'avatar' };

let backend;

beforeEach(async () => {
  backend = await createModerationBackend();
  await backend.setAvatar('avatar');
  await backend.logVisit();
  await backend.callFunction('sendFriendRequest', 'alice', { handle: 'bob' });
  await backend.moderateContent('suspend', REVIEW);
});

describe('a suspended user', () => {
  it('cannot log a visit', () => expectErrorCode(backend.logVisit({ id: 'visit-2' }), 'account-suspended'));

  it('has a masked name on reviews', async () => {
    const { reviews } = await backend.callFunction('listReviews', null, { shopId: 'shop-1' });

    expect(reviews).toMatchObject([{ displayName: '***' }]);
  });

  it('has a masked profile', async () => {
    expect(await readDocument('profiles/alice')).toMatchObject({ displayName: '***', avatarPhotoId: null });
  });

  it('has no avatar on a pending request', async () => {
    expect(await readDocument('friendships/alice_bob')).toMatchObject({ requester: { avatarPhotoId: null } });
  });

  it('has no public avatar URL', async () => {
    expect(await backend.isPhotoServed('avatar')).toBe(false);
  });

  it.each([
    ['blockReviewAuthor', { reviewId: 'visit-1' }, { displayName: '***' }],
    ['blockUser', { userId: 'alice' }, { avatarPhotoId: null }],
  ])('is masked in the block list after %s', async (name, request, expected) => {
    await backend.callFunction(name, 'bob', request);

    expect(await backend.callFunction('listBlockedUsers', 'bob')).toMatchObject([expected]);
  });

  it('stays masked when their avatar is restored', async () => {
    await backend.moderateContent('hide', AVATAR);

    await backend.moderateContent('restore', AVATAR);

    expect(await readDocument('profiles/alice')).toMatchObject({ avatarPhotoId: null });
  });

  it('is not masked for a moderator', async () => {
    const content = await backend.callAsModerator('getModeratedContent', { target: ALICE });

    expect(content).toMatchObject({ title: 'Alice', photos: [{ id: 'avatar' }] });
  });
});

describe('an unsuspended user', () => {
  beforeEach(() => backend.moderateContent('unsuspend', ALICE, ''));

  it('can log a visit', async () => {
    await backend.logVisit({ id: 'visit-2' });

    expect(await readDocument('visits/visit-2')).toBeDefined();
  });

  it('has their name and avatar again', async () => {
    expect(await readDocument('profiles/alice')).toMatchObject({ displayName: 'Alice', avatarPhotoId: 'avatar' });
    expect(await backend.isPhotoServed('avatar')).toBe(true);
  });
});
