import type { Message } from '@carrel/common/entities/message';
import { memo } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useLiveData } from '../../hooks/useLiveData';
import { getRecentMessagesSource } from '../../services/messages';

interface ChatPrefetchProps {
  connectionId: string;
  lastMessageId: string | undefined;
}

/** Stores a chat's latest page before it is opened, so that it shows at once, offline too. */
export const ChatPrefetch = memo(function ChatPrefetch({
  connectionId,
  lastMessageId,
}: ChatPrefetchProps) {
  const { storage } = useSession();
  const source = getRecentMessagesSource(connectionId);
  const isUpToDate =
    lastMessageId === undefined ||
    storage.read<Message[]>(source.key)?.some(({ id }) => id === lastMessageId);
  useLiveData(isUpToDate ? null : source);
  return null;
});
