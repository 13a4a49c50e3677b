import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useHeaderBottom } from '../../hooks/useHeaderBottom';
import { useStyles } from '../../hooks/useStyles';
import { announceToScreenReader } from '../../utils/announce';
import { joinDetails } from '../../utils/formatters';
import { layout } from '../../utils/layout';
import { RADII, SPACING, type Palette } from '../../utils/theme';
import type { Celebration } from './celebrations';
import { Medal } from './Medal';

const PULSE_SCALE = 1.1;
const PULSE_DURATION_MS = 140;

function describeCelebration(t: TFunction, celebration: Celebration) {
  switch (celebration.kind) {
    case 'award':
      return {
        title: t('progress.gain', { total: celebration.points }),
        detail: joinDetails(celebration.reasons.map((reason) => t(`xpReasons.${reason}`))),
      };
    case 'level':
      return {
        title: t('progress.levelUp'),
        detail: t('progress.level', { level: celebration.level }),
      };
    case 'achievement':
      return {
        title: t(`achievements.${celebration.achievement.id}`),
        detail: t('progress.unlocked'),
      };
  }
}

export function CelebrationBanner({ celebration }: { celebration: Celebration }) {
  const { t } = useTranslation();
  const top = useHeaderBottom();
  const styles = useStyles(createStyles);
  const { title, detail } = describeCelebration(t, celebration);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    announceToScreenReader(joinDetails([title, detail]));
    // With reduced motion, Reanimated jumps to the final value, so the banner stays still.
    scale.set(
      withSequence(withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }), withSpring(1)),
    );
  }, [celebration, title, detail, scale]);

  return (
    <Animated.View aria-hidden testID="celebration" style={[styles.banner, { top }, animatedStyle]}>
      {celebration.kind === 'achievement' ? (
        <Medal achievement={celebration.achievement} size={36} />
      ) : (
        <Icon name={celebration.kind === 'level' ? 'star' : 'flash'} tone="onAccent" />
      )}
      <View style={layout.shrink}>
        <AppText variant="name" tone="onAccent">
          {title}
        </AppText>
        <AppText variant="caption" tone="onAccent" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
    </Animated.View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    banner: {
      position: 'absolute',
      alignSelf: 'center',
      maxWidth: '88%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingStart: SPACING.md,
      paddingEnd: SPACING.lg,
      paddingVertical: 6,
      borderRadius: RADII.round,
      backgroundColor: palette.accent,
      pointerEvents: 'none',
    },
  });
