import { Directory, File, Paths } from 'expo-file-system';

/** Where exported files wait for the app that the person shares them with. */
export function getExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  directory.create({ idempotent: true });
  return directory;
}

export function deleteExportedFiles(): void {
  getExportDirectory().delete();
}

/** The camera, the picker and the resizer each leave a copy of a photo in the app's cache. */
export function deleteCachedFile(uri: string): void {
  new File(uri).delete();
}
