import { StyleSheet, View } from 'react-native';
import { useHeaderBottom } from '../hooks/useHeaderBottom';
import { useStyles } from '../hooks/useStyles';
import { RADII, SPACING, type Palette } from '../utils/theme';
import { AppText } from './AppText';

/** Shown at the top, where the keyboard cannot cover it. The provider announces it to screen readers. */
export function Toast({ message }: { message: string }) {
  const top = useHeaderBottom();
  return (
    <View aria-hidden testID="toast" style={[useStyles(createStyles).toast, { top }]}>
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
