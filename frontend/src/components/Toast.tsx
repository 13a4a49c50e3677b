import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useStyles';
import { RADII, SPACING, type Palette } from '../utils/theme';
import { AppText } from './AppText';

const HEADER_CLEARANCE = 60;

/** Shown at the top, where the keyboard cannot cover it. The provider announces it to screen readers. */
export function Toast({ message }: { message: string }) {
  const { top } = useSafeAreaInsets();
  return (
    <View
      aria-hidden
      testID="toast"
      style={[useStyles(createStyles).toast, { top: top + HEADER_CLEARANCE }]}
    >
      <AppText variant="detail" tone="background" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      alignSelf: 'center',
      maxWidth: '90%',
      paddingHorizontal: SPACING.md,
      paddingVertical: 12,
      borderRadius: RADII.md,
      backgroundColor: palette.text,
      pointerEvents: 'none',
    },
  });
