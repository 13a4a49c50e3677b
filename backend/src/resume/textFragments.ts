/** Text on one baseline. Coordinates are points from the top left corner of the page. */
export interface TextBox {
  text: string;
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

// Horizontal gaps, as multiples of the font size.
const MIN_WORD_GAP = 0.15;
const MIN_FRAGMENT_GAP = 1.5;

const RIGHT_TO_LEFT_LETTER = /(?=\p{L})[\p{sc=Arabic}\p{sc=Hebrew}]/u;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

export function isOnSameLine(first: TextBox, second: TextBox): boolean {
  return Math.abs(first.baseline - second.baseline) < Math.max(first.fontSize, second.fontSize) / 2;
}

function getGap(previous: TextBox, next: TextBox): number {
  return (next.left - previous.right) / Math.min(previous.fontSize, next.fontSize);
}

type BoxGroup = [TextBox, ...TextBox[]];

function groupConsecutive(
  boxes: TextBox[],
  isSameGroup: (previous: TextBox, next: TextBox) => boolean,
): BoxGroup[] {
  const groups: BoxGroup[] = [];
  for (const [index, box] of boxes.entries()) {
    const previous = boxes[index - 1];
    if (previous && isSameGroup(previous, box)) groups.at(-1)?.push(box);
    else groups.push([box]);
  }
  return groups;
}

/** Some producers store the mirrored glyph, which leaves the closing parenthesis first. */
function unmirrorParentheses(text: string): string {
  const parentheses = text.match(/[()]/g) ?? [];
  if (parentheses[0] !== ')' || parentheses.at(-1) !== '(') return text;
  return text.replace(/[()]/g, (parenthesis) => (parenthesis === '(' ? ')' : '('));
}

/** Reverses pieces from visual to logical order, except within Latin phrases and numbers. */
function joinRightToLeft(visualPieces: string[]): string {
  const classes = visualPieces.map((piece) => {
    if (RIGHT_TO_LEFT_LETTER.test(piece)) return 'R';
    return LETTER_OR_DIGIT.test(piece) ? 'L' : 'N';
  });
  // A neutral piece (N) between two left-to-right pieces (L) belongs to their run.
  const runs = Array.from(classes.join('').matchAll(/L([LN]*L)?|./g), (match) =>
    visualPieces.slice(match.index, match.index + match[0].length).join(''),
  );
  return unmirrorParentheses(runs.reverse().join(''));
}

function hasRightToLeftText(boxes: TextBox[]): boolean {
  return boxes.some(({ text }) => RIGHT_TO_LEFT_LETTER.test(text));
}

function mergeBoxes(boxes: BoxGroup): TextBox {
  const pieces = groupConsecutive(boxes, (previous, next) => getGap(previous, next) < MIN_WORD_GAP)
    .flatMap((word) => [' ', ...word.map(({ text }) => text)])
    .slice(1);
  return {
    ...boxes[0],
    text: hasRightToLeftText(boxes) ? joinRightToLeft(pieces) : pieces.join(''),
    right: Math.max(...boxes.map(({ right }) => right)),
  };
}

/** Merges the boxes that a PDF draws, often single glyphs, into fragments that have no wide gap. */
export function buildFragments(boxes: TextBox[]): TextBox[] {
  return groupConsecutive(boxes, isOnSameLine).flatMap((line) => {
    line.sort((first, second) => first.left + first.right - (second.left + second.right));
    const groups = groupConsecutive(
      line,
      (previous, next) => getGap(previous, next) < MIN_FRAGMENT_GAP,
    );
    return (hasRightToLeftText(line) ? groups.reverse() : groups).map(mergeBoxes);
  });
}
