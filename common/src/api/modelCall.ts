import { SECOND_MS } from '../duration';

/** The deadline for one completion on the server, retries included. */
export const COMPLETION_TIMEOUT_MS = 120 * SECOND_MS;

/** Shared by the endpoints that wait for the model. The client's timeout exceeds the server's. */
export const MODEL_CALL_OPTIONS = {
  errors: ['model_unavailable', 'allowance_used'],
  timeoutMs: COMPLETION_TIMEOUT_MS + 15 * SECOND_MS,
};
