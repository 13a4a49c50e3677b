import { write } from 'firebase-functions/logger';

/** A library can change `message` after the stack has captured it, so each line is also checked. */
function listStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => line.startsWith('    at '));
}

/** Omits `error.message`, because libraries quote addresses and user text in their messages. */
export function logError(operation: string, error: unknown): void {
  const details =
    error instanceof Error
      ? {
          errorName: error.name,
          errorCode: 'code' in error ? error.code : undefined,
          httpStatus: 'status' in error ? error.status : undefined,
          stackFrames: listStackFrames(error),
        }
      : {};
  write({ severity: 'ERROR', message: `Operation "${operation}" failed.`, ...details });
}

/** The runtime logs the message of whatever a handler throws, so this rejects with a fixed one. */
export async function redactErrors(operation: string, run: () => Promise<void>): Promise<void> {
  try {
    await run();
  } catch (error) {
    logError(operation, error);
    throw new Error(`Operation "${operation}" failed; the previous log entry has the cause.`);
  }
}
