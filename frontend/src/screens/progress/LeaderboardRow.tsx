import type { LeaderboardEntry } from '@carrel/common/api/progress';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { PersonaAvatar } from '../../components/PersonaAvatar';
import { useLanguage } from '../../contexts/LanguageContext';
import { useStyles } from '../../hooks/useStyles';
import { AVATAR_FILLS } from '../../utils/avatarArt';
import { joinDetails } from '../../utils/formatters';
import { layout } from '../../utils/layout';
import { PALETTES, RADII, SPACING, type Palette } from '../../utils/theme';

const PODIUM_FILLS = [AVATAR_FILLS.yellow, AVATAR_FILLS.grey, AVATAR_FILLS.brown];

export function LeaderboardRow({ entry }: { entry: LeaderboardEntry }) {
  const { t } = useTranslation();
  const { formatNumber } = useLanguage();
  const styles = useStyles(createStyles);
  const { rank, avatar, pseudonym, isOwn } = entry;
  const podiumFill = PODIUM_FILLS[rank - 1];
  const detail = isOwn ? t('tabs.You') : t(`roles.${entry.role}`);
  const xpText = t('progress.xp', { total: entry.xp });
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails([t('leaderboard.rank', { rank }), pseudonym, detail, xpText])}
      style={[styles.row, isOwn && styles.ownRow]}
    >
      <View style={[styles.rank, { backgroundColor: podiumFill }]}>
        <AppText variant="detailBold" style={podiumFill !== undefined && styles.podiumText}>
          {formatNumber(rank)}
        </AppText>
      </View>
      <PersonaAvatar avatar={avatar} size={40} />
      <View style={layout.fill}>
        <AppText variant="name" numberOfLines={2}>
          {pseudonym}
        </AppText>
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      </View>
      <AppText variant="detailBold" tone={isOwn ? 'accent' : 'text'}>
        {xpText}
      </AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      marginHorizontal: SPACING.sm,
      padding: SPACING.sm,
      borderRadius: RADII.md,
    },
    ownRow: { backgroundColor: palette.accentSoft },
    rank: { minWidth: 28, alignItems: 'center', padding: SPACING.xs, borderRadius: RADII.round },
    podiumText: { color: PALETTES.light.text },
  });
