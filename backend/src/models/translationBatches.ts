import type { Language } from '@carrel/common/languages';
import type { BackendContext } from '../context';
import { consumeModelAllowance } from './modelAllowance';

/** Keeps the input and the output of one model call within the context window and the timeout. */
const MAX_BATCH_LENGTH = 8000;

interface SourceText {
  id: string;
  body: string;
}

interface BatchRequest {
  /** The person whose model allowance is used. */
  readerId: string;
  sources: SourceText[];
  language: Language;
}

export type TranslationEntry = [sourceId: string, text: string];

export function toEntries(sources: SourceText[], texts: (string | null)[]): TranslationEntry[] {
  return sources.flatMap(({ id }, index) => (texts[index] ? [[id, texts[index]]] : []));
}

function splitIntoBatches(sources: SourceText[]): SourceText[][] {
  const batches: SourceText[][] = [];
  let remainingLength = 0;
  for (const source of sources) {
    if (source.body.length > remainingLength) {
      batches.push([]);
      remainingLength = MAX_BATCH_LENGTH;
    }
    batches.at(-1)?.push(source);
    remainingLength -= source.body.length;
  }
  return batches;
}

/** Omits the sources that could not be translated. Rejects only if every model call fails. */
export async function translateInBatches(
  context: BackendContext,
  { readerId, sources, language }: BatchRequest,
): Promise<TranslationEntry[]> {
  async function translateBatch(batch: SourceText[]): Promise<TranslationEntry[]> {
    await consumeModelAllowance(context, readerId, 'translation');
    const bodies = batch.map(({ body }) => body);
    return toEntries(batch, await context.model.translateTexts(bodies, language));
  }

  const results = await Promise.allSettled(splitIntoBatches(sources).map(translateBatch));
  const successes = results.filter((result) => result.status === 'fulfilled');
  const failure = results.find((result) => result.status === 'rejected');
  if (failure && successes.length === 0) throw failure.reason;
  return successes.flatMap(({ value }) => value);
}
