import { ACHIEVEMENTS, type Achievement } from '@carrel/common/achievements';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { useAppearance } from '../../contexts/AppearanceContext';
import { AVATAR_PATHS } from '../../utils/avatarArt';
import { layout } from '../../utils/layout';
import { ART_BY_REASON } from './reasonArt';

const PATHS_BY_TIER = [AVATAR_PATHS.circle, AVATAR_PATHS.hexagon, AVATAR_PATHS.flower];

interface MedalProps {
  achievement: Achievement;
  isLocked?: boolean;
  size: number;
}

/** Decorative. The colour shows the XP source, and the shape shows the tier. */
export function Medal({ achievement, isLocked, size }: MedalProps) {
  const { palette, scheme } = useAppearance();
  const { icon, fill } = ART_BY_REASON[achievement.reason];
  const tiers = ACHIEVEMENTS.filter(({ reason }) => reason === achievement.reason);
  const path = PATHS_BY_TIER[tiers.indexOf(achievement)];
  // The fills are light in both schemes, so the icon is dark in both.
  const darkTone = scheme === 'dark' ? 'background' : 'text';
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={path} fill={isLocked ? palette.border : fill} />
        <Path
          d={path}
          fill="none"
          stroke={palette.card}
          strokeWidth={3}
          transform="translate(9 9) scale(0.82)"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.centered]}>
        <Icon name={icon} size={size * 0.42} tone={isLocked ? 'muted' : darkTone} />
      </View>
    </View>
  );
}
