import type { Message } from '@carrel/common/entities/message';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useLanguage } from '../../contexts/LanguageContext';
import { SPACING } from '../../utils/theme';
import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';
import { getMessageText } from './messageText';

interface MessageRowProps {
  message: Message;
  isOwn: boolean;
  partnerName: string;
  startsDay: boolean;
}

export const MessageRow = memo(function MessageRow({ startsDay, ...props }: MessageRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const { message } = props;
  return (
    <View style={styles.row}>
      {startsDay && (
        <AppText variant="detailBold" tone="muted" isCentered style={styles.separator}>
          {formatDate(message.sentAt, 'date')}
        </AppText>
      )}
      {message.kind === 'text' ? (
        <MessageBubble {...props} />
      ) : (
        <AppText variant="detail" tone="muted" isCentered style={styles.separator}>
          {getMessageText(t, message)}
        </AppText>
      )}
      {message.status === 'failed' && <FailedMessageActions message={message} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 12, paddingVertical: 2 },
  separator: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.md },
});
