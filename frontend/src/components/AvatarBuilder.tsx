import {
  AVATAR_COLOURS,
  AVATAR_EMOJI,
  AVATAR_SHAPES,
  type AvatarDesign,
} from '@carrel/common/entities/avatar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStyles } from '../hooks/useStyles';
import { AVATAR_FILLS, AVATAR_PATHS } from '../utils/avatarArt';
import { layout } from '../utils/layout';
import { RADII, type Palette } from '../utils/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { PersonaAvatar } from './PersonaAvatar';
import { Section } from './Section';

interface OptionGridProps<Option> {
  caption: string;
  options: readonly Option[];
  value: Option;
  getLabel: (option: Option) => string;
  renderOption: (option: Option) => ReactNode;
  onChange: (option: Option) => void;
}

function OptionGrid<Option extends string>({
  caption,
  options,
  value,
  getLabel,
  renderOption,
  onChange,
}: OptionGridProps<Option>) {
  const styles = useStyles(createStyles);
  return (
    <Section caption={caption}>
      <View role="radiogroup" aria-label={caption} style={styles.grid}>
        {options.map((option) => (
          <AppPressable
            key={option}
            role="radio"
            aria-checked={option === value}
            label={getLabel(option)}
            onPress={() => onChange(option)}
            style={[styles.option, option === value && styles.selectedOption]}
          >
            {renderOption(option)}
          </AppPressable>
        ))}
      </View>
    </Section>
  );
}

function Swatch({ shape, colour }: Pick<AvatarDesign, 'shape' | 'colour'>) {
  return (
    <Svg width={32} height={32} viewBox="0 0 100 100">
      <Path d={AVATAR_PATHS[shape]} fill={AVATAR_FILLS[colour]} />
    </Svg>
  );
}

interface AvatarBuilderProps {
  avatar: AvatarDesign;
  onChange: (avatar: AvatarDesign) => void;
  /** Rendered below the preview. */
  children: ReactNode;
}

export function AvatarBuilder({ avatar, onChange, children }: AvatarBuilderProps) {
  const { t } = useTranslation();
  return (
    <>
      <View style={layout.centered}>
        <PersonaAvatar avatar={avatar} size={96} />
        {children}
      </View>
      <OptionGrid
        caption={t('avatar.shapeCaption')}
        options={AVATAR_SHAPES}
        value={avatar.shape}
        getLabel={(shape) => t(`avatar.shape.${shape}`)}
        renderOption={(shape) => <Swatch shape={shape} colour={avatar.colour} />}
        onChange={(shape) => onChange({ ...avatar, shape })}
      />
      <OptionGrid
        caption={t('avatar.colourCaption')}
        options={AVATAR_COLOURS}
        value={avatar.colour}
        getLabel={(colour) => t(`avatar.colour.${colour}`)}
        renderOption={(colour) => <Swatch shape="circle" colour={colour} />}
        onChange={(colour) => onChange({ ...avatar, colour })}
      />
      <OptionGrid
        caption={t('avatar.emojiCaption')}
        options={AVATAR_EMOJI}
        value={avatar.emoji}
        getLabel={(emoji) => t(`avatar.emoji.${emoji}`)}
        renderOption={(emoji) => (
          <AppText variant="title" allowFontScaling={false}>
            {emoji}
          </AppText>
        )}
        onChange={(emoji) => onChange({ ...avatar, emoji })}
      />
    </>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    option: {
      width: '20%',
      height: 48,
      alignItems: 'center',
      borderRadius: RADII.md,
      borderWidth: 2,
      borderColor: 'transparent',
    },
    selectedOption: { borderColor: palette.accent, backgroundColor: palette.accentSoft },
  });
