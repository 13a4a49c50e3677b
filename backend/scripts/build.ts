import path from 'node:path';
import { createBundler } from './bundle';

const bundler = await createBundler(
  path.resolve(import.meta.dirname, '../src/index.ts'),
  path.resolve(import.meta.dirname, '../build/production'),
);
await bundler.rebuild();
await bundler.dispose();
