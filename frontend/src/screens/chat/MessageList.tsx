import type { Message } from '@carrel/common/entities/message';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useReducer, useRef, type ReactElement } from 'react';
import { isSameDay } from '../../utils/formatters';
import { toggleItem } from '../../utils/toggleItem';
import { MessageRow } from './MessageRow';
import { useEndAnchor } from './useEndAnchor';
import type { TranslationResults } from './useMessageTranslations';

const SCROLL_BEHAVIOUR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  /** Oldest first. */
  messages: Message[];
  translationResults: TranslationResults;
  userId: string;
  partnerName: string;
  header: ReactElement | null;
  onStartReached: () => void;
}

export function MessageList({
  messages,
  translationResults,
  userId,
  partnerName,
  header,
  onStartReached,
}: MessageListProps) {
  // Kept here because the list recycles rows, and with them their state.
  const [idsShowingOriginal, toggleOriginal] = useReducer(toggleItem<string>, []);

  const listRef = useRef<FlashListRef<Message>>(null);
  const endAnchorProps = useEndAnchor(listRef);
  const lastMessage = messages.at(-1);
  const pendingId = lastMessage?.status === 'pending' ? lastMessage.id : undefined;
  useEffect(() => {
    // One's own new message comes into view even from far up the history.
    if (pendingId) listRef.current?.scrollToEnd({ animated: false });
  }, [pendingId]);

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
        translationResult={translationResults[message.id]}
        showsOriginal={idsShowingOriginal.includes(message.id)}
        onToggleOriginal={toggleOriginal}
      />
    );
  }

  return (
    <FlashList
      {...endAnchorProps}
      ref={listRef}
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
