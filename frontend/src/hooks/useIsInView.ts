import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const watchForeground = (onChange: () => void) => focusManager.subscribe(onChange);

export function useIsForeground(): boolean {
  return useSyncExternalStore(watchForeground, () => focusManager.isFocused());
}

/** True while the app is in the foreground and this screen is the top one. */
export function useIsInView(): boolean {
  const isForeground = useIsForeground();
  return useIsFocused() && isForeground;
}
