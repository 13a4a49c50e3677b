// Kangxi radicals, ligatures, Arabic positional forms, and full-width letters, digits and + - . @
const GLYPH_FORM = /[\u2e80-\u2fdf\uf900-\ufdff\ufe70-\ufefc＋－．０-９＠-Ｚａ-ｚ]/g;

// Fonts share a glyph between these radicals and their ideographs, but NFKC does not map them.
const RADICALS = '⺠⻁⻄⻅⻆⻉⻋⻑⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻧⻨⻩⻫⻬⻭⻮⻯⻰⻲';
const IDEOGRAPHS = '民虎西见角贝车長长门青韦页风飞食马骨鬼鱼鸟卤麦黄斉齐歯齿竜龙亀';

/** Replaces the presentation characters that PDFs and word processors leave in copied text. */
export function normalizeResumeText(text: string): string {
  return text
    .replace(GLYPH_FORM, (glyph) => IDEOGRAPHS[RADICALS.indexOf(glyph)] ?? glyph.normalize('NFKC'))
    .normalize('NFC')
    .replace(/\r\n|[\r\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(/\p{Zs}/gu, ' ')
    .replace(/[\u00ad\u200b\ufeff\p{Bidi_Control}]|(?![\n\t])\p{Cc}/gu, '')
    .split('\n')
    .map((line) => line.trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
