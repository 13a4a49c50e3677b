import { copyFileSync, existsSync } from 'node:fs';
import path from 'node:path';
import { createBundler } from './bundle';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../build/production');
const SETTINGS_PATH = path.resolve(import.meta.dirname, '../.env');

const bundler = await createBundler(
  path.resolve(import.meta.dirname, '../src/index.ts'),
  OUTPUT_DIRECTORY,
);
await bundler.rebuild();
await bundler.dispose();
// The Firebase CLI reads settings from the directory that it deploys.
if (existsSync(SETTINGS_PATH)) copyFileSync(SETTINGS_PATH, path.join(OUTPUT_DIRECTORY, '.env'));
