import { ApiError } from '@carrel/common/api/endpoint';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { deleteCachedFile } from './cacheFiles';

const MAX_UPLOAD_EDGE_PIXELS = 1600;

/** Shrinks a photo to a JPEG in base64. This also converts HEIC, which the server cannot decode. */
export async function preparePhotoUpload(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  const scale = MAX_UPLOAD_EDGE_PIXELS / Math.max(width, height);
  if (scale < 1) context.resize({ width: Math.round(width * scale) });
  const image = await context.renderAsync();
  const { base64, uri: resizedUri } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: 0.85,
    base64: true,
  });
  [uri, resizedUri].forEach(deleteCachedFile);
  if (!base64) throw new ApiError('image_invalid');
  return base64;
}

/** Resolves to null when the person cancels. */
export async function pickPhoto(): Promise<string | null> {
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0] ? await preparePhotoUpload(assets[0].uri) : null;
  } catch {
    throw new ApiError('image_invalid');
  }
}
