import { buildFragments, isOnSameLine, type TextBox } from './textFragments';

const MIN_COLUMN_LINE_COUNT = 3;
/** With a greater share of dates and labels, a side annotates the rows of the other side. */
const MAX_ANNOTATION_SHARE = 0.4;
const ANNOTATION = /^.{0,12}\p{Nd}{4}.{0,18}$|[:：]$|^\P{L}+$/u;
/** The distance between baselines, as a multiple of the font size. */
const MIN_PARAGRAPH_SPACING = 2;

function isColumn(fragments: TextBox[]): boolean {
  const annotationCount = fragments.filter(({ text }) => ANNOTATION.test(text)).length;
  return (
    fragments.length >= MIN_COLUMN_LINE_COUNT &&
    annotationCount / fragments.length <= MAX_ANNOTATION_SHARE
  );
}

/** The index range of the longest sequence of fragments that do not cross `gutterX`. */
function findUncrossedRange(fragments: TextBox[], gutterX: number) {
  let longest = { start: 0, end: 0 };
  let start = 0;
  for (const [index, { left, right }] of fragments.entries()) {
    if (left < gutterX && right > gutterX) start = index + 1;
    else if (index + 1 - start > longest.end - longest.start) longest = { start, end: index + 1 };
  }
  return longest;
}

/** The left edges of fragments that share a line with a fragment further left. */
function findGutterCandidates(fragments: TextBox[]): Set<number> {
  return new Set(
    fragments.flatMap((fragment, index) => {
      const next = fragments[index + 1];
      return next && isOnSameLine(fragment, next)
        ? Math.floor(Math.max(fragment.left, next.left))
        : [];
    }),
  );
}

/**
 * Most producers draw one column after the other, and that order is kept. This separates two
 * columns that were drawn row by row, if they make up most of the page.
 */
function separateColumns(fragments: TextBox[]): TextBox[] {
  let best = { fragments, rangeLength: fragments.length / 2 };
  for (const gutterX of findGutterCandidates(fragments)) {
    const { start, end } = findUncrossedRange(fragments, gutterX);
    if (end - start <= best.rangeLength) continue;
    const range = fragments.slice(start, end);
    const leftColumn = range.filter(({ left }) => left < gutterX);
    const rightColumn = range.filter(({ left }) => left >= gutterX);
    if (!isColumn(leftColumn) || !isColumn(rightColumn)) continue;
    const columns =
      range[0] === leftColumn[0] ? [leftColumn, rightColumn] : [rightColumn, leftColumn];
    best = {
      fragments: [fragments.slice(0, start), ...columns, fragments.slice(end)].flat(),
      rangeLength: range.length,
    };
  }
  return best.fragments;
}

function getSeparator(previous: TextBox | undefined, next: TextBox): string {
  if (!previous) return '';
  if (isOnSameLine(previous, next)) return '\t';
  const spacing = Math.abs(next.baseline - previous.baseline) / next.fontSize;
  return spacing >= MIN_PARAGRAPH_SPACING ? '\n\n' : '\n';
}

/** Returns a page's text in reading order, given its boxes in drawing order. */
export function buildPageText(boxes: TextBox[]): string {
  return separateColumns(buildFragments(boxes))
    .map(
      (fragment, index, fragments) => getSeparator(fragments[index - 1], fragment) + fragment.text,
    )
    .join('');
}
