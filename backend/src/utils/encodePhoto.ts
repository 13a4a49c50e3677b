import { ApiError } from '@carrel/common/api/endpoint';
import { MAX_PHOTO_BYTES } from '@carrel/common/limits';
import { runExclusively } from './runExclusively';

const MAX_INPUT_PIXELS = 64_000_000;

/** Re-encodes an upload as an upright JPEG data URL with no metadata. */
export async function encodePhoto(photoBase64: string, maxEdgePixels: number): Promise<string> {
  const input = Buffer.from(photoBase64, 'base64');
  if (input.length > MAX_PHOTO_BYTES) throw new ApiError('image_too_large');
  const { default: sharp } = await import('sharp');
  // SVG is a document format with unbounded rendering cost, not a photo.
  sharp.block({ operation: ['VipsForeignLoadSvg'] });
  // No upload is decoded twice, so the cache would only hold on to memory.
  sharp.cache(false);
  try {
    const pipeline = sharp(input, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
      .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 75 });
    const output = await runExclusively(() => pipeline.toBuffer());
    return `data:image/jpeg;base64,${output.toString('base64')}`;
  } catch {
    throw new ApiError('image_invalid');
  }
}
