import { useSyncExternalStore } from 'react';
import { isServerReachable, watchServerReachability } from '../services/connectivity';

export function useIsOnline(): boolean {
  return useSyncExternalStore(watchServerReachability, isServerReachable);
}
