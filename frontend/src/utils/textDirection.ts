export type Direction = 'ltr' | 'rtl';

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** The direction of the first letter in `text`, or null if it has no letter. */
export function findTextDirection(text: string): Direction | null {
  const firstLetter = /\p{L}/u.exec(text)?.[0];
  if (!firstLetter) return null;
  return RIGHT_TO_LEFT_LETTER.test(firstLetter) ? 'rtl' : 'ltr';
}
