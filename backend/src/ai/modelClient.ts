import { ApiError } from '@carrel/common/api/endpoint';
import { z } from 'zod';
import type { ModelSettings } from '../settings';
import { logError } from '../utils/logError';
import { memoize } from '../utils/memoize';
import type { AiModel } from './model';

const EMBEDDING_TIMEOUT_MS = 15_000;

const embeddingReplySchema = z.object({
  data: z.tuple([z.object({ embedding: z.array(z.number()).min(1) })]),
});

export function createModelClient(settings: ModelSettings): AiModel {
  const getClient = memoize(async () => {
    const { OpenAI } = await import('openai');
    return new OpenAI({
      baseURL: settings.MODEL_URL,
      apiKey: settings.MODEL_API_KEY,
      maxRetries: 2,
    });
  });

  return {
    embeddingModelName: settings.EMBEDDING_MODEL,
    async embedText(text) {
      try {
        const client = await getClient();
        const reply = await client.embeddings.create(
          { model: settings.EMBEDDING_MODEL, input: text, encoding_format: 'float' },
          { timeout: EMBEDDING_TIMEOUT_MS },
        );
        return embeddingReplySchema.parse(reply).data[0].embedding;
      } catch (error) {
        logError('embedText', error);
        throw new ApiError('model_unavailable');
      }
    },
  };
}
