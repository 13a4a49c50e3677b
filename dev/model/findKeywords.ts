import { foldForSearch } from '@carrel/common/text';

const STOP_WORDS = new Set(
  'about could from have into should that their this what when which will with would your'.split(
    ' ',
  ),
);

/** The distinct words of `text` that have four or more letters, folded and without stop words. */
export function findKeywords(text: string): string[] {
  return [...new Set(foldForSearch(text).match(/\p{L}{4,}/gu))].filter(
    (word) => !STOP_WORDS.has(word),
  );
}
