import { useEffect } from 'react';
import { Platform } from 'react-native';
import { announceToScreenReader } from '../utils/announce';

/** Returns the props of a live region. iOS has none, so there each new `text` is announced. */
export function useLiveRegion(text: string | undefined) {
  useEffect(() => {
    if (text && Platform.OS === 'ios') announceToScreenReader(text);
  }, [text]);
  return { 'aria-live': 'polite' } as const;
}
