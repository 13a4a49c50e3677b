import { FIELD_BY_GOAL, getAllGoals, type GoalOwner } from '@carrel/common/goals';

function getCombinations(items: string[], size: number): string[][] {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    getCombinations(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}

function getCombinationKeys({ goals, expertise }: GoalOwner, size: number): string[] {
  const combinations = [expertise, goals].flatMap((list) =>
    getCombinations([...list].sort(), size),
  );
  return [...new Set(combinations.map((combination) => combination.join('+')))];
}

/** Index keys from the closest overlap to the loosest: goal combinations by size, then fields. */
export function getGoalKeyTiers(person: GoalOwner, combinationSizes = [2, 1]): string[][] {
  const fieldKeys = getAllGoals(person).map((goal) => `field:${FIELD_BY_GOAL[goal]}`);
  return [
    ...combinationSizes.map((size) => getCombinationKeys(person, size)),
    [...new Set(fieldKeys)],
  ];
}
