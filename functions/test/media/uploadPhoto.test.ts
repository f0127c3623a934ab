import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { readCollection, readDocument, seedDocument, seedUser } from '../support/documents';
import { createImage, createMediaBackend } from './mediaBackend';

const COUNTER_PATH = 'rateLimits/photo-daily-limit_alice';

let backend;
let jpeg;

beforeEach(async () => {
  backend = createMediaBackend();
  jpeg = await createImage().jpeg().toBuffer();
  await seedUser();
});

function readStoredMetadata(photoId, size = 'full') {
  return sharp(backend.mediaFiles.get(`photos/${photoId}-${size}.jpg`).bytes).metadata();
}

function createRotatedJpegWithGps() {
  return createImage(800, 600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}

describe('processing', () => {
  it('stores an 800x600 JPEG with orientation 6 as 600x800', async () => {
    const { body } = await backend.uploadPhoto(await createRotatedJpegWithGps());

    expect(body).toMatchObject({ width: 600, height: 800 });
    expect(await readStoredMetadata(body.id)).toMatchObject({ width: 600, height: 800 });
  });

  it.each(['full', 'thumbnail'])('removes EXIF data from the %s file', async (size) => {
    const original = await createRotatedJpegWithGps();

    const { body } = await backend.uploadPhoto(original);

    expect(await sharp(original).metadata()).toHaveProperty('exif');
    expect(await readStoredMetadata(body.id, size)).not.toHaveProperty('exif');
  });

  it('stores a thumbnail of 480 px', async () => {
    const { body } = await backend.uploadPhoto(jpeg);

    expect(await readStoredMetadata(body.id, 'thumbnail')).toMatchObject({ width: 480, height: 360 });
  });

  it('converts a PNG to JPEG', async () => {
    const { body } = await backend.uploadPhoto(await createImage().png().toBuffer());

    expect((await readStoredMetadata(body.id)).format).toBe('jpeg');
  });

  it('keeps a noisy 1,600 px photo within 1,000,000 bytes', async () => {
    const raw = { width: 1600, height: 1600, channels: 3 };
    const noise = await sharp(randomBytes(1600 * 1600 * 3), { raw })
      .jpeg({ quality: 45 })
      .toBuffer();

    const { body } = await backend.uploadPhoto(noise);

    expect((await readStoredMetadata(body.id)).size).toBeLessThanOrEqual(1_000_000);
  });
});

describe('refusals', () => {
  it.each([
    ['a truncated JPEG', () => jpeg.subarray(0, jpeg.length / 2), 'photo-invalid'],
    ['a JPEG signature alone', () => jpeg.subarray(0, 3), 'photo-invalid'],
    ['a WebP', () => createImage().webp().toBuffer(), 'photo-invalid'],
    ['text', () => Buffer.from('not an image'), 'photo-invalid'],
    ['a request without a body', () => undefined, 'photo-invalid'],
    ['1,601 px', () => createImage(1601, 10).jpeg().toBuffer(), 'photo-too-large'],
    ['1,000,001 bytes', () => Buffer.concat([jpeg], 1_000_001), 'photo-too-large'],
  ])('refuses %s and stores nothing', async (_name, createBytes, expectedCode) => {
    const response = await backend.uploadPhoto(await createBytes());

    expect(response).toMatchObject({ status: 400, body: { details: { code: expectedCode } } });
    expect(await readCollection('photos')).toEqual([]);
    expect(backend.mediaFiles.size).toBe(0);
  });

  it.each([
    ['an invalid ID token', { token: 'expired' }, 'unauthenticated'],
    ['a deleted account', { token: 'token-bob' }, 'unauthenticated'],
    ['an unknown purpose', { purpose: 'banner' }, 'invalid-request'],
    ['an uploadId with a slash', { uploadId: 'a/b' }, 'invalid-request'],
  ])('refuses %s', async (_name, request, expectedCode) => {
    expect((await backend.uploadPhoto(jpeg, request)).body.details.code).toBe(expectedCode);
  });

  it('refuses a suspended user', async () => {
    await seedUser({ isSuspended: true });

    expect((await backend.uploadPhoto(jpeg)).body.details.code).toBe('account-suspended');
  });

  it('refuses the 101st upload of a day', async () => {
    await seedDocument(COUNTER_PATH, { periodKey: '2027-01-09', count: 100 });

    expect((await backend.uploadPhoto(jpeg)).body.details.code).toBe('photo-daily-limit');
  });
});

describe('retries', () => {
  it('answers a repeated uploadId with the same photo', async () => {
    const first = await backend.uploadPhoto(jpeg);

    const second = await backend.uploadPhoto(jpeg);

    expect(second).toEqual(first);
    expect(await readCollection('photos')).toHaveLength(1);
  });

  it('counts concurrent requests with one uploadId once', async () => {
    await Promise.all([backend.uploadPhoto(jpeg), backend.uploadPhoto(jpeg)]);

    expect(await readDocument(COUNTER_PATH)).toMatchObject({ count: 1 });
  });

  it('completes an upload that the MediaStore interrupted', async () => {
    jest.spyOn(backend.context.mediaStore, 'upload').mockRejectedValueOnce(new Error('Connection reset'));
    await backend.uploadPhoto(jpeg);

    await backend.uploadPhoto(jpeg);

    expect(await readCollection('photos')).toMatchObject([{ status: 'uploaded' }]);
    expect(backend.mediaFiles.size).toBe(2);
  });

  it('stores separate photos for two users with the same uploadId', async () => {
    await seedUser({ id: 'bob' });

    await backend.uploadPhoto(jpeg);
    await backend.uploadPhoto(jpeg, { token: 'token-bob' });

    expect(await readCollection('photos')).toHaveLength(2);
  });
});
