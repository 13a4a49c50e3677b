import { foldForSearch } from '@carrel/common/text';
import { createHash } from 'node:crypto';

const DIMENSION_COUNT = 384;
const GOAL_LINE = /^(.+) \((\w+)\)$/;

/** A goal weighs most, its field less, and a word of free text least. */
function getWeightedFeatures(line: string): [feature: string, weight: number][] {
  const goalMatch = GOAL_LINE.exec(line);
  if (goalMatch)
    return [
      [`goal:${goalMatch[1]}`, 1],
      [`field:${goalMatch[2]}`, 0.5],
    ];
  const words = foldForSearch(line).match(/\p{L}{4,}/gu) ?? [];
  return words.map((word) => [word, 0.15]);
}

/** Feature hashing: texts with shared goals, fields or words get similar vectors. */
export function embedText(text: string): number[] {
  const embedding = new Array<number>(DIMENSION_COUNT).fill(0);
  for (const [feature, weight] of text.split('\n').flatMap(getWeightedFeatures)) {
    const index = createHash('md5').update(feature).digest().readUInt32BE() % DIMENSION_COUNT;
    embedding[index] = (embedding[index] ?? 0) + weight;
  }
  return embedding;
}
