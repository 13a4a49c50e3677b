import type { Persona } from '@carrel/common/entities/connection';
import type { Identity } from '@carrel/common/entities/identity';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { PersonaAvatar } from '../../components/PersonaAvatar';
import { useStyles } from '../../hooks/useStyles';
import { layout } from '../../utils/layout';
import { RADII, SPACING, type Palette } from '../../utils/theme';
import { useRevealProgress } from './useRevealProgress';

const FLIP_DURATION_MS = 900;
const PICTURE_SIZE = 104;

/** Shows the avatar, and turns over once `identity` is known. */
export function FlipCard({ persona, identity }: { persona: Persona; identity: Identity | null }) {
  const styles = useStyles(createStyles);
  const progress = useRevealProgress(identity !== null, FLIP_DURATION_MS);
  const frontStyle = useAnimatedStyle(() => ({
    opacity: progress.get() < 0.5 ? 1 : 0,
    transform: [{ perspective: 800 }, { rotateY: `${180 * progress.get()}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: progress.get() < 0.5 ? 0 : 1,
    transform: [{ perspective: 800 }, { rotateY: `${180 * (progress.get() - 1)}deg` }],
  }));

  return (
    <View style={layout.fill}>
      <Animated.View aria-hidden style={[styles.face, StyleSheet.absoluteFill, frontStyle]}>
        <PersonaAvatar avatar={persona.avatar} size={PICTURE_SIZE} />
        <AppText variant="name" isCentered>
          {persona.pseudonym}
        </AppText>
      </Animated.View>
      <Animated.View style={[styles.face, styles.back, backStyle]}>
        <PersonaAvatar avatar={persona.avatar} photoUrl={identity?.photoUrl} size={PICTURE_SIZE} />
        <AppText testID="revealed-name" variant="name" isCentered>
          {identity?.realName}
        </AppText>
        <AppText variant="detail" tone="muted" isCentered>
          {persona.pseudonym}
        </AppText>
      </Animated.View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    face: {
      flexGrow: 1,
      minHeight: 240,
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      padding: 12,
      borderRadius: RADII.lg,
      backgroundColor: palette.card,
    },
    back: { backgroundColor: palette.accentSoft },
  });
