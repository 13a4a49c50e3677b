import express, { type Response } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { LOOPBACK_HOST } from '../../dev/addresses';
import { embedText } from '../../dev/model/embedText';

interface ModelRequestBody {
  model: string;
  input?: string;
  messages?: { role: string; content: string }[];
  [field: string]: unknown;
}

export type Responder = (response: Response, body: ModelRequestBody) => unknown;
export type ModelServer = Awaited<ReturnType<typeof startModelServer>>;

export function respondWithStatus(status: number, headers = {}): Responder {
  return (response) =>
    response
      .status(status)
      .set(headers)
      .json({ error: { message: `Status ${status}.`, code: status } });
}

export function respondWithText(content: string, finishReason = 'stop'): Responder {
  const choice = { index: 0, message: { role: 'assistant', content }, finish_reason: finishReason };
  return (response, { model }) =>
    response.json({ object: 'chat.completion', model, choices: [choice] });
}

export function respondWithJson(value: unknown): Responder {
  return respondWithText(JSON.stringify(value));
}

/** Writes one server-sent event. */
export function writeStreamEvent(response: Response, event: object) {
  if (!response.headersSent) response.type('text/event-stream');
  response.write(`data: ${JSON.stringify(event)}\n\n`);
}

export function writeStreamDelta(
  response: Response,
  delta: object,
  finishReason: string | null = null,
) {
  const choices = [{ index: 0, delta, finish_reason: finishReason }];
  writeStreamEvent(response, { object: 'chat.completion.chunk', choices });
}

/** Awaits each delta in turn, so a pending promise holds back the rest of the stream. */
export function respondWithStream(
  deltas: (string | Promise<string>)[],
  finishReason = 'stop',
): Responder {
  return async (response) => {
    writeStreamDelta(response, { role: 'assistant', content: null });
    for await (const content of deltas) writeStreamDelta(response, { content });
    writeStreamDelta(response, {}, finishReason);
    // A usage chunk has no choices.
    writeStreamEvent(response, { choices: [], usage: { completion_tokens: deltas.length } });
    response.end('data: [DONE]\n\n');
  };
}

/** Answers a translation prompt by applying `translate` to each of its texts. */
export function respondWithTranslations(translate: (text: string) => string): Responder {
  return (response, body) => {
    const { messages } = JSON.parse(body.messages.at(-1).content);
    const translations = messages.map(({ id, text }) => ({ id, text: translate(text) }));
    respondWithJson({ translations })(response, body);
  };
}

const respondWithEmbedding: Responder = (response, { model, input }) =>
  response.json({
    object: 'list',
    model,
    data: [{ object: 'embedding', index: 0, embedding: embedText(input) }],
  });

/** A loopback server for the OpenAI-compatible protocol. By default it serves only embeddings. */
export async function startModelServer() {
  const requests: { path: string; authorization?: string; body: ModelRequestBody }[] = [];
  let responders: Responder[] = [];

  const server = express()
    .use(express.json({ limit: '1mb' }))
    .post(['/v1/embeddings', '/v1/chat/completions'], async (request, response) => {
      const { path, body } = request;
      requests.push({ path, body, authorization: request.get('authorization') });
      const defaultResponder =
        path === '/v1/embeddings' ? respondWithEmbedding : respondWithStatus(404);
      const respond =
        (responders.length > 1 ? responders.shift() : responders[0]) ?? defaultResponder;
      await respond(response, body);
    })
    .listen(0, LOOPBACK_HOST);
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  const url = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}/v1`;

  return {
    /** The value for MODEL_URL, which ends in /v1. */
    url,
    settings: {
      MODEL_URL: url,
      MODEL_API_KEY: 'test-key',
      CHAT_MODEL: 'test-chat',
      EMBEDDING_MODEL: 'test-embedding',
    },
    requests,
    /** Each responder answers one request, and the last one answers all further requests. */
    setResponders(...newResponders: Responder[]) {
      responders = newResponders;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
