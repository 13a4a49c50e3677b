import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, type PropsWithChildren } from 'react';
import { BackHandler, Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useStyles } from '../../hooks/useStyles';
import { announceToScreenReader } from '../../utils/announce';
import { RADII, type Palette } from '../../utils/theme';

const ENTERING_ANIMATION = SlideInDown.duration(220);

interface SlidePanelProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A bottom sheet that is not modal: the map and its filters stay usable above it. */
export function SlidePanel({ label, onClose, style, children }: SlidePanelProps) {
  const styles = useStyles(createStyles);
  useEffect(() => announceToScreenReader(label), [label]);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );
  return (
    <Animated.View
      role="region"
      aria-label={label}
      entering={ENTERING_ANIMATION}
      onAccessibilityEscape={onClose}
      style={[styles.panel, style]}
    >
      {children}
    </Animated.View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: RADII.lg,
      borderTopRightRadius: RADII.lg,
      backgroundColor: palette.background,
    },
  });
