import { MINUTE_MS, SECOND_MS } from '@carrel/common/duration';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

const failedListeners = new Set<symbol>();
const statusCallbacks = new Set<() => void>();

/** React Query's two managers hold the online and foreground state for the whole app. */
export function startConnectivityMonitor(healthUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityShortTimeout: 2 * SECOND_MS,
    reachabilityLongTimeout: 5 * MINUTE_MS,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) =>
      setOnline(state.isConnected !== false && state.isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}

export function isNetworkOnline(): boolean {
  return onlineManager.isOnline();
}

/** False while the device is offline or a Firestore listener is waiting to re-attach. */
export function isServerReachable(): boolean {
  return onlineManager.isOnline() && failedListeners.size === 0;
}

export function watchServerReachability(onChange: () => void): () => void {
  statusCallbacks.add(onChange);
  const unsubscribe = onlineManager.subscribe(onChange);
  return () => {
    statusCallbacks.delete(onChange);
    unsubscribe();
  };
}

export function setListenerFailed(listenerId: symbol, hasFailed: boolean): void {
  if (failedListeners.has(listenerId) === hasFailed) return;
  if (hasFailed) failedListeners.add(listenerId);
  else failedListeners.delete(listenerId);
  statusCallbacks.forEach((callback) => callback());
}

/** Calls `onResume` when the network returns and when the app comes to the foreground. */
export function watchResume(onResume: () => void): () => void {
  const handleChange = (isResumed: boolean) => isResumed && onResume();
  const unsubscribers = [
    onlineManager.subscribe(handleChange),
    focusManager.subscribe(handleChange),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
