import { ApiError } from '@carrel/common/api/endpoint';
import { MAX_PHOTO_BYTES } from '@carrel/common/limits';
import { runExclusively } from './runExclusively';

const MAX_INPUT_PIXELS = 64_000_000;

async function convertToJpeg(photoBase64: string, maxEdgePixels: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  // SVG is a document format with unbounded rendering cost, not a photo.
  sharp.block({ operation: ['VipsForeignLoadSvg'] });
  // No upload is decoded twice, so the cache would only hold on to memory.
  sharp.cache(false);
  const input = Buffer.from(photoBase64, 'base64');
  try {
    return await sharp(input, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
      .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 75 })
      .toBuffer();
  } catch {
    throw new ApiError('image_invalid');
  }
}

/** Re-encodes an upload as an upright JPEG data URL with no metadata. */
export async function encodePhoto(photoBase64: string, maxEdgePixels: number): Promise<string> {
  if (Buffer.byteLength(photoBase64, 'base64') > MAX_PHOTO_BYTES)
    throw new ApiError('image_too_large');
  const output = await runExclusively(() => convertToJpeg(photoBase64, maxEdgePixels));
  return `data:image/jpeg;base64,${output.toString('base64')}`;
}
