import { MAX_PDF_BYTES } from '@carrel/common/api/coach';
import { ApiError } from '@carrel/common/api/endpoint';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

function assertSize({ size = 0 }: { size?: number }): void {
  if (size > MAX_PDF_BYTES) throw new ApiError('pdf_too_large');
}

/** The picker copies the file into the app's cache, where a résumé must not remain. */
async function readCachedCopy({ uri }: DocumentPickerAsset): Promise<string> {
  const file = new File(uri);
  try {
    assertSize(file);
    return await file.base64();
  } finally {
    file.delete();
  }
}

/** Resolves to the file in base64, or to null when the person cancels. */
export async function pickPdf(): Promise<string | null> {
  const { assets } = await getDocumentAsync({ type: 'application/pdf', base64: true });
  const asset = assets?.[0];
  if (!asset) return null;
  // Only a browser provides `base64`, as a data URL.
  if (asset.base64 === undefined) return readCachedCopy(asset);
  assertSize(asset);
  return asset.base64.split(',')[1] ?? '';
}
