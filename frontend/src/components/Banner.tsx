import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { useLiveRegion } from '../hooks/useLiveRegion';
import { layout } from '../utils/layout';
import { RADII, SPACING, type Palette } from '../utils/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  icon: IconName;
  message: string;
  /** Adds margins, for a banner outside padded content. */
  isInset?: boolean;
  /** Actions, rendered below the message. */
  children?: ReactNode;
}

export function Banner({ icon, message, isInset, children }: BannerProps) {
  const styles = useStyles(createStyles);
  const liveRegionProps = useLiveRegion(message);
  return (
    <View role="status" {...liveRegionProps} style={[styles.banner, isInset && styles.inset]}>
      <View style={layout.row}>
        <Icon name={icon} size={20} tone="accent" />
        <AppText variant="detail" style={layout.fill}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    banner: {
      gap: SPACING.sm,
      padding: 12,
      borderRadius: RADII.md,
      backgroundColor: palette.accentSoft,
    },
    inset: { marginHorizontal: SPACING.md, marginVertical: SPACING.xs },
  });
