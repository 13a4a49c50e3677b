import { GOAL_IDS, type GoalId } from '@carrel/common/goals';
import { foldForSearch } from '@carrel/common/text';

const STEM_LENGTH = 4;

// English terms that students of any language type, and that no label contains.
const KEYWORDS: Partial<Record<GoalId, string>> = {
  'exam-preparation': 'revision tests finals sat gcse',
  'study-partner': 'homework buddy',
  'university-admissions': 'college',
  'resume-writing': 'cv',
  'masters-applications': 'mba msc grad school',
  'thesis-writing': 'dissertation',
  'learning-to-code': 'cs computer science coding programming software python java',
  algorithms: 'cs computer science programming',
  'web-development': 'programming javascript frontend backend',
  databases: 'sql',
  'machine-learning': 'ml artificial intelligence deep',
  'natural-language-processing': 'nlp llm',
  entrepreneurship: 'startup',
  'language-exams': 'ielts toefl',
};

/** Finds the goals that contain every word of `query` or, failing that, the stem of any word. */
export function searchGoals(query: string, getLabels: (goal: GoalId) => string[]): GoalId[] {
  const words = foldForSearch(query)
    .split(/[\s,.?!-]+/)
    .filter(Boolean);
  const getText = (goal: GoalId) =>
    foldForSearch(['', ...getLabels(goal), goal.replaceAll('-', ' '), KEYWORDS[goal]].join(' '));

  // An abbreviation must start a word: "ai" is not "painting".
  const terms = words.map((word) => (/^[a-z]{1,3}$/.test(word) ? ` ${word}` : word));
  const matches = GOAL_IDS.filter((goal) => terms.every((term) => getText(goal).includes(term)));
  if (matches.length > 0) return matches;

  const stems = words
    .filter((word) => word.length >= STEM_LENGTH)
    .map((word) => ` ${word.slice(0, STEM_LENGTH)}`);
  return GOAL_IDS.filter((goal) => stems.some((stem) => getText(goal).includes(stem)));
}
