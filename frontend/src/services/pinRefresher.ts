import { SECOND_MS } from '@carrel/common/duration';

export const MIN_REFRESH_INTERVAL_MS = 15 * SECOND_MS;

export type PinRefresher = ReturnType<typeof startPinRefresher>;

/** Decides when an open map reloads: after a change, with a minimum interval, and at each poll. */
export function startPinRefresher(refresh: () => void, pollIntervalMs: number) {
  let lastRefreshTime = Date.now();
  let timer = setTimeout(refreshNow, pollIntervalMs);

  function scheduleRefresh(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(refreshNow, Math.max(0, delayMs));
  }

  function refreshNow(): void {
    lastRefreshTime = Date.now();
    scheduleRefresh(pollIntervalMs);
    refresh();
  }

  return {
    reportChange: ({ isUrgent }: { isUrgent: boolean }) => {
      if (isUrgent) refreshNow();
      else scheduleRefresh(lastRefreshTime + MIN_REFRESH_INTERVAL_MS - Date.now());
    },
    stop: () => clearTimeout(timer),
  };
}
