import { LIMITS } from '../common';
import { AppError } from '../errors';
import type { ImageDimensions } from './photo';

const JPEG_QUALITY_PERCENTS = [80, 60, 40, 20];

/** Scales the longer edge down to `LIMITS.photoEdgePixels`, keeping the aspect ratio. It never enlarges. */
export function computePhotoDimensions({ width, height }: ImageDimensions): ImageDimensions {
  const scale = Math.min(1, LIMITS.photoEdgePixels / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Calls `encodeJpeg` with decreasing quality and returns the first result of at most `LIMITS.photoBytes`. */
export async function encodeWithinByteLimit<Jpeg extends { byteLength: number }>(
  encodeJpeg: (qualityPercent: number) => Promise<Jpeg>,
): Promise<Jpeg> {
  for (const qualityPercent of JPEG_QUALITY_PERCENTS) {
    const jpeg = await encodeJpeg(qualityPercent);
    if (jpeg.byteLength <= LIMITS.photoBytes) return jpeg;
  }
  throw new AppError('photo-too-large', `The JPEG exceeds ${LIMITS.photoBytes} bytes at the lowest quality`);
}
