import { foldForSearch } from '@carrel/common/text';

const STOP_WORDS = new Set('of the and at in de do da di du la der fur'.split(' '));

export function isUniversityWord(word: string): boolean {
  return /^uni[vw]er[sz](?!al)/.test(word);
}

/** The folded words of a name or a query, without punctuation and stop words. */
export function splitWords(text: string): string[] {
  return foldForSearch(text)
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter((word) => word && !STOP_WORDS.has(word));
}
