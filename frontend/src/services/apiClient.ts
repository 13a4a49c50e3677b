import { ApiError, type Endpoint, type ReplyEnvelope } from '@carrel/common/api/endpoint';
import axios from 'axios';
import type { z } from 'zod';
import { getIdToken } from './auth';
import { getRetryDelayMs } from './backoff';
import { isNetworkOnline } from './connectivity';
import { getAppSettings } from './firebaseApp';

const DEFAULT_TIMEOUT_MS = 30_000;
const MAX_RETRY_COUNT = 2;

const httpClient = axios.create();

httpClient.interceptors.request.use(async (config) => {
  const token = await getIdToken();
  if (token) config.headers.setAuthorization(`Bearer ${token}`);
  config.baseURL = getAppSettings().apiUrl;
  return config;
});

httpClient.interceptors.response.use(undefined, (error: unknown) => {
  if (!axios.isAxiosError<{ error?: { code?: string } } | undefined>(error)) throw error;
  throw new ApiError(error.response ? (error.response.data?.error?.code ?? 'internal') : 'offline');
});

/** Returns whether to repeat the request, after refreshing the token or waiting as needed. */
async function prepareRetry(
  endpoint: Endpoint,
  error: unknown,
  attemptIndex: number,
): Promise<boolean> {
  if (!(error instanceof ApiError)) return false;
  // A newly granted moderator claim reaches the token only when it is refreshed.
  const isTokenStale =
    error.code === 'unauthenticated' ||
    (error.code === 'forbidden' && endpoint.access === 'moderator');
  if (isTokenStale && attemptIndex === 0) return Boolean(await getIdToken({ forceRefresh: true }));
  const isTransient = error.code === 'offline' && isNetworkOnline();
  if (!isTransient || !endpoint.isIdempotent || attemptIndex >= MAX_RETRY_COUNT) return false;
  await new Promise((resolve) => setTimeout(resolve, getRetryDelayMs(attemptIndex)));
  return true;
}

export async function callEndpoint<Request extends z.ZodType, Reply extends z.ZodType>(
  endpoint: Endpoint<Request, Reply>,
  input: z.input<Request>,
): Promise<z.output<Reply>> {
  for (let attemptIndex = 0; ; attemptIndex++) {
    try {
      const response = await httpClient.post<ReplyEnvelope<z.output<Reply>>>(endpoint.path, input, {
        timeout: endpoint.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      });
      if ('error' in response.data) throw new ApiError(response.data.error.code);
      return response.data.data;
    } catch (error) {
      if (!(await prepareRetry(endpoint, error, attemptIndex))) throw error;
    }
  }
}
