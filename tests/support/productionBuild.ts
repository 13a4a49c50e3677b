import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { StackAddresses } from '../../dev/addresses';
import { ROOT_DIRECTORY } from '../../dev/runner/childProcess';
import { runBuildTool } from './stack';

export const WEB_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'frontend/.local/web');
export const FUNCTIONS_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend/build/production');

export function buildProductionFunctions() {
  return runBuildTool('tsx', ['scripts/build.ts'], { directory: 'backend' });
}

export async function exportProductionApp({
  apiUrl,
  projectId,
  authUrl,
  firestoreUrl,
}: StackAddresses) {
  // Metro caches inlined settings in the temporary directory, so this build gets an empty one.
  const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'carrel-metro-'));
  await runBuildTool(
    'expo',
    ['export', '--platform', 'web', '--source-maps', '--output-dir', WEB_BUILD_DIRECTORY],
    {
      directory: 'frontend',
      variables: {
        TMPDIR: cacheDirectory,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_FIREBASE_API_KEY: 'emulator',
        EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
        EXPO_PUBLIC_AUTH_URL: authUrl,
        EXPO_PUBLIC_FIRESTORE_URL: firestoreUrl,
      },
    },
  );
  rmSync(cacheDirectory, { recursive: true });
}
