import type { CoachKind } from '@carrel/common/entities/coachSession';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useStyles } from '../../hooks/useStyles';
import { layout } from '../../utils/layout';
import { RADII, SPACING, type Palette } from '../../utils/theme';
import { SessionHistory, type SessionHistoryProps } from './SessionHistory';

const ICONS: Record<CoachKind, IconName> = {
  resume: 'document-text-outline',
  interview: 'briefcase-outline',
  explore: 'compass-outline',
};

/** The frame of each coach tab: an introduction, the controls that start a session, and the history. */
export function StartPage({
  kind,
  onOpenSession,
  children,
}: PropsWithChildren<SessionHistoryProps>) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.padded, layout.stack]}
    >
      <View style={styles.introduction}>
        <View style={styles.iconTile}>
          <Icon name={ICONS[kind]} size={28} tone="accent" />
        </View>
        <AppText variant="name" style={layout.fill}>
          {t(`coach.introductions.${kind}`)}
        </AppText>
      </View>
      {children}
      <SessionHistory kind={kind} onOpenSession={onOpenSession} />
    </ScrollView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    introduction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    iconTile: { padding: 12, borderRadius: RADII.lg, backgroundColor: palette.accentSoft },
  });
