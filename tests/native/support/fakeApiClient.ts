import { ApiError, type Endpoint } from '@carrel/common/api/endpoint';
import type { z } from 'zod';

const handlersByPath = new Map<string, (input: never) => unknown>();

export function resetApi() {
  handlersByPath.clear();
}

export function mockEndpoint<Request extends z.ZodType, Reply extends z.ZodType>(
  endpoint: Endpoint<Request, Reply>,
  handler: (input: z.output<Request>) => z.input<Reply>,
) {
  handlersByPath.set(endpoint.path, handler);
}

/** Validates both directions against the contract. An endpoint with no handler is unreachable. */
export async function callEndpoint(endpoint: Endpoint, input: unknown) {
  const handler = handlersByPath.get(endpoint.path);
  if (!handler) throw new ApiError('offline');
  return endpoint.reply.parse(handler(endpoint.request.parse(input) as never));
}
