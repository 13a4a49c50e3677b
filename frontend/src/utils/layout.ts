import { StyleSheet } from 'react-native';
import { SPACING } from './theme';

/** Colourless layout styles that most screens need. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  stack: { gap: SPACING.md },
  tightStack: { gap: SPACING.sm },
  centered: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  padded: { padding: SPACING.md },
});
