import type { Message } from '@carrel/common/entities/message';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { useLanguage } from '../../contexts/LanguageContext';
import { useSession } from '../../contexts/SessionContext';
import { announceToScreenReader } from '../../utils/announce';
import { MessageList } from './MessageList';
import { getMessageText } from './messageText';
import { useMessages } from './useMessages';
import { useMessageTranslations } from './useMessageTranslations';

/** Announces a received message when it arrives, and again when its translation does. */
function useNewMessageAnnouncement(latestMessage: Message | undefined, partnerName: string): void {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { language } = useLanguage();
  const previousMessage = useRef(latestMessage);
  useEffect(() => {
    const previous = previousMessage.current;
    const translation = latestMessage?.translations[language];
    const isNew =
      previous &&
      (previous.id !== latestMessage?.id || previous.translations[language] !== translation);
    previousMessage.current = latestMessage;
    if (isNew && latestMessage?.kind === 'text' && latestMessage.senderId !== userId) {
      announceToScreenReader(`${partnerName}: ${translation ?? getMessageText(t, latestMessage)}`);
    }
  }, [language, latestMessage, partnerName, t, userId]);
}

interface MessageThreadProps {
  connectionId: string;
  partnerName: string;
}

export const MessageThread = memo(function MessageThread({
  connectionId,
  partnerName,
}: MessageThreadProps) {
  const { userId } = useSession();
  const { messages, isLoading, olderPageError, loadOlderMessages } = useMessages(connectionId);
  const translationResults = useMessageTranslations(connectionId, messages);
  useNewMessageAnnouncement(messages.at(-1), partnerName);

  if (isLoading) return <LoadingState />;
  return (
    <MessageList
      messages={messages}
      translationResults={translationResults}
      userId={userId}
      partnerName={partnerName}
      header={olderPageError && <ErrorState error={olderPageError} onRetry={loadOlderMessages} />}
      onStartReached={loadOlderMessages}
    />
  );
});
