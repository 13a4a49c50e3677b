import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../contexts/AppearanceContext';
import { useLanguage } from '../contexts/LanguageContext';
import type { Tone } from '../utils/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON = /^(chevron-(back|forward)|arrow-(back|forward)|send|log-out|exit)/;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 24, tone = 'text' }: IconProps) {
  const { palette } = useAppearance();
  const isMirrored = useLanguage().direction === 'rtl' && DIRECTIONAL_ICON.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={palette[tone]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
