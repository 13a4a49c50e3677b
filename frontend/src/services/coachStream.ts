import {
  askCoachEndpoint,
  STREAM_CONTENT_TYPE,
  type CoachQuestion,
  type StreamLine,
} from '@carrel/common/api/coach';
import { ApiError } from '@carrel/common/api/endpoint';
import { fetch } from 'expo/fetch';
import { readLines } from '../utils/readLines';
import { getIdToken } from './auth';
import { getAppSettings } from './firebaseApp';

async function requestAnswer(
  input: CoachQuestion,
  onDelta: (delta: string) => void,
  signal: AbortSignal,
): Promise<void> {
  const response = await fetch(getAppSettings().apiUrl + askCoachEndpoint.path, {
    method: 'POST',
    headers: {
      Accept: STREAM_CONTENT_TYPE,
      Authorization: `Bearer ${await getIdToken()}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(input),
    signal,
  });
  if (!response.body) throw new ApiError('internal');
  // A refusal before the stream starts is a one-line envelope, so the same loop reads it.
  for await (const text of readLines(response.body)) {
    const line = JSON.parse(text) as StreamLine;
    if ('error' in line) throw new ApiError(line.error.code);
    if ('data' in line) return;
    onDelta(line.delta);
  }
  throw new ApiError('offline');
}

/** Resolves once the server has stored the whole answer. Axios cannot stream on a phone. */
export async function streamCoachAnswer(
  input: CoachQuestion,
  onDelta: (delta: string) => void,
): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), askCoachEndpoint.timeoutMs);
  try {
    await requestAnswer(input, onDelta, controller.signal);
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('offline');
  } finally {
    clearTimeout(timer);
  }
}
