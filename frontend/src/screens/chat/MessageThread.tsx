import type { Message } from '@carrel/common/entities/message';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { useSession } from '../../contexts/SessionContext';
import { announceToScreenReader } from '../../utils/announce';
import { MessageList } from './MessageList';
import { getMessageText } from './messageText';
import { useMessages } from './useMessages';

function useNewMessageAnnouncement(latestMessage: Message | undefined, partnerName: string): void {
  const { t } = useTranslation();
  const { userId } = useSession();
  const previousId = useRef(latestMessage?.id);
  useEffect(() => {
    const isNew = previousId.current !== undefined && previousId.current !== latestMessage?.id;
    previousId.current = latestMessage?.id;
    if (isNew && latestMessage?.kind === 'text' && latestMessage.senderId !== userId) {
      announceToScreenReader(`${partnerName}: ${getMessageText(t, latestMessage)}`);
    }
  }, [latestMessage, partnerName, t, userId]);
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
  useNewMessageAnnouncement(messages.at(-1), partnerName);

  if (isLoading) return <LoadingState />;
  return (
    <MessageList
      messages={messages}
      userId={userId}
      partnerName={partnerName}
      header={olderPageError && <ErrorState error={olderPageError} onRetry={loadOlderMessages} />}
      onStartReached={loadOlderMessages}
    />
  );
});
