import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AVATAR_FILLS } from '../../utils/avatarArt';
import { layout } from '../../utils/layout';
import { useRevealProgress } from './useRevealProgress';

const DURATION_MS = 1400;
const COLOURS = Object.values(AVATAR_FILLS).flatMap((colour) => [colour, colour, colour, colour]);
// The golden angle spreads the pieces evenly without a random generator.
const ANGLE_STEP_RADIANS = 2.39996;

interface PieceProps {
  index: number;
  colour: string;
  progress: SharedValue<number>;
}

function Piece({ index, colour, progress }: PieceProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const distance = progress.get() * (230 + (index % 5) * 20);
    return {
      opacity: interpolate(progress.get(), [0, 0.3, 0.5, 1], [0, 0, 1, 1]),
      transform: [
        { translateX: 0.6 * distance * Math.cos(index * ANGLE_STEP_RADIANS) },
        { translateY: distance * Math.sin(index * ANGLE_STEP_RADIANS) },
        { rotate: `${progress.get() * index * 47}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor: colour }, animatedStyle]} />;
}

export function Confetti() {
  const progress = useRevealProgress(true, DURATION_MS);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, layout.centered]}>
      {COLOURS.map((colour, index) => (
        <Piece key={index} index={index} colour={colour} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', width: 8, height: 14, borderRadius: 3 },
});
