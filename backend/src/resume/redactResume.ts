import { foldForSearch } from '@carrel/common/text';
import { normalizeResumeText } from './normalizeResumeText';
import { redactContacts } from './redactContacts';

const NAME_PLACEHOLDER = '[name]';
/** The résumé's own statement of the name is sought within this many leading characters. */
const HEADER_LENGTH = 600;

const WORD = /[\p{L}\p{M}]+/gu;
const UNSPACED_NAME = /^[\p{sc=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul} ]{2,12}$/u;
const DOCUMENT_TITLE =
  /^(?:curr[ií]cul(?:um|o)(?: vitae)?|cv|r[eé]sum[eé]|lebenslauf|резюме|(?:ال)?سيرة (?:ال)?ذاتية|(?:个人)?简历|履歴書|職務経歴書|이력서)(?: of)?(?!\p{L})/iu;
const LABELLED_NAME =
  /^(?:(?:full |first |last |sur)?name|nombre|nome?|prénom|имя|фио|الاسم|姓 ?名|氏 ?名|名前|ふりがな|フリガナ|이름|성명)(?: ?[:：]|\t)\s*([^\n\t|,，]{2,60})/gimu;
/** Two to five words, the first and last of them not in lower case. */
const SPACED_NAME = /^[\p{Lu}\p{Lo}]\S* (?:\S+ ){0,3}[\p{Lu}\p{Lo}]\S*$/u;
const HEADING_WORD =
  /\b(?:experience|education|skills|summary|profile|objective|projects|personal|contact|engineer|developer|analyst|manager|assistant|student|university|school)\b|经历|经验|背景|信息|学歴|職歴|الخبرة|التعليم/i;

/** The first phrase after the document's title, if it has the form of a name. */
function findHeaderName(text: string): string | undefined {
  const body = text.replace(/^[^\p{L}[]+/u, '').replace(DOCUMENT_TITLE, '');
  const phrase = /\p{L}[\p{L}\p{M}.'’-]*(?: \p{L}[\p{L}\p{M}.'’-]*)*/u.exec(body)?.[0] ?? '';
  const isName = SPACED_NAME.test(phrase) || (UNSPACED_NAME.test(phrase) && phrase.length <= 5);
  return isName && !HEADING_WORD.test(phrase) ? phrase : undefined;
}

/** Replaces the whole name in any letter case, also where its parts are joined or punctuated. */
function redactFullName(text: string, name: string): string {
  if (UNSPACED_NAME.test(name)) {
    const characters = Array.from(name.replaceAll(' ', ''));
    return text.replace(new RegExp(characters.join(' ?'), 'gu'), NAME_PLACEHOLDER);
  }
  const parts = name.match(WORD) ?? [];
  if (parts.length < 2) return text;
  const pattern = `(?<!\\p{sc=Latin})${parts.join("[ .'’_-]{0,2}")}(?!\\p{sc=Latin})`;
  return text.replace(new RegExp(pattern, 'giu'), NAME_PLACEHOLDER);
}

/** Keeps lower-case words, so that the name "Will" does not remove the verb "will". */
function redactNameParts(text: string, parts: string[]): string {
  const foldedParts = new Set(parts.filter(({ length }) => length > 1).map(foldForSearch));
  return text.replace(WORD, (word) =>
    !/^\p{Ll}/u.test(word) && foldedParts.has(foldForSearch(word)) ? NAME_PLACEHOLDER : word,
  );
}

/** Removes contact details, `realName` (which may be empty) and the name that the résumé states. */
export function redactResume(rawText: string, realName: string): string {
  const text = normalizeResumeText(rawText);
  const header = text.slice(0, HEADER_LENGTH);
  const labelledNames = Array.from(header.matchAll(LABELLED_NAME), (match) => match[1]);
  const statedNames = labelledNames.length > 0 ? labelledNames : [findHeaderName(header)];
  const names = [normalizeResumeText(realName), ...statedNames].flatMap((name) =>
    name && !name.includes(NAME_PLACEHOLDER) ? name.trim() : [],
  );
  const nameParts = names.flatMap((name) => name.match(WORD) ?? []);
  return redactNameParts(names.reduce(redactFullName, redactContacts(text)), nameParts);
}
