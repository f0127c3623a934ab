import { AppError, encodeWithinByteLimit, LIMITS, type ImageDimensions, type PhotoSize } from '@drehpunkt/domain';

const THUMBNAIL_EDGE_PIXELS = 480;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];

interface EncodedPhoto extends ImageDimensions {
  bytesBySize: Record<PhotoSize, Uint8Array>;
}

/** Runs before sharp, so that untrusted bytes never reach its other decoders, such as SVG and TIFF. */
function requireAllowedFile(bytes: Uint8Array): void {
  if (bytes.byteLength > LIMITS.photoBytes) {
    throw new AppError(
      'photo-too-large',
      `Size must be at most ${LIMITS.photoBytes} bytes, received ${bytes.byteLength}`,
    );
  }
  const hasAllowedSignature = [JPEG_SIGNATURE, PNG_SIGNATURE].some((signature) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  if (!hasAllowedSignature) throw new AppError('photo-invalid', 'The file has neither a JPEG nor a PNG signature');
}

function throwDecodingError(error: unknown): never {
  throw new AppError('photo-invalid', `The image cannot be decoded: ${String(error)}`);
}

/** Validates `bytes` and returns upright JPEGs. sharp writes no metadata unless asked to. */
export async function encodePhoto(bytes: Uint8Array): Promise<EncodedPhoto> {
  requireAllowedFile(bytes);
  // Imported on demand, so that other functions do not load the native library on a cold start.
  const { default: sharp } = await import('sharp');
  const image = sharp(bytes, { autoOrient: true }).flatten({ background: 'white' });

  const { width, height } = (await image.metadata().catch(throwDecodingError)).autoOrient;
  if (Math.max(width, height) > LIMITS.photoEdgePixels) {
    throw new AppError(
      'photo-too-large',
      `Edges must be at most ${LIMITS.photoEdgePixels} px, received ${width}x${height}`,
    );
  }

  const full = await encodeWithinByteLimit((quality) =>
    image.clone().jpeg({ quality }).toBuffer().catch(throwDecodingError),
  );
  const thumbnail = await image
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  return { width, height, bytesBySize: { full, thumbnail } };
}
