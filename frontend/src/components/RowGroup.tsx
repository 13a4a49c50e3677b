import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../utils/theme';
import { Card } from './Card';
import { Section } from './Section';

/** A grouped card of MenuRow, SwitchRow and ChoiceRow items. */
export function RowGroup({ caption, children }: PropsWithChildren<{ caption?: string }>) {
  return (
    <Section caption={caption}>
      <Card style={styles.card}>{children}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: SPACING.xs } });
