import type { Language } from '@carrel/common/languages';
import { needsTranslation } from '@carrel/common/rules/translation';
import type { BackendContext } from '../context';
import { getOwnConnection } from './connections';
import { readDocuments, runTransaction } from './database';
import { findLatestMessage, getMessages, syncPreview } from './messages';
import { toEntries, translateInBatches, type TranslationEntry } from './translationBatches';

interface TranslationRequest {
  connectionId: string;
  messageIds: string[];
  language: Language;
}

/** Returns the stored entries. It skips a message that was purged during the model call. */
async function cacheTranslations(
  { connectionId, language }: TranslationRequest,
  entries: TranslationEntry[],
  modelLabel: string | null,
): Promise<TranslationEntry[]> {
  if (entries.length === 0) return [];
  const messages = getMessages(connectionId);
  const storedEntries = await runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...entries.map(([id]) => messages.doc(id)));
    const validEntries = entries.filter((_entry, index) => snapshots[index]?.data()?.body);
    for (const [id, text] of validEntries)
      transaction.update(messages.doc(id), { [`translations.${language}`]: text, modelLabel });
    return validEntries;
  });
  const latestMessage = await findLatestMessage(connectionId);
  if (storedEntries.some(([id]) => id === latestMessage?.id)) await syncPreview(connectionId);
  return storedEntries;
}

/** Returns cached and new translations by message id. Rejects only if every model call fails. */
export async function translateMessages(
  context: BackendContext,
  readerId: string,
  request: TranslationRequest,
): Promise<Record<string, string>> {
  const { connectionId, messageIds, language } = request;
  await getOwnConnection(readerId, connectionId);
  const messages = await readDocuments(
    [...new Set(messageIds)].map((id) => getMessages(connectionId).doc(id)),
  );

  const sources = messages.filter((message) => needsTranslation(message, readerId, language));
  const newEntries = await translateInBatches(context, { readerId, sources, language });
  const cachedTexts = messages.map(({ translations }) => translations[language] ?? null);
  return Object.fromEntries([
    ...toEntries(messages, cachedTexts),
    ...(await cacheTranslations(request, newEntries, context.model.label)),
  ]);
}
