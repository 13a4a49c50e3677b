import { AccessibilityInfo } from 'react-native';

export function announceToScreenReader(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
