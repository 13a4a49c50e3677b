import { useEffect } from 'react';
import { useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

const START_DELAY_MS = 400;

/** Runs from 0 to 1 once `isStarted` is true. With reduced motion, Reanimated jumps to 1. */
export function useRevealProgress(isStarted: boolean, durationMs: number) {
  const progress = useSharedValue(0);
  useEffect(() => {
    if (isStarted) progress.set(withDelay(START_DELAY_MS, withTiming(1, { duration: durationMs })));
  }, [isStarted, durationMs, progress]);
  return progress;
}
