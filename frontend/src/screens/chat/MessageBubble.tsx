import type { Message } from '@carrel/common/entities/message';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useLanguage } from '../../contexts/LanguageContext';
import { useStyles } from '../../hooks/useStyles';
import { joinDetails } from '../../utils/formatters';
import { RADII, SPACING, type Palette } from '../../utils/theme';
import { getMessageText } from './messageText';

interface MessageBubbleProps {
  message: Message;
  isOwn: boolean;
  partnerName: string;
  /** Displayed instead of the message's body. */
  translation?: string;
  /** Precedes the time in the footnote. */
  note?: string;
}

export function MessageBubble({
  message,
  isOwn,
  partnerName,
  translation,
  note,
}: MessageBubbleProps) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const styles = useStyles(createStyles);
  const text = translation ?? getMessageText(t, message);
  const isSent = message.status === 'sent';
  const footnote = joinDetails([
    note,
    isSent && formatDate(message.sentAt, 'time'),
    isOwn && t(`chat.status.${message.status}`),
  ]);
  const isFilled = isOwn && isSent;

  return (
    <View
      testID="message"
      accessible
      role="article"
      aria-label={joinDetails([isOwn ? t('tabs.You') : partnerName, text, footnote])}
      style={[styles.bubble, isOwn ? styles.own : styles.received, isFilled && styles.filled]}
    >
      <AppText selectable isUserText tone={isFilled ? 'onAccent' : 'text'}>
        {text}
      </AppText>
      <AppText variant="caption" tone={isFilled ? 'onAccent' : 'muted'} style={styles.footnote}>
        {footnote}
      </AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '82%',
      paddingHorizontal: 12,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.lg,
    },
    own: {
      alignSelf: 'flex-end',
      borderBottomEndRadius: RADII.xs,
      backgroundColor: palette.accentSoft,
    },
    filled: { backgroundColor: palette.accent },
    received: {
      alignSelf: 'flex-start',
      borderBottomStartRadius: RADII.xs,
      backgroundColor: palette.card,
    },
    footnote: { alignSelf: 'flex-end' },
  });
