import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buildCatalogueTable } from './catalogueTable';
import { buildUniversityTable, readUntrustedDomains } from './universityTable';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../generated');

const tables = {
  universities: buildUniversityTable(),
  untrustedDomains: readUntrustedDomains(),
  catalogues: buildCatalogueTable(),
};
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, table] of Object.entries(tables)) {
  await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.json`), JSON.stringify(table));
}
