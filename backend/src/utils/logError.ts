import { write } from 'firebase-functions/logger';

/** Omits `error.message`, because libraries quote addresses and user text in their messages. */
export function logError(operation: string, error: unknown): void {
  const details =
    error instanceof Error
      ? {
          errorName: error.name,
          errorCode: 'code' in error ? error.code : undefined,
          stackFrames: error.stack?.replace(error.message, '').split('\n').slice(1),
        }
      : {};
  write({ severity: 'ERROR', message: `Operation "${operation}" failed.`, ...details });
}
