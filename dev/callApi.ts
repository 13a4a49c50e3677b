import { ApiError, type Endpoint, type ReplyEnvelope } from '@carrel/common/api/endpoint';
import type { z } from 'zod';

type CallApi = <Request extends z.ZodType, Reply extends z.ZodType>(
  endpoint: Endpoint<Request, Reply>,
  input: z.input<Request>,
) => Promise<z.output<Reply>>;

/** A minimal API client for Node: seeded people, tests and benchmarks. */
export function createApiCaller(apiUrl: string, getToken: () => Promise<string> | string): CallApi {
  return async (endpoint, input) => {
    const response = await fetch(apiUrl + endpoint.path, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${await getToken()}` },
      body: JSON.stringify(input),
    });
    const envelope = (await response.json()) as ReplyEnvelope<z.output<typeof endpoint.reply>>;
    if ('error' in envelope) throw new ApiError(envelope.error.code);
    return envelope.data;
  };
}
