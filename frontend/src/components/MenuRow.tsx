import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../utils/layout';
import { SPACING } from '../utils/theme';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface MenuRowProps extends AppPressableProps {
  icon?: IconName;
  /** The current value or an explanation, below the label. */
  detail?: string;
  tone?: 'text' | 'danger';
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

export function MenuRow({ icon, detail, tone = 'text', accessory, ...props }: MenuRowProps) {
  return (
    <AppPressable {...props} accessibilityHint={detail} style={styles.row}>
      {icon && <Icon name={icon} size={22} tone={tone} />}
      <View style={layout.fill}>
        <AppText tone={tone}>{props.label}</AppText>
        {detail ? (
          <AppText variant="detail" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {accessory === undefined ? <Icon name="chevron-forward" size={18} tone="muted" /> : accessory}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: SPACING.sm,
  },
});
