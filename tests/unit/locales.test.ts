import { LANGUAGES } from '@carrel/common/languages';
import { describe, expect, test } from 'vitest';
import { readCatalogue } from '../support/catalogues';

const ENGLISH = readCatalogue('en');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;
const UNTRANSLATED_TERMS = /{{.*?}}|Carrel|XP|PDF/g;
// ISO 15924 codes that stand for several Unicode scripts.
const UNICODE_SCRIPTS = { Hans: ['Han'], Jpan: ['Han', 'Hiragana', 'Katakana'], Kore: ['Hangul'] };

const getEnglishText = (key: string) => ENGLISH[key.replace(PLURAL_SUFFIX, '_other')];
const listPlaceholders = (text: string) => (text.match(PLACEHOLDER) ?? []).sort();

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const entries = Object.entries(readCatalogue(language));

  test("has exactly English's keys, with its own plural forms", () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(ENGLISH).flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );
    expect(new Set(entries.map(([key]) => key))).toEqual(new Set(expectedKeys));
  });

  test("has English's placeholders", () => {
    for (const [key, text] of entries)
      expect(listPlaceholders(text), key).toEqual(listPlaceholders(getEnglishText(key)));
  });

  test('is in its own script, apart from the symbol "km"', () => {
    const { script } = new Intl.Locale(language).maximize();
    const ownLetter = new RegExp(
      (UNICODE_SCRIPTS[script] ?? [script]).map((name) => `\\p{Script=${name}}`).join('|'),
      'u',
    );
    const texts = entries.map(([, text]) =>
      text.replace(UNTRANSLATED_TERMS, '').replace(/\bkm\b/, ''),
    );
    expect(texts.filter((text) => /\p{L}/u.test(text) && !ownLetter.test(text))).toEqual([]);
  });

  test('leaves no sentence in English', () => {
    const isSentence = (text: string) => /[.?]$/.test(text);
    expect(
      entries.filter(([key, text]) => text === getEnglishText(key) && isSentence(text)),
    ).toEqual([]);
  });

  test('shares fewer than a quarter of its labels with English', () => {
    expect(entries.filter(([key, text]) => text === getEnglishText(key)).length).toBeLessThan(
      entries.length / 4,
    );
  });
});
