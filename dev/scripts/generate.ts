import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { TILE_DIRECTORY } from '../app/map/tiles';
import { cutTiles } from './cutTiles';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'public', TILE_DIRECTORY);
const CHECKSUM_PATH = path.join(OUTPUT_DIRECTORY, 'checksum.txt');
// package.json pins the versions of the data packages.
const INPUT_PATHS = ['package.json', 'scripts/cutTiles.ts', 'app/map/tiles.ts'];

function getInputChecksum(): string {
  const hash = createHash('sha256');
  for (const inputPath of INPUT_PATHS)
    hash.update(readFileSync(path.join(DEV_DIRECTORY, inputPath)));
  return hash.digest('hex');
}

const checksum = getInputChecksum();
const isUpToDate = existsSync(CHECKSUM_PATH) && readFileSync(CHECKSUM_PATH, 'utf8') === checksum;
if (!isUpToDate) {
  console.log('Cutting map tiles…');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, tile] of cutTiles())
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.json`), JSON.stringify(tile));
  writeFileSync(CHECKSUM_PATH, checksum);
}
