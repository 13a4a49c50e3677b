const INITIAL_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Exponential back-off with jitter; `attemptIndex` starts at 0. */
export function getRetryDelayMs(attemptIndex: number): number {
  return Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** attemptIndex) * (0.5 + Math.random() / 2);
}
