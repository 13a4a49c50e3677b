import {
  MAX_TRANSLATION_BATCH_SIZE,
  translateMessagesEndpoint,
} from '@carrel/common/api/translations';
import { MINUTE_MS, SECOND_MS } from '@carrel/common/duration';
import type { Message } from '@carrel/common/entities/message';
import type { Language } from '@carrel/common/languages';
import { needsTranslation } from '@carrel/common/rules/translation';
import { useEffect, useRef, useState } from 'react';
import { useLanguage } from '../../contexts/LanguageContext';
import { useSession } from '../../contexts/SessionContext';
import { useIsInView } from '../../hooks/useIsInView';
import { useIsOnline } from '../../hooks/useIsOnline';
import { callEndpoint } from '../../services/apiClient';

const INITIAL_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface TranslationResult {
  /** Null when the translation failed. */
  text: string | null;
  modelLabel: string | null;
  /** A failed message is requested again once the thread's retry count exceeds this one. */
  retryCount: number;
}

/** By message id. */
export type TranslationResults = Record<string, TranslationResult>;

const NO_RESULTS: TranslationResults = {};

/** Never rejects: a failed request yields a failed result for each message. */
async function fetchResults(
  input: { connectionId: string; messageIds: string[]; language: Language },
  retryCount: number,
): Promise<TranslationResults> {
  const reply = await callEndpoint(translateMessagesEndpoint, input).catch(() => null);
  const modelLabel = reply?.modelLabel ?? null;
  return Object.fromEntries(
    input.messageIds.map((id) => [
      id,
      { text: reply?.translations[id] ?? null, modelLabel, retryCount },
    ]),
  );
}

/** Increments with exponential back-off for as long as `isEnabled` is true. */
function useRetryCount(isEnabled: boolean): number {
  const [retryCount, setRetryCount] = useState(0);
  useEffect(() => {
    if (!isEnabled) return;
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, INITIAL_RETRY_DELAY_MS * 2 ** retryCount);
    const timer = setTimeout(() => setRetryCount(retryCount + 1), delayMs);
    return () => clearTimeout(timer);
  }, [isEnabled, retryCount]);
  return retryCount;
}

/**
 * Requests missing translations, one batch at a time and newest first. The results are kept here
 * because older pages have no listener that would deliver the cached ones.
 */
export function useMessageTranslations(
  connectionId: string,
  messages: Message[],
): TranslationResults {
  const { userId } = useSession();
  const { language } = useLanguage();
  const isOnline = useIsOnline();
  const canRequest = useIsInView() && isOnline;
  const isRequesting = useRef(false);
  const [resultsByLanguage, setResultsByLanguage] = useState<Record<string, TranslationResults>>(
    {},
  );
  const results = resultsByLanguage[language] ?? NO_RESULTS;
  const retryCount = useRetryCount(
    canRequest && Object.values(results).some(({ text }) => text === null),
  );

  useEffect(() => {
    if (!canRequest || isRequesting.current) return;
    const isDue = (result?: TranslationResult) =>
      !result || (result.text === null && result.retryCount < retryCount);
    const messageIds = messages
      .filter(
        (message) => needsTranslation(message, userId, language) && isDue(results[message.id]),
      )
      .slice(-MAX_TRANSLATION_BATCH_SIZE)
      .map(({ id }) => id);
    if (messageIds.length === 0) return;
    isRequesting.current = true;
    void fetchResults({ connectionId, messageIds, language }, retryCount).then((newResults) => {
      isRequesting.current = false;
      setResultsByLanguage((current) => ({
        ...current,
        [language]: { ...current[language], ...newResults },
      }));
    });
    // `resultsByLanguage` restarts the effect when a reply for the previous language arrives.
  }, [
    canRequest,
    connectionId,
    language,
    messages,
    results,
    resultsByLanguage,
    retryCount,
    userId,
  ]);

  return results;
}
