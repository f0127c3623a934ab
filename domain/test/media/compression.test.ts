import { computePhotoDimensions, encodeWithinByteLimit } from '../../src';

it.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [800, 600, 800, 600],
  [16_000, 2, 1600, 1],
])('fits %dx%d into %dx%d', (width, height, expectedWidth, expectedHeight) => {
  expect(computePhotoDimensions({ width, height })).toEqual({ width: expectedWidth, height: expectedHeight });
});

it('lowers the quality until the JPEG has at most 1,000,000 bytes', async () => {
  const jpeg = await encodeWithinByteLimit(async (quality) => ({ quality, byteLength: quality * 25_000 }));

  expect(jpeg).toEqual({ quality: 40, byteLength: 1_000_000 });
});

it('refuses an image that is too large at every quality', async () => {
  const encoding = encodeWithinByteLimit(async () => ({ byteLength: 1_000_001 }));

  await expect(encoding).rejects.toMatchObject({ code: 'photo-too-large' });
});
