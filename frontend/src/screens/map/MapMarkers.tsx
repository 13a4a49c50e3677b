import type { PersonCard } from '@carrel/common/entities/profile';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PersonaAvatar } from '../../components/PersonaAvatar';
import { useLanguage } from '../../contexts/LanguageContext';
import { useStyles } from '../../hooks/useStyles';
import { joinDetails } from '../../utils/formatters';
import { RADII, type Palette } from '../../utils/theme';

const ROLE_ICONS = { mentor: 'briefcase', professor: 'school' } as const;

interface PinMarkerProps {
  card: PersonCard;
  isSelected: boolean;
  onPress: () => void;
}

export function PinMarker({ card, isSelected, onPress }: PinMarkerProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <AppPressable
      label={joinDetails([card.pseudonym, t(`roles.${card.role}`)])}
      aria-expanded={isSelected}
      onPress={onPress}
      style={[styles.circle, styles.pin, isSelected && styles.selectedPin]}
    >
      <PersonaAvatar avatar={card.avatar} size={32} />
      {card.role !== 'student' && (
        <View style={[styles.circle, styles.roleBadge]}>
          <Icon name={ROLE_ICONS[card.role]} size={11} tone="onAccent" />
        </View>
      )}
    </AppPressable>
  );
}

export function ClusterMarker({ count, onPress }: { count: number; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useLanguage();
  const styles = useStyles(createStyles);
  return (
    <AppPressable
      label={t('map.clusterCount', { total: count })}
      onPress={onPress}
      style={[styles.circle, styles.filled]}
    >
      <AppText variant="bodyBold" tone="onAccent" maxFontSizeMultiplier={1.3}>
        {formatNumber(count)}
      </AppText>
    </AppPressable>
  );
}

export function OwnMarker() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View accessible role="img" aria-label={t('map.ownPosition')} style={styles.circle}>
      <View style={[styles.circle, styles.halo]} />
      <View style={[styles.circle, styles.filled, styles.ownDot]} />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
    filled: { borderWidth: 3, borderColor: palette.background, backgroundColor: palette.accent },
    pin: { borderWidth: 2, borderColor: palette.accent, backgroundColor: palette.background },
    selectedPin: { backgroundColor: palette.accent, transform: [{ scale: 1.2 }] },
    roleBadge: {
      position: 'absolute',
      end: -4,
      bottom: -4,
      width: 18,
      height: 18,
      backgroundColor: palette.accent,
    },
    halo: { width: 64, height: 64, opacity: 0.15, backgroundColor: palette.text },
    ownDot: { position: 'absolute', width: 20, height: 20, backgroundColor: palette.text },
  });
