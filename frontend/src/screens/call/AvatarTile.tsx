import type { AvatarDesign } from '@carrel/common/entities/avatar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { PersonaAvatar } from '../../components/PersonaAvatar';
import { AVATAR_FILLS } from '../../utils/avatarArt';
import { layout } from '../../utils/layout';
import { RADII } from '../../utils/theme';

const AVATAR_SIZE = 128;
const PULSE_SCALE = 1.15;
const PULSE_DURATION_MS = 900;

interface AvatarTileProps {
  avatar: AvatarDesign | null;
  photoUrl: string | null;
  isPulsing: boolean;
}

/** An avatar inside rings of its own colour. */
export function AvatarTile({ avatar, photoUrl, isPulsing }: AvatarTileProps) {
  const tint = { backgroundColor: AVATAR_FILLS[avatar?.colour ?? 'grey'] };
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    const timing = { duration: PULSE_DURATION_MS };
    scale.set(isPulsing ? withRepeat(withTiming(PULSE_SCALE, timing), -1, true) : withTiming(1));
  }, [isPulsing, scale]);

  return (
    <View style={[layout.fill, layout.centered]}>
      <View style={[StyleSheet.absoluteFill, styles.backdrop, tint]} />
      <Animated.View style={[styles.ring, styles.outerRing, tint, pulseStyle]} />
      <Animated.View style={[styles.ring, styles.innerRing, tint, pulseStyle]} />
      <PersonaAvatar avatar={avatar} photoUrl={photoUrl} size={AVATAR_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { opacity: 0.1 },
  ring: { position: 'absolute', aspectRatio: 1, borderRadius: RADII.round, opacity: 0.16 },
  innerRing: { width: AVATAR_SIZE * 1.5 },
  outerRing: { width: AVATAR_SIZE * 2 },
});
