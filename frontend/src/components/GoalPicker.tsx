import {
  FIELD_BY_GOAL,
  GOAL_FIELDS,
  GOALS_BY_FIELD,
  type GoalField,
  type GoalId,
} from '@carrel/common/goals';
import { MAX_GOAL_COUNT } from '@carrel/common/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../contexts/LanguageContext';
import { joinDetails } from '../utils/formatters';
import { searchGoals } from '../utils/searchGoals';
import { SPACING } from '../utils/theme';
import { toggleItem } from '../utils/toggleItem';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Section } from './Section';
import { SegmentTabs } from './SegmentTabs';
import { TextField } from './TextField';

interface GoalPickerProps {
  caption: string;
  selectedGoals: GoalId[];
  onChange: (goals: GoalId[]) => void;
}

export function GoalPicker({ caption, selectedGoals, onChange }: GoalPickerProps) {
  const { t } = useTranslation();
  const { formatFraction } = useLanguage();
  const [query, setQuery] = useState('');
  const [field, setField] = useState<GoalField>('studying');
  const isSearching = query.trim() !== '';
  const listedGoals: readonly GoalId[] = isSearching
    ? searchGoals(query, (goal) => [t(`goals.${goal}`), t(`goalFields.${FIELD_BY_GOAL[goal]}`)])
    : GOALS_BY_FIELD[field];
  const unselectedGoals = listedGoals.filter((goal) => !selectedGoals.includes(goal));

  function toggleGoal(goal: GoalId) {
    onChange(toggleItem(selectedGoals, goal));
    // A search with no results left gives way to the fields.
    if (unselectedGoals.length === 1 && unselectedGoals[0] === goal) setQuery('');
  }

  function renderGoal(goal: GoalId) {
    const isSelected = selectedGoals.includes(goal);
    return (
      <Chip
        key={goal}
        role="checkbox"
        isSelected={isSelected}
        icon={isSelected ? 'close' : 'add'}
        isDisabled={!isSelected && selectedGoals.length >= MAX_GOAL_COUNT}
        label={t(`goals.${goal}`)}
        onPress={() => toggleGoal(goal)}
      />
    );
  }

  return (
    <Section caption={joinDetails([caption, formatFraction(selectedGoals.length, MAX_GOAL_COUNT)])}>
      <View style={styles.chips}>{selectedGoals.map(renderGoal)}</View>
      <TextField
        label={t('common.search')}
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
      />
      {!isSearching && (
        <View style={styles.fullBleed}>
          <SegmentTabs
            tabs={GOAL_FIELDS}
            value={field}
            getLabel={(tab) => t(`goalFields.${tab}`)}
            onChange={setField}
          />
        </View>
      )}
      {listedGoals.length === 0 && <AppText tone="muted">{t('common.noResults')}</AppText>}
      <View style={styles.chips}>{unselectedGoals.map(renderGoal)}</View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  fullBleed: { marginHorizontal: -SPACING.md, marginTop: -SPACING.lg },
});
