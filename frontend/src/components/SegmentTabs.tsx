import { ScrollView, StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { SPACING, type Palette } from '../utils/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

interface SegmentTabsProps<Tab> {
  tabs: readonly Tab[];
  value: Tab;
  getLabel: (tab: Tab) => string;
  onChange: (tab: Tab) => void;
}

/** Underlined tabs that share the width, and scroll when they do not fit. */
export function SegmentTabs<Tab extends string>({
  tabs,
  value,
  getLabel,
  onChange,
}: SegmentTabsProps<Tab>) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" style={styles.list}>
        {tabs.map((tab) => (
          <AppPressable
            key={tab}
            role="tab"
            aria-selected={tab === value}
            label={getLabel(tab)}
            onPress={() => onChange(tab)}
            style={[styles.tab, tab === value && styles.selectedTab]}
          >
            <AppText variant="detailBold" tone={tab === value ? 'accent' : 'muted'} isCentered>
              {getLabel(tab)}
            </AppText>
          </AppPressable>
        ))}
      </View>
    </ScrollView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    scroller: { flexGrow: 0, flexShrink: 0, marginBottom: SPACING.xs },
    content: { flexGrow: 1, paddingHorizontal: SPACING.md },
    list: { flexGrow: 1, flexDirection: 'row' },
    tab: { flexGrow: 1, paddingHorizontal: 12, borderBottomWidth: 2, borderColor: palette.border },
    selectedTab: { borderColor: palette.accent },
  });
