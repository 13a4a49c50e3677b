import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TYPOGRAPHY } from '../utils/theme';

/** The `top` at which an overlay clears a screen's header, even one with a two-line title. */
export function useHeaderBottom(): number {
  const { top } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return top + 2 * (TYPOGRAPHY.title.lineHeight * fontScale + SPACING.xs);
}
