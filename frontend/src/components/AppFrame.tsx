import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../contexts/AppearanceContext';
import { useStyles } from '../hooks/useStyles';
import { MAX_CONTENT_WIDTH, type Palette } from '../utils/theme';
import { DirectionView } from './DirectionView';

/** The app's background; on a wide display, a centred column. */
export function AppFrame({ children }: PropsWithChildren) {
  const { scheme, palette } = useAppearance();
  const styles = useStyles(createStyles);
  useEffect(() => void setBackgroundColorAsync(palette.background), [palette]);
  return (
    <DirectionView style={styles.frame}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={styles.column}>{children}</View>
    </DirectionView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: { flex: 1, alignItems: 'center', backgroundColor: palette.background },
    column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, overflow: 'hidden' },
  });
