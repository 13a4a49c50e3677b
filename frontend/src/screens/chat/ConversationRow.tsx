import type { Connection } from '@carrel/common/entities/connection';
import { REVEAL_MESSAGE_COUNT } from '@carrel/common/limits';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { CountBadge } from '../../components/CountBadge';
import { PersonaAvatar } from '../../components/PersonaAvatar';
import { useLanguage } from '../../contexts/LanguageContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePartner } from '../../hooks/usePartner';
import { joinDetails } from '../../utils/formatters';
import { layout } from '../../utils/layout';
import { SPACING } from '../../utils/theme';
import { getMessageText } from './messageText';

interface ConversationRowProps {
  connection: Connection;
  unreadCount: number;
}

export const ConversationRow = memo(function ConversationRow({
  connection,
  unreadCount,
}: ConversationRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { language, formatRecentDate, formatFraction } = useLanguage();
  const partner = usePartner(connection);
  const { lastMessage, messageCount, revealedAt } = connection;
  const isActive = connection.state === 'active';
  const lastText =
    lastMessage && (lastMessage.translations[language] ?? getMessageText(t, lastMessage));
  const preview = isActive ? lastText : t('errors.connection_inactive');
  const progress =
    isActive &&
    !revealedAt &&
    formatFraction(Math.min(messageCount, REVEAL_MESSAGE_COUNT), REVEAL_MESSAGE_COUNT);

  return (
    <AppPressable
      label={joinDetails([
        partner.name,
        unreadCount > 0 && t('common.unread', { total: unreadCount }),
        preview,
        progress,
      ])}
      onPress={() => navigation.navigate('Chat', { connectionId: connection.id })}
      style={styles.row}
    >
      <PersonaAvatar avatar={partner.avatar} photoUrl={partner.photoUrl} size={52} />
      <View style={layout.fill}>
        <View style={layout.row}>
          <AppText variant="name" numberOfLines={1} style={layout.fill}>
            {partner.name}
          </AppText>
          {lastMessage && (
            <AppText variant="caption" tone="muted">
              {formatRecentDate(lastMessage.sentAt)}
            </AppText>
          )}
        </View>
        <View style={layout.row}>
          <AppText
            variant={unreadCount > 0 ? 'detailBold' : 'detail'}
            tone={unreadCount > 0 ? 'text' : 'muted'}
            numberOfLines={1}
            style={layout.fill}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
          {progress && (
            <AppText variant="caption" tone="accent">
              {progress}
            </AppText>
          )}
        </View>
      </View>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
});
