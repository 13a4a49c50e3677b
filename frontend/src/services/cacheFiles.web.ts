export function deleteExportedFiles(): void {
  // A browser downloads an export, and the app keeps no copy.
}

export function deleteCachedFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
