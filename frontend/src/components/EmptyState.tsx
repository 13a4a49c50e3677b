import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { RADII, SPACING, type Palette } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={32} tone="accent" />
      </View>
      <AppText variant="name" isCentered>
        {title}
      </AppText>
      {message && (
        <AppText tone="muted" isCentered>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.md,
      padding: SPACING.lg,
    },
    iconCircle: {
      width: 72,
      height: 72,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.round,
      backgroundColor: palette.accentSoft,
    },
  });
