import type { Message } from '@carrel/common/entities/message';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { isSameDay } from '../../utils/formatters';
import { MessageRow } from './MessageRow';

const SCROLL_BEHAVIOUR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  /** Oldest first. */
  messages: Message[];
  userId: string;
  partnerName: string;
  header: ReactElement | null;
  onStartReached: () => void;
}

export function MessageList({
  messages,
  userId,
  partnerName,
  header,
  onStartReached,
}: MessageListProps) {
  function renderMessage({ item: message, index }: ListRenderItemInfo<Message>) {
    const previous = messages[index - 1];
    const startsDay =
      message.status === 'sent' && !(previous && isSameDay(previous.sentAt, message.sentAt));
    return (
      <MessageRow
        message={message}
        isOwn={message.senderId === userId}
        partnerName={partnerName}
        startsDay={startsDay}
      />
    );
  }

  return (
    <FlashList
      testID="message-list"
      tabIndex={0}
      data={messages}
      keyExtractor={(message) => message.id}
      getItemType={(message) => message.kind}
      renderItem={renderMessage}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={SCROLL_BEHAVIOUR}
      onStartReached={onStartReached}
      onStartReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
    />
  );
}
