import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useLanguage } from '../../contexts/LanguageContext';
import { SPACING } from '../../utils/theme';
import { FailedMessageActions } from './FailedMessageActions';
import { MessageBubble } from './MessageBubble';
import { getMessageText } from './messageText';
import { ReceivedMessage, type ReceivedMessageProps } from './ReceivedMessage';

interface MessageRowProps extends ReceivedMessageProps {
  isOwn: boolean;
  startsDay: boolean;
}

export const MessageRow = memo(function MessageRow({
  isOwn,
  startsDay,
  ...props
}: MessageRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const { message, partnerName } = props;
  const isText = message.kind === 'text';
  return (
    <View style={styles.row}>
      {startsDay && (
        <AppText variant="detailBold" tone="muted" isCentered style={styles.separator}>
          {formatDate(message.sentAt, 'date')}
        </AppText>
      )}
      {isText && isOwn && <MessageBubble isOwn message={message} partnerName={partnerName} />}
      {isText && !isOwn && <ReceivedMessage {...props} />}
      {!isText && (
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
