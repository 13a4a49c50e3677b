import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { PersonaAvatar } from '../../components/PersonaAvatar';
import { useAppearance } from '../../contexts/AppearanceContext';
import { AVATAR_FILLS } from '../../utils/avatarArt';

const WIDTH = 288;
const HEIGHT = 232;

/** Two avatars at neighbouring library desks, with a message passing over the partition. */
export function LandingArtwork() {
  const { palette } = useAppearance();
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d="M8 104a64 64 0 0 1 128 0v96H8Z" fill={palette.accentSoft} />
        <Path d="M152 104a64 64 0 0 1 128 0v96H152Z" fill={palette.card} />
        <Path d="M72 40v26M216 40v26" stroke={palette.text} strokeWidth={2} />
        <Circle cx={72} cy={81} r={5} fill={AVATAR_FILLS.yellow} />
        <Circle cx={216} cy={81} r={5} fill={AVATAR_FILLS.yellow} />
        <Path d="M56 80a16 16 0 0 1 32 0ZM200 80a16 16 0 0 1 32 0Z" fill={palette.text} />
        <Path
          d="M128 6h32a17 17 0 0 1 0 34h-26l-14 11 2-12a17 17 0 0 1 6-33Z"
          fill={palette.accent}
        />
        {[131, 144, 157].map((x) => (
          <Circle key={x} cx={x} cy={23} r={3.5} fill={palette.onAccent} />
        ))}
        <Rect x={14} y={166} width={8} height={34} rx={2} fill={AVATAR_FILLS.red} />
        <Rect x={23} y={173} width={7} height={27} rx={2} fill={AVATAR_FILLS.blue} />
        <Rect x={257} y={171} width={7} height={29} rx={2} fill={AVATAR_FILLS.green} />
        <Rect x={265} y={163} width={9} height={37} rx={2} fill={AVATAR_FILLS.orange} />
        <Path
          d="M4 203h280M28 203v25M260 203v25"
          stroke={palette.text}
          strokeWidth={7}
          strokeLinecap="round"
        />
      </Svg>
      <View style={styles.avatars}>
        <PersonaAvatar size={76} avatar={{ shape: 'flower', colour: 'teal', emoji: '🦉' }} />
        <PersonaAvatar size={76} avatar={{ shape: 'hexagon', colour: 'purple', emoji: '🦊' }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { width: WIDTH, height: HEIGHT },
  avatars: {
    position: 'absolute',
    top: 116,
    width: WIDTH,
    flexDirection: 'row',
    justifyContent: 'space-around',
  },
});
