import { DAY_MS } from '@drehpunkt/domain';
import { NOW } from '@drehpunkt/domain/test/fixtures';
import { preparePhotoAttachment } from '../../src/services/media/photoAttachment';
import { storePhoto } from '../../src/services/media/storePhoto';
import { readCollection } from '../support/documents';
import { createImage, createMediaBackend } from './mediaBackend';
import { seedPhoto } from './photoFixtures';

let backend;

beforeEach(() => {
  backend = createMediaBackend();
});

function updateAttachment(overrides = {}) {
  const request = {
    userId: 'alice',
    purpose: 'visit',
    parentId: 'visit-1',
    photoIds: ['photo-1'],
    previousPhotoIds: [],
  };
  return backend.context.db.runTransaction(async (transaction) => {
    const attachment = await preparePhotoAttachment(backend.context, transaction, { ...request, ...overrides });
    attachment.writeChanges();
    return attachment.photos;
  });
}

describe('preparePhotoAttachment', () => {
  it('returns references in the requested order', async () => {
    await Promise.all([seedPhoto({ id: 'a' }), seedPhoto({ id: 'b', width: 400 })]);

    expect(await updateAttachment({ photoIds: ['b', 'a'] })).toEqual([
      { id: 'b', width: 400, height: 600 },
      { id: 'a', width: 800, height: 600 },
    ]);
  });

  it.each([
    ['that does not exist', { id: 'photo-2' }],
    ['of another user', { userId: 'bob' }],
    ['with another purpose', { purpose: 'claimProof' }],
    ['of another visit', { status: 'attached', parentId: 'visit-2', expiresAtMs: null }],
    ['that is still uploading', { status: 'uploading' }],
    ['that was detached', { status: 'detached' }],
    ['that expires in a minute', { expiresAtMs: NOW.getTime() + 60_000 }],
  ])('refuses a photo %s', async (_name, overrides) => {
    await seedPhoto(overrides);

    await expect(updateAttachment()).rejects.toMatchObject({ code: 'photo-not-found' });
  });
});

describe('getPhoto', () => {
  it.each(['full', 'thumbnail'])('redirects to the %s file of an attached photo', async (size) => {
    await seedPhoto();
    await updateAttachment();

    expect(await backend.getPhoto('photo-1', size)).toEqual({
      status: 302,
      location: `https://media.example/photos/photo-1-${size}.jpg`,
    });
  });

  it.each([
    ['a missing photo', { id: 'photo-2' }],
    ['an unattached photo', { status: 'uploaded' }],
    ['a claim proof', { status: 'attached', purpose: 'claimProof' }],
  ])('answers 404 for %s', async (_name, overrides) => {
    await seedPhoto(overrides);

    expect((await backend.getPhoto('photo-1')).status).toBe(404);
  });

  it.each([
    ['hidden', { isHidden: true }],
    ['detached', { photoIds: [] }],
  ])('answers 404 once the photo is %s', async (_name, change) => {
    await seedPhoto({ status: 'attached' });

    await updateAttachment({ previousPhotoIds: ['photo-1'], ...change });

    expect((await backend.getPhoto('photo-1')).status).toBe(404);
  });

  it('answers 400 for an unknown size', async () => {
    expect((await backend.getPhoto('photo-1', 'huge')).status).toBe(400);
  });
});

describe('deleteOrphanedPhotos', () => {
  beforeEach(async () => {
    const bytes = await createImage().jpeg().toBuffer();
    await storePhoto(backend.context, { photoId: 'photo-1', userId: 'alice', purpose: 'visit', bytes });
  });

  async function runScheduleAfter(delayMs) {
    backend.advanceClock(delayMs);
    await backend.runSchedule('deleteOrphanedPhotos');
    return { documentCount: (await readCollection('photos')).length, fileCount: backend.mediaFiles.size };
  }

  it('keeps an unattached upload for 7 days', async () => {
    expect(await runScheduleAfter(7 * DAY_MS - 1)).toEqual({ documentCount: 1, fileCount: 2 });
  });

  it('deletes an unattached upload after 7 days', async () => {
    expect(await runScheduleAfter(7 * DAY_MS)).toEqual({ documentCount: 0, fileCount: 0 });
  });

  it('keeps an attached photo', async () => {
    await updateAttachment();

    expect(await runScheduleAfter(365 * DAY_MS)).toEqual({ documentCount: 1, fileCount: 2 });
  });

  it('deletes a detached photo in its next run', async () => {
    await updateAttachment({ photoIds: [], previousPhotoIds: ['photo-1'] });

    expect(await runScheduleAfter(0)).toEqual({ documentCount: 0, fileCount: 0 });
  });
});
