import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getExportDirectory } from './cacheFiles';

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** Opens the share sheet, from which the person saves or sends the file. */
export async function exportTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(getExportDirectory(), name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}
