import type { AvatarDesign } from '@carrel/common/entities/avatar';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '../contexts/AppearanceContext';
import { AVATAR_FILLS, AVATAR_PATHS } from '../utils/avatarArt';
import { layout } from '../utils/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface PersonaAvatarProps {
  /** Null for a deleted user. */
  avatar: AvatarDesign | null;
  /** Replaces the avatar after a reveal. */
  photoUrl?: string | null;
  size?: number;
}

export function PersonaAvatar({ avatar, photoUrl, size = 48 }: PersonaAvatarProps) {
  const { t } = useTranslation();
  const { palette } = useAppearance();
  const dimensions = { width: size, height: size };
  if (photoUrl) {
    return (
      <Image
        accessibilityLabel={t('profile.photo')}
        source={{ uri: photoUrl }}
        style={[dimensions, { borderRadius: size / 2 }]}
      />
    );
  }
  const spokenName = avatar
    ? [
        t(`avatar.emoji.${avatar.emoji}`),
        t(`avatar.colour.${avatar.colour}`),
        t(`avatar.shape.${avatar.shape}`),
      ].join(', ')
    : t('chat.deletedUser');
  return (
    <View accessible role="img" aria-label={spokenName} style={dimensions}>
      <Svg {...dimensions} viewBox="0 0 100 100">
        <Path
          d={AVATAR_PATHS[avatar?.shape ?? 'circle']}
          fill={avatar ? AVATAR_FILLS[avatar.colour] : palette.border}
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, layout.centered]}>
        {avatar ? (
          <AppText
            allowFontScaling={false}
            isCentered
            style={{ fontSize: size * 0.5, lineHeight: size * 0.7 }}
          >
            {avatar.emoji}
          </AppText>
        ) : (
          <Icon name="person" size={size / 2} tone="muted" />
        )}
      </View>
    </View>
  );
}
