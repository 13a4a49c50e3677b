import type { Message } from '@carrel/common/entities/message';

/**
 * Joins the live page to the older messages already loaded; both are newest first. If they do not
 * overlap, messages may be missing between them, so the older ones are dropped and paged in again.
 */
export function mergeLatestPage(history: Message[], latestPage: Message[]): Message[] {
  const overlapIndex = history.findIndex(({ id }) => id === latestPage.at(-1)?.id);
  return overlapIndex === -1 ? latestPage : [...latestPage, ...history.slice(overlapIndex + 1)];
}

/** Returns the thread oldest first: the server's order, then the unsent messages. */
export function buildThread(history: Message[], unsentMessages: Message[]): Message[] {
  const remainingUnsent = unsentMessages.filter(
    (unsent) => !history.some(({ id, status }) => id === unsent.id && status === 'sent'),
  );
  const stored = history.filter((message) => !remainingUnsent.some(({ id }) => id === message.id));
  return [...stored.reverse(), ...remainingUnsent];
}
