import { AnnotationMode, OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { TextBox } from './textFragments';

const ARABIC_CHARACTER = /(?=\p{L})\p{sc=Arabic}/gu;

/** A number between the glyphs adjusts their spacing. */
type ShowTextArguments = [glyphs: ({ unicode: string } | number)[]];

function getArabicCharacters(text: string): string[] {
  return text.match(ARABIC_CHARACTER) ?? [];
}

/** Returns the Arabic characters of each glyph, in drawing order. */
async function readGlyphs(page: PDFPageProxy): Promise<string[][]> {
  const { fnArray, argsArray } = await page.getOperatorList({
    annotationMode: AnnotationMode.DISABLE,
  });
  return fnArray
    .flatMap((operator, index) =>
      operator === OPS.showText ? (argsArray[index] as ShowTextArguments)[0] : [],
    )
    .map((glyph) => (typeof glyph === 'number' ? [] : getArabicCharacters(glyph.unicode)));
}

/**
 * PDF.js reverses right-to-left text character by character, which also swaps the letters of a
 * ligature such as lam-alef. This reverses the same text glyph by glyph instead.
 */
export async function restoreArabicLigatures(
  page: PDFPageProxy,
  boxes: TextBox[],
): Promise<TextBox[]> {
  if (boxes.every(({ text }) => getArabicCharacters(text).length === 0)) return boxes;
  const glyphs = await readGlyphs(page);
  const drawnText = glyphs.flat().join('');
  const visualCharacters = glyphs.flatMap((glyph) => [...glyph].reverse());
  let offset = 0;
  return boxes.map((box) => {
    const boxCharacters = getArabicCharacters(box.text).reverse();
    const start = drawnText.indexOf(boxCharacters.join(''), offset);
    if (start === -1) return box;
    offset = start + boxCharacters.length;
    const characters = visualCharacters.slice(start, offset);
    return {
      ...box,
      text: box.text.replace(ARABIC_CHARACTER, (original) => characters.pop() ?? original),
    };
  });
}
