import { z } from 'zod';

// Half of an emoji, as cut text can contain. It has no UTF-8 form, so Firestore rejects it.
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

/** Counts Unicode code points, the unit of every text limit in the app and in the rules. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trimmed text. Validation messages are keys under `validation` in the locale catalogues. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .overwrite((text) => text.replace(LONE_SURROGATE, '\ufffd'))
    .refine((text) => countCharacters(text) <= maxLength, 'tooLong');
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, 'required');
}

// Letters that NFKD does not decompose into a base letter and a diacritic.
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae' };

/** Lower-cases `text` and removes diacritics, so that "sao" matches "São". */
export function foldForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđıßæ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

// Digit zero in Arabic-Indic, Persian, Devanagari, Bengali, Tamil, Telugu, Thai and full-width.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xbe6, 0xc66, 0xe50, 0xff10];

/** Converts the digits of every supported language's script to ASCII. */
export function normalizeDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const codePoint = digit.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? digit : String(codePoint - zero);
  });
}
