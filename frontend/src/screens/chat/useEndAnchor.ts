import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_TOLERANCE_PX = 40;

/**
 * List props that keep the last item in view when the keyboard or a banner shrinks the list.
 * FlashList's own autoscroll misses a resize that no scroll event precedes.
 */
export function useEndAnchor<Item>(listRef: RefObject<FlashListRef<Item> | null>) {
  const isAtEnd = useRef(true);
  const previousOffset = useRef(0);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const hiddenHeight = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // A resize also hides content, so only an upward scroll leaves the end.
    if (hiddenHeight <= END_TOLERANCE_PX) isAtEnd.current = true;
    else if (contentOffset.y < previousOffset.current) isAtEnd.current = false;
    previousOffset.current = contentOffset.y;
  }

  function handleLayout() {
    if (isAtEnd.current) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return { onScroll: handleScroll, onLayout: handleLayout };
}
