import type { KeyboardEvent } from 'react';

// Safari ends a composition before the keydown event, and marks the event only with this code.
const IME_KEY_CODE = 229;

/** Makes a textarea grow with its content, as a phone's input does. */
export const MULTILINE_INPUT_STYLE = { fieldSizing: 'content' };

/** Enter submits, unless Shift is held or it confirms an input method's composition. */
export function getMultilineInputProps(onSubmit: () => unknown) {
  return {
    multiline: true,
    rows: 1,
    onKeyPress(event: KeyboardEvent) {
      const isComposing = event.nativeEvent.isComposing || event.keyCode === IME_KEY_CODE;
      if (event.key !== 'Enter' || event.shiftKey || isComposing) return;
      event.preventDefault();
      onSubmit();
    },
  };
}
