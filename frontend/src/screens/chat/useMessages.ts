import type { Message } from '@carrel/common/entities/message';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { useOutbox } from '../../contexts/OutboxContext';
import { useLiveData } from '../../hooks/useLiveData';
import {
  fetchMessagesBefore,
  getRecentMessagesSource,
  MESSAGE_PAGE_SIZE,
} from '../../services/messages';
import { buildThread, mergeLatestPage } from './messageHistory';

/** A chat's messages, oldest first: paged history, the live page and the outbox. */
export function useMessages(connectionId: string) {
  const outbox = useOutbox();
  const outboxMessages = useSyncExternalStore(outbox.subscribe, outbox.getMessages);
  const latestPage = useLiveData(getRecentMessagesSource(connectionId));
  const [mergedPage, setMergedPage] = useState(latestPage);
  const [history, setHistory] = useState(latestPage ?? []);
  const [firstMessageId, setFirstMessageId] = useState<string>();

  if (latestPage && latestPage !== mergedPage) {
    setMergedPage(latestPage);
    setHistory(mergeLatestPage(history, latestPage));
  }

  const olderPage = useMutation({
    mutationFn: fetchMessagesBefore,
    onSuccess(page: Message[], cursor: Message) {
      if (page.length < MESSAGE_PAGE_SIZE) setFirstMessageId((page.at(-1) ?? cursor).id);
      setHistory((current) => (current.at(-1)?.id === cursor.id ? [...current, ...page] : current));
    },
  });

  const oldestMessage = history.at(-1);
  const hasOlderMessages =
    history.length >= MESSAGE_PAGE_SIZE && oldestMessage?.id !== firstMessageId;
  const messages = useMemo(
    () =>
      buildThread(
        history,
        outboxMessages.filter((message) => message.connectionId === connectionId),
      ),
    [history, outboxMessages, connectionId],
  );

  return {
    messages,
    isLoading: latestPage === undefined && messages.length === 0,
    hasOlderMessages,
    olderPageError: olderPage.error,
    loadOlderMessages: () => {
      if (oldestMessage && hasOlderMessages && !olderPage.isPending)
        olderPage.mutate(oldestMessage);
    },
  };
}
