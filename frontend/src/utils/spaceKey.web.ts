import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

/** react-native-web lets Space activate buttons only, not checkboxes, radios, switches or tabs. */
export function getSpaceKeyProps(role: Role, onPress: () => unknown) {
  if (role === 'button') return null;
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
