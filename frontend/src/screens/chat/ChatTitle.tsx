import type { Connection } from '@carrel/common/entities/connection';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { PersonaAvatar } from '../../components/PersonaAvatar';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePartner } from '../../hooks/usePartner';
import { layout } from '../../utils/layout';

// Below this window width, the name gets the role's line instead of being cut.
const MIN_SINGLE_LINE_WIDTH = 360;

export function ChatTitle({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId, name, avatar, photoUrl, persona } = usePartner(connection);
  const isNarrow = useWindowDimensions().width < MIN_SINGLE_LINE_WIDTH;
  return (
    <AppPressable
      testID="chat-title"
      label={name}
      accessibilityHint={t('profile.title')}
      onPress={() => navigation.navigate('Person', { userId })}
      style={layout.row}
    >
      <PersonaAvatar avatar={avatar} photoUrl={photoUrl} size={36} />
      <View style={layout.fill}>
        <AppText variant="name" numberOfLines={isNarrow ? 2 : 1}>
          {name}
        </AppText>
        {persona && !isNarrow && (
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {t(`roles.${persona.role}`)}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}
