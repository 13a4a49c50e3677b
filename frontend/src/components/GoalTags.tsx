import type { GoalId } from '@carrel/common/goals';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../utils/layout';
import { Tag } from './Tag';

interface GoalTagsProps {
  goals: GoalId[];
  /** Listed first and highlighted. */
  sharedGoals?: GoalId[];
}

export function GoalTags({ goals, sharedGoals = [] }: GoalTagsProps) {
  const { t } = useTranslation();
  if (goals.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {goals
        .filter((goal) => sharedGoals.includes(goal))
        .map((goal) => (
          <Tag key={goal} label={t(`goals.${goal}`)} tone="accent" icon="checkmark" />
        ))}
      {goals
        .filter((goal) => !sharedGoals.includes(goal))
        .map((goal) => (
          <Tag key={goal} label={t(`goals.${goal}`)} />
        ))}
    </View>
  );
}
