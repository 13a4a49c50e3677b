import { LANGUAGES } from '@carrel/common/languages';
import type { Resource, ResourceLanguage } from 'i18next';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const LOCALES_DIRECTORY = path.resolve(import.meta.dirname, '../../frontend/src/locales');

/** Extracts the sections that the backend needs from the app's catalogues. */
export function buildCatalogueTable(): Resource {
  return Object.fromEntries(
    LANGUAGES.map((language) => {
      const text = readFileSync(path.join(LOCALES_DIRECTORY, `${language}.json`), 'utf8');
      const { mail, notices } = JSON.parse(text) as ResourceLanguage;
      return [language, { translation: { mail, notices } }];
    }),
  );
}
