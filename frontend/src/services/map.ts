import { PING_DECIMAL_COUNT, sendPingEndpoint, type MapStamp } from '@carrel/common/api/map';
import { SECOND_MS } from '@carrel/common/duration';
import { roundPosition } from '@carrel/common/rules/grid';
import { callEndpoint } from './apiClient';
import { getRetryDelayMs } from './backoff';
import { createDocumentSource, subscribeToSource } from './liveSources';
import { getCurrentPosition } from './location';

/** Every second ping arrives just after the server's two-minute lock on the cell has ended. */
const PING_INTERVAL_MS = 61 * SECOND_MS;

/** Sends the position on a timer, never on movement: a ping at a crossing would mark a cell's edge. */
export function startSendingPings(): () => void {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function schedulePing(delayMs: number, failureCount: number): void {
    if (!isStopped) timer = setTimeout(() => void sendPing(failureCount), delayMs);
  }

  async function sendPing(failureCount: number): Promise<void> {
    try {
      const position = roundPosition(await getCurrentPosition(), PING_DECIMAL_COUNT);
      if (!isStopped) await callEndpoint(sendPingEndpoint, { position });
      schedulePing(PING_INTERVAL_MS, 0);
    } catch {
      schedulePing(getRetryDelayMs(failureCount), failureCount + 1);
    }
  }

  void sendPing(0);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

/** The first value also counts as a change, because it can be newer than the loaded pins. */
export function watchStamp(path: string, onChange: (change: { isUrgent: boolean }) => void) {
  let previous: MapStamp | null | undefined;
  return subscribeToSource(createDocumentSource<MapStamp>({ path }), (stamp) => {
    if (stamp && stamp.changeCount !== previous?.changeCount) {
      const isUrgent = previous !== undefined && stamp.urgentCount > (previous?.urgentCount ?? 0);
      onChange({ isUrgent });
    }
    previous = stamp;
  });
}
