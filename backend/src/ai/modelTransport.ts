import { ApiError } from '@carrel/common/api/endpoint';
import { once } from 'node:events';
import type { OpenAI } from 'openai';
import { z } from 'zod';
import type { ModelSettings } from '../settings';
import { logError } from '../utils/logError';
import { memoize } from '../utils/memoize';

/** Retries by the SDK, after a network error, a 429 or a 5xx status. It honours Retry-After. */
const MAX_HTTP_RETRY_COUNT = 2;

// The first character of a chat template token, such as <|im_start|>, <end_of_turn> or [INST].
const CONTROL_TOKEN_START =
  /<(?=[|｜]\w|\w+\|>|\/?(?:s|bos|eos|(?:start|end)_of_\w+)>)|\[(?=\/?(?:INST|SYSTEM_PROMPT)\])/g;

export interface ModelTimeouts {
  embeddingMs: number;
  completionMs: number;
}

export interface ChatPrompt {
  messages: { role: 'system' | 'user' | 'assistant'; content: string }[];
  temperature: number;
  maxTokenCount: number;
}

export interface JsonPrompt<Reply> extends Omit<ChatPrompt, 'messages'> {
  name: string;
  /** Must contain no text that a user wrote. */
  instructions: string;
  /** Sent as JSON in the user message, where a string cannot escape from its field. */
  data: object;
  /** Limit string lengths with `refine`: llama.cpp rejects a schema with a large `maxLength`. */
  replySchema: z.ZodType<Reply>;
}

const embeddingReplySchema = z.object({
  data: z.tuple([z.object({ embedding: z.array(z.number()).min(1) })]),
});

const completionReplySchema = z.object({
  choices: z.tuple([z.object({ message: z.object({ content: z.string() }) })]),
});

/** Servers tokenize the rendered template, so a literal token in a text would start a new turn. */
function escapeControlTokens(text: string): string {
  return text.replace(CONTROL_TOKEN_START, '$& ');
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, 'abort');
  throw new DOMException('The model request exceeded its timeout.', 'TimeoutError');
}

/** Sampling is random, so a second attempt often yields valid output. */
async function retryInvalidOutput<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof z.ZodError) return request();
    throw error;
  }
}

/** Uses only the part of the OpenAI protocol that Ollama, llama.cpp and vLLM all implement. */
export function createModelTransport(settings: ModelSettings, timeouts: ModelTimeouts) {
  const getClient = memoize(async () => {
    const { OpenAI } = await import('openai');
    return new OpenAI({
      baseURL: settings.MODEL_URL,
      apiKey: settings.MODEL_API_KEY,
      maxRetries: MAX_HTTP_RETRY_COUNT,
      // The SDK would log malformed stream chunks, which can quote a user's text.
      logLevel: 'off',
    });
  });

  /** The SDK's own timeout covers neither the response body nor a Retry-After delay. */
  async function runWithTimeout<Result>(
    operation: string,
    timeoutMs: number,
    request: (client: OpenAI, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const client = await getClient();
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await Promise.race([
        rejectOnAbort(controller.signal),
        request(client, controller.signal),
      ]);
    } catch (error) {
      logError(operation, error);
      throw new ApiError('model_unavailable');
    } finally {
      clearTimeout(timer);
    }
  }

  function buildRequestBody({ messages, temperature, maxTokenCount }: ChatPrompt) {
    return {
      model: settings.CHAT_MODEL,
      messages: messages.map(({ role, content }) => ({
        role,
        content: escapeControlTokens(content),
      })),
      temperature,
      // Ollama documents `max_tokens` but not its successor, `max_completion_tokens`.
      max_tokens: maxTokenCount,
    };
  }

  function requestEmbedding(text: string): Promise<number[]> {
    return runWithTimeout('requestEmbedding', timeouts.embeddingMs, async (client, signal) => {
      const reply = await client.embeddings.create(
        { model: settings.EMBEDDING_MODEL, input: text, encoding_format: 'float' },
        { signal },
      );
      return embeddingReplySchema.parse(reply).data[0].embedding;
    });
  }

  function requestJson<Reply>(prompt: JsonPrompt<Reply>): Promise<Reply> {
    const { name, instructions, data, replySchema } = prompt;
    const schema = z.toJSONSchema(replySchema);
    const messages: ChatPrompt['messages'] = [
      // `response_format` constrains sampling but is not shown to the model.
      {
        role: 'system',
        content: `${instructions}\nReply with JSON only, in this schema: ${JSON.stringify(schema)}`,
      },
      { role: 'user', content: JSON.stringify(data) },
    ];
    const body = {
      ...buildRequestBody({ ...prompt, messages }),
      response_format: { type: 'json_schema', json_schema: { name, schema, strict: true } },
    } as const;
    return runWithTimeout(name, timeouts.completionMs, (client, signal) =>
      retryInvalidOutput(async () => {
        const reply = await client.chat.completions.create(body, { signal });
        const { content } = completionReplySchema.parse(reply).choices[0].message;
        return replySchema.parse(JSON.parse(content));
      }),
    );
  }

  /** Passes each piece of the reply to `onDelta` as it arrives, and returns the whole reply. */
  function streamText(prompt: ChatPrompt, onDelta: (delta: string) => void): Promise<string> {
    return runWithTimeout('streamText', timeouts.completionMs, async (client, signal) => {
      const body = { ...buildRequestBody(prompt), stream: true } as const;
      let text = '';
      let finishReason: string | null = null;
      for await (const { choices } of await client.chat.completions.create(body, { signal })) {
        const delta = choices[0]?.delta.content ?? '';
        finishReason ??= choices[0]?.finish_reason ?? null;
        text += delta;
        if (delta) onDelta(delta);
      }
      if (finishReason !== 'stop' || text.trim() === '')
        throw new Error(
          `The stream ended with finish_reason ${finishReason} and length ${text.length}.`,
        );
      return text;
    });
  }

  return { requestEmbedding, requestJson, streamText };
}
