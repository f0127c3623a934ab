import { DAY_MS } from '@drehpunkt/domain';
import { seedPhoto } from '../media/photoFixtures';
import { createOwnerBackend } from '../owner/ownerFixtures';
import { readDocument, seedDocument } from '../support/documents';
import { expectErrorCode } from '../support/testBackend';
import { ALICE, createModerationBackend, PHOTO, REVIEW, SHOP } from './moderationFixtures';

let backend;

beforeEach(async () => {
  backend = await createModerationBackend(createOwnerBackend);
  await seedPhoto();
  await backend.logVisit({ priceCents: 700, photoIds: ['photo-1'] });
});

describe.each([
  { target: REVIEW, path: 'visits/visit-1', expected: { hidden: true } },
  { target: { kind: 'reply', visitId: 'visit-1' }, path: 'ownerReplies/visit-1', expected: { hidden: true } },
  {
    target: { kind: 'offer', shopId: 'shop-1', offerId: 'post' },
    path: 'shops/shop-1/offers/post',
    expected: { status: 'hidden' },
  },
  {
    target: { kind: 'newsPost', shopId: 'shop-1', newsPostId: 'post' },
    path: 'shops/shop-1/news/post',
    expected: { status: 'hidden' },
  },
])('the target $target.kind', ({ target, path, expected }) => {
  beforeEach(async () => {
    const post = { id: 'post', shopId: 'shop-1', authorId: 'owner', body: 'Free tea', status: 'active' };
    await seedDocument('shops/shop-1/offers/post', post);
    await seedDocument('shops/shop-1/news/post', post);
    await backend.callAsOwner('saveReply', { visitId: 'visit-1', text: 'Thanks' });
  });

  it('is hidden with the reason for its author', async () => {
    await backend.moderateContent('hide', target);

    expect(await readDocument(path)).toMatchObject({ ...expected, hiddenReason: 'Spam' });
  });

  it('is restored unchanged', async () => {
    const original = await readDocument(path);
    await backend.moderateContent('hide', target);

    await backend.moderateContent('restore', target, '');

    expect(await readDocument(path)).toEqual(original);
  });
});

it('takes a hidden review out of the rating, the price and the served photos', async () => {
  await backend.moderateContent('hide', REVIEW);

  expect(await readDocument('shops/shop-1')).toMatchObject({ ratingCount: 0, price: null });
  expect(await backend.isPhotoServed('photo-1')).toBe(false);
});

describe('a hidden shop', () => {
  it('leaves the tiles', async () => {
    await backend.runSchedule('publishShopTiles');

    await backend.moderateContent('hide', SHOP);

    expect(await backend.listPublishedShopIds()).toEqual([]);
  });

  it('returns to the tiles when restored', async () => {
    await backend.moderateContent('hide', SHOP);
    await backend.runSchedule('publishShopTiles');

    await backend.moderateContent('restore', SHOP);

    expect(await backend.listPublishedShopIds()).toEqual(['shop-1']);
  });
});

describe('a hidden visit photo', () => {
  beforeEach(() => backend.moderateContent('hide', PHOTO));

  it('leaves its visit and the cover, and is not served', async () => {
    expect(await readDocument('visits/visit-1')).toMatchObject({ hidden: false, photos: [] });
    expect(await readDocument('shops/shop-1')).toMatchObject({ coverPhotoId: null });
    expect(await backend.isPhotoServed('photo-1')).toBe(false);
  });

  it('cannot be attached again by its author', () =>
    expectErrorCode(backend.updateVisit({ photoIds: ['photo-1'] }), 'photo-not-found'));

  it('can be restored after 29 days', async () => {
    backend.advanceClock(29 * DAY_MS);
    await backend.runSchedule('deleteOrphanedPhotos');

    await backend.moderateContent('restore', PHOTO);

    expect(await readDocument('visits/visit-1')).toMatchObject({ photos: [{ id: 'photo-1' }] });
    expect(await readDocument('shops/shop-1')).toMatchObject({ coverPhotoId: 'photo-1', ratingCount: 1 });
    expect(await readDocument('profiles/alice')).toMatchObject({ visitCount: 1, metrics: { photoVisits: 1 } });
    expect(await readDocument('photos/photo-1')).toMatchObject({ status: 'attached', expiresAtMs: null });
  });

  it('is deleted after 30 days', async () => {
    backend.advanceClock(30 * DAY_MS);

    await backend.runSchedule('deleteOrphanedPhotos');

    expect(await readDocument('photos/photo-1')).toBeUndefined();
  });

  it.each([REVIEW, PHOTO])(
    'is not served if its review is hidden too and only the $kind is restored',
    async (target) => {
      await backend.moderateContent('hide', REVIEW);

      await backend.moderateContent('restore', target);

      expect(await backend.isPhotoServed('photo-1')).toBe(false);
    },
  );

  it('cannot be restored to a visit with five photos', async () => {
    const photoIds = ['a', 'b', 'c', 'd', 'e'];
    await Promise.all(photoIds.map((id) => seedPhoto({ id })));
    await backend.updateVisit({ photoIds });

    await expectErrorCode(backend.moderateContent('restore', PHOTO), 'photo-replaced');
  });
});

describe('a hidden avatar', () => {
  const AVATAR = { kind: 'photo', photoId: 'avatar' };

  beforeEach(async () => {
    await backend.setAvatar('avatar');
    await backend.moderateContent('hide', AVATAR);
  });

  it('leaves the profile and is not served', async () => {
    expect(await readDocument('profiles/alice')).toMatchObject({ avatarPhotoId: null });
    expect(await backend.isPhotoServed('avatar')).toBe(false);
  });

  it('returns to the profile when restored', async () => {
    await backend.moderateContent('restore', AVATAR);

    expect(await readDocument('profiles/alice')).toMatchObject({ avatarPhotoId: 'avatar' });
    expect(await backend.isPhotoServed('avatar')).toBe(true);
  });

  it('does not replace a newer avatar', async () => {
    await backend.setAvatar('newer');

    await expectErrorCode(backend.moderateContent('restore', AVATAR), 'photo-replaced');
  });
});

it.each(['hide', 'suspend'])('answers a repeated %s with already-decided', async (action) => {
  await backend.moderateContent(action, REVIEW);

  await expectErrorCode(backend.moderateContent(action, REVIEW), 'already-decided');
});

it.each([
  ['hide', REVIEW, '', 'required'],
  ['hide', ALICE, 'Spam', 'invalid-request'],
  ['hide', { kind: 'review', visitId: 'deleted' }, 'Spam', 'not-found'],
  ['suspend', { kind: 'user', userId: 'moderator' }, 'Spam', 'own-suspension'],
])('refuses to %s %j with the reason %j as %s', (action, target, reason, code) =>
  expectErrorCode(backend.moderateContent(action, target, reason), code),
);

describe.each([
  { name: 'revokeOwnership', fields: { ownerId: 'owner' }, expected: { ownerId: null } },
  { name: 'voidPriceReport', fields: { reportId: 'visit-1' }, expected: { price: null, ratingCount: 1 } },
])('$name', ({ name, fields, expected }) => {
  const request = { shopId: 'shop-1', reason: 'Fake', ...fields };

  beforeEach(() => backend.callAsModerator(name, request));

  it('updates the shop', async () => {
    expect(await readDocument('shops/shop-1')).toMatchObject(expected);
  });

  it('answers a repetition with already-decided', () =>
    expectErrorCode(backend.callAsModerator(name, request), 'already-decided'));
});
