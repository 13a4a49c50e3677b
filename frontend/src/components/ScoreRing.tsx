import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '../contexts/AppearanceContext';
import { useLanguage } from '../contexts/LanguageContext';
import { layout } from '../utils/layout';
import { AppText } from './AppText';

const RING_PATH = 'M26 3a23 23 0 0 1 0 46a23 23 0 0 1 0-46';
const RING_LENGTH = 2 * Math.PI * 23;

export function ScoreRing({ score, max = 100 }: { score: number; max?: number }) {
  const { palette } = useAppearance();
  const { formatNumber } = useLanguage();
  return (
    <View>
      <Svg width={52} height={52} fill="none" strokeWidth={4}>
        <Path d={RING_PATH} stroke={palette.border} />
        <Path
          d={RING_PATH}
          stroke={palette.accent}
          strokeLinecap="round"
          strokeDasharray={[(RING_LENGTH * score) / max, RING_LENGTH]}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.centered]}>
        <AppText variant="name" maxFontSizeMultiplier={1.2}>
          {formatNumber(score)}
        </AppText>
      </View>
    </View>
  );
}
