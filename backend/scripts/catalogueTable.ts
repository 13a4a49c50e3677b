import type { Resource } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LOCALES_DIRECTORY = path.resolve(import.meta.dirname, '../../frontend/src/locales/en');

interface BackendSections {
  mail?: Record<string, string>;
  notices?: Record<string, string>;
}

/** Extracts the sections that the backend needs from the app's catalogues. */
export function buildCatalogueTable(): Resource {
  const translation = { mail: {}, notices: {} };
  for (const fileName of readdirSync(LOCALES_DIRECTORY).filter((name) => name.endsWith('.json'))) {
    const text = readFileSync(path.join(LOCALES_DIRECTORY, fileName), 'utf8');
    const { mail, notices } = JSON.parse(text) as BackendSections;
    Object.assign(translation.mail, mail);
    Object.assign(translation.notices, notices);
  }
  return { en: { translation } };
}
