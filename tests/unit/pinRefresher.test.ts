import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startPinRefresher } from '../../frontend/src/services/pinRefresher';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

function startRecording() {
  const refreshSeconds: number[] = [];
  const refresher = startPinRefresher(() => refreshSeconds.push(Date.now() / 1000), 60_000);
  return { refresher, refreshSeconds };
}

test('a change every second refreshes every 15 seconds', () => {
  const { refresher, refreshSeconds } = startRecording();
  for (let second = 0; second < 50; second++) {
    refresher.reportChange({ isUrgent: false });
    vi.advanceTimersByTime(1000);
  }
  expect(refreshSeconds).toEqual([15, 30, 45]);
});

test('a change after 15 idle seconds refreshes without delay', () => {
  const { refresher, refreshSeconds } = startRecording();
  vi.advanceTimersByTime(20_000);
  refresher.reportChange({ isUrgent: false });
  vi.advanceTimersByTime(0);
  expect(refreshSeconds).toEqual([20]);
});

test('an urgent change ignores the minimum interval', () => {
  const { refresher, refreshSeconds } = startRecording();
  vi.advanceTimersByTime(2000);
  refresher.reportChange({ isUrgent: true });
  expect(refreshSeconds).toEqual([2]);
});

test('without changes it polls, so that expired pins go', () => {
  const { refreshSeconds } = startRecording();
  vi.advanceTimersByTime(130_000);
  expect(refreshSeconds).toEqual([60, 120]);
});

test('stopping cancels a scheduled refresh', () => {
  const { refresher, refreshSeconds } = startRecording();
  refresher.reportChange({ isUrgent: false });
  refresher.stop();
  vi.advanceTimersByTime(130_000);
  expect(refreshSeconds).toEqual([]);
});
