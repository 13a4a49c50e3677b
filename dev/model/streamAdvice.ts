import type { CoachProfile, ExploreInput } from '@carrel/backend/ai/model';
import { FIELD_BY_GOAL, GOAL_IDS, GOALS_BY_FIELD, type GoalId } from '@carrel/common/goals';
import { foldForSearch } from '@carrel/common/text';
import { setTimeout } from 'node:timers/promises';

const WORD_INTERVAL_MS = 15;

const getGoalName = (goal: GoalId) => goal.replaceAll('-', ' ');

/** The latest goal that the conversation names, or else the person's first goal. */
function findTopic(
  { goals }: CoachProfile,
  { question, previousTurns }: ExploreInput,
): GoalId | undefined {
  const questions = [...previousTurns.map((turn) => turn.question), question].map(foldForSearch);
  const namedGoals = questions.flatMap((text) =>
    GOAL_IDS.filter((goal) => text.includes(getGoalName(goal))),
  );
  return namedGoals.at(-1) ?? goals[0];
}

function writeAdvice(person: CoachProfile, input: ExploreInput): string {
  const topic = findTopic(person, input);
  if (!topic) return 'Name a subject that you enjoy, such as **biology** or **web development**.';
  const fieldGoals: readonly GoalId[] = GOALS_BY_FIELD[FIELD_BY_GOAL[topic]];
  const relatedNames = fieldGoals.filter((goal) => goal !== topic).map(getGoalName);
  return [
    `Here is a way to explore **${getGoalName(topic)}**:`,
    '',
    '1. Read three course or job descriptions and note the skills they share.',
    '2. Try one of those skills in a small project this month.',
    `3. Show the result to ${person.isMinor ? 'a teacher or parent' : 'a mentor'} and ask what to learn next.`,
    '',
    `Would you like to compare it with ${relatedNames[input.previousTurns.length % relatedNames.length]}?`,
  ].join('\n');
}

/** Emits one word at a time, so that streaming is visible in the app. */
export async function streamAdvice(
  person: CoachProfile,
  input: ExploreInput,
  onDelta: (delta: string) => void,
): Promise<string> {
  const advice = writeAdvice(person, input);
  for (const word of advice.split(/(?<= )/)) {
    onDelta(word);
    await setTimeout(WORD_INTERVAL_MS);
  }
  return advice;
}
