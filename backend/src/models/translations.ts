import type { Message } from '@carrel/common/entities/message';
import type { Language } from '@carrel/common/languages';
import { needsTranslation } from '@carrel/common/rules/translation';
import type { BackendContext } from '../context';
import { getOwnConnection } from './connections';
import { readDocuments, runTransaction } from './database';
import { findLatestMessage, getMessages, syncPreview } from './messages';
import { consumeModelAllowance } from './modelAllowance';

/** Keeps the input and the output of one model call within the context window and the timeout. */
const MAX_BATCH_LENGTH = 8000;

interface TranslationRequest {
  connectionId: string;
  messageIds: string[];
  language: Language;
}

type TranslationEntry = [messageId: string, text: string];

function splitIntoBatches(messages: Message[]): Message[][] {
  const batches: Message[][] = [];
  let remainingLength = 0;
  for (const message of messages) {
    if (message.body.length > remainingLength) {
      batches.push([]);
      remainingLength = MAX_BATCH_LENGTH;
    }
    batches.at(-1)?.push(message);
    remainingLength -= message.body.length;
  }
  return batches;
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

  async function translateBatch(batch: Message[]): Promise<TranslationEntry[]> {
    await consumeModelAllowance(context, readerId, 'translation');
    const bodies = batch.map(({ body }) => body);
    const texts = await context.model.translateTexts(bodies, language);
    return cacheTranslations(request, toEntries(batch, texts), context.model.label);
  }

  const untranslated = messages.filter((message) => needsTranslation(message, readerId, language));
  const results = await Promise.allSettled(splitIntoBatches(untranslated).map(translateBatch));
  const successes = results.filter((result) => result.status === 'fulfilled');
  const failure = results.find((result) => result.status === 'rejected');
  if (failure && successes.length === 0) throw failure.reason;

  const cachedTexts = messages.map(({ translations }) => translations[language] ?? null);
  return Object.fromEntries([
    ...toEntries(messages, cachedTexts),
    ...successes.flatMap(({ value }) => value),
  ]);
}

function toEntries(messages: Message[], texts: (string | null)[]): TranslationEntry[] {
  return messages.flatMap(({ id }, index) => (texts[index] ? [[id, texts[index]]] : []));
}
