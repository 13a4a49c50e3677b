import { useRef, useState, type RefObject } from 'react';
import type { GestureResponderEvent, View } from 'react-native';
import { moveCamera } from './camera';
import type { Point } from './tiles';
import type { UpdateCamera } from './useCamera';

const DRAG_THRESHOLD_PIXELS = 6;
const WHEEL_PIXELS_PER_LEVEL = 300;

/** The midpoint of the first two touches, and their distance: 0 for a single touch. */
interface TouchState extends Point {
  span: number;
}

function getTouchState({ nativeEvent }: GestureResponderEvent): TouchState {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    span: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

/** Returns the handlers that give the view of `viewRef` drag, pinch, wheel and tap gestures. */
export function useMapGestures(
  viewRef: RefObject<View | null>,
  updateCamera: UpdateCamera,
  onTap: () => void,
) {
  const lastTouchRef = useRef<TouchState>({ x: 0, y: 0, span: 0 });
  const [isDragging, setIsDragging] = useState(false);

  function applyGesture(factor: number, from: Point, to: Point): void {
    viewRef.current?.measureInWindow((left, top, width, height) => {
      const toViewOffset = ({ x, y }: Point) => ({
        x: x - left - width / 2,
        y: y - top - height / 2,
      });
      updateCamera((camera) => moveCamera(camera, factor, toViewOffset(from), toViewOffset(to)));
    });
  }

  function rememberTouch(event: GestureResponderEvent): false {
    lastTouchRef.current = getTouchState(event);
    return false;
  }

  function isDrag(event: GestureResponderEvent): boolean {
    const { x, y, span } = getTouchState(event);
    const distance = Math.hypot(x - lastTouchRef.current.x, y - lastTouchRef.current.y);
    return span > 0 || distance > DRAG_THRESHOLD_PIXELS;
  }

  function handleMove(event: GestureResponderEvent): void {
    if (!isDragging && !isDrag(event)) return;
    const previous = lastTouchRef.current;
    const current = getTouchState(event);
    lastTouchRef.current = current;
    setIsDragging(true);
    const isPinch = previous.span > 0 && current.span > 0;
    applyGesture(isPinch ? current.span / previous.span : 1, previous, current);
  }

  function handleRelease(): void {
    if (!isDragging) onTap();
    setIsDragging(false);
  }

  function handleWheel({ deltaY, clientX: x, clientY: y }: WheelEvent): void {
    applyGesture(2 ** (-deltaY / WHEEL_PIXELS_PER_LEVEL), { x, y }, { x, y });
  }

  const gestureHandlers = {
    onStartShouldSetResponderCapture: rememberTouch,
    onStartShouldSetResponder: () => true,
    // Takes over a drag that started on a marker.
    onMoveShouldSetResponderCapture: isDrag,
    onResponderStart: rememberTouch,
    onResponderEnd: rememberTouch,
    onResponderMove: handleMove,
    onResponderRelease: handleRelease,
    onResponderTerminate: () => setIsDragging(false),
    onWheel: handleWheel,
  };
  return { gestureHandlers, isDragging };
}
