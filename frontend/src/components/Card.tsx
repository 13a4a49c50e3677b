import { StyleSheet, View, type ViewProps } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { RADII, SPACING, type Palette } from '../utils/theme';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles(createStyles).card, style]} />;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      padding: SPACING.md,
      borderRadius: RADII.lg,
      backgroundColor: palette.card,
    },
  });
