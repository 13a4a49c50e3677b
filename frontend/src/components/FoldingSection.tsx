import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../utils/theme';
import { Icon } from './Icon';
import { MenuRow } from './MenuRow';
import { RowGroup } from './RowGroup';

interface FoldingSectionProps extends PropsWithChildren {
  title: string;
  isInitiallyOpen?: boolean;
}

export function FoldingSection({ title, isInitiallyOpen = true, children }: FoldingSectionProps) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return (
    <RowGroup>
      <MenuRow
        label={title}
        aria-expanded={isOpen}
        accessory={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <View style={styles.content}>{children}</View>}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm, paddingBottom: 12 } });
