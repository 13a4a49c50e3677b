import type { Connection } from '@carrel/common/entities/connection';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { PersonaAvatar } from '../../components/PersonaAvatar';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePartner } from '../../hooks/usePartner';
import { layout } from '../../utils/layout';

export function ChatTitle({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId, name, avatar, photoUrl, persona } = usePartner(connection);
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
        <AppText variant="name" numberOfLines={1}>
          {name}
        </AppText>
        {persona && (
          <AppText variant="caption" tone="muted" numberOfLines={1}>
            {t(`roles.${persona.role}`)}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}
