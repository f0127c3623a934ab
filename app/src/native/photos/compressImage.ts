import { computePhotoDimensions, encodeWithinByteLimit } from '@drehpunkt/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/**
 * Returns the URI of a temporary JPEG within the photo limits. Every image is decoded and encoded again, because
 * the picker can label a HEIC as JPEG and report dimensions from before the EXIF rotation.
 */
export async function compressImage(
  imageUri: string,
  readByteLength: (uri: string) => Promise<number>,
): Promise<string> {
  const context = ImageManipulator.manipulate(imageUri);
  const original = await context.renderAsync();
  const resized = await context.resize(computePhotoDimensions(original)).renderAsync();
  try {
    const jpeg = await encodeWithinByteLimit(async (qualityPercent) => {
      const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: qualityPercent / 100 });
      return { uri, byteLength: await readByteLength(uri) };
    });
    return jpeg.uri;
  } finally {
    // A decoded 12-megapixel image holds 48 MB of native memory until it is released.
    [resized, original, context].forEach((sharedObject) => sharedObject.release());
  }
}
