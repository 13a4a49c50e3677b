import type { Message } from '@carrel/common/entities/message';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { Icon } from '../../components/Icon';
import { useLanguage } from '../../contexts/LanguageContext';
import { joinDetails } from '../../utils/formatters';
import { MessageBubble } from './MessageBubble';
import type { TranslationResult } from './useMessageTranslations';

export interface ReceivedMessageProps {
  message: Message;
  partnerName: string;
  translationResult: TranslationResult | undefined;
  showsOriginal: boolean;
  onToggleOriginal: (messageId: string) => void;
}

/** The partner's text, translated where possible, with the toggle beside the bubble. */
export function ReceivedMessage({
  message,
  partnerName,
  translationResult,
  showsOriginal,
  onToggleOriginal,
}: ReceivedMessageProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const translation = message.translations[language] ?? translationResult?.text;
  const bubbleProps = { message, partnerName, isOwn: false };

  if (translation === undefined || translation === message.body || message.body === '')
    return <MessageBubble {...bubbleProps} />;
  if (translation === null)
    return <MessageBubble {...bubbleProps} note={t('translation.unavailable')} />;

  const modelLabel = message.modelLabel ?? translationResult?.modelLabel;
  const translatedProps = {
    translation,
    note: joinDetails([t('translation.translated'), modelLabel]),
  };
  return (
    <View style={styles.row}>
      <MessageBubble {...bubbleProps} {...(!showsOriginal && translatedProps)} />
      <AppPressable
        label={t(showsOriginal ? 'translation.showTranslation' : 'translation.showOriginal')}
        onPress={() => onToggleOriginal(message.id)}
        style={styles.toggle}
      >
        <Icon name="language" size={20} tone={showsOriginal ? 'muted' : 'accent'} />
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  toggle: { alignItems: 'center', alignSelf: 'flex-end' },
});
