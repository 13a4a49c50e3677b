import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../utils/theme';
import { Chip } from './Chip';

interface ChipGroupProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option | null | undefined;
  getLabel: (option: Option) => string;
  onChange: (option: Option) => void;
  /** One full-width scrolling line, instead of wrapping. */
  isScrollable?: boolean;
}

/** A single choice among chips. */
export function ChipGroup<Option extends string | number | boolean>(props: ChipGroupProps<Option>) {
  const { label, options, value, getLabel, onChange, isScrollable } = props;
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isScrollable ? styles.inset : styles.wrapping]}
    >
      {options.map((option) => (
        <Chip
          key={String(option)}
          role="radio"
          label={getLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: SPACING.md },
  scroller: { flexGrow: 0, flexShrink: 0 },
});
