import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../hooks/useStyles';
import { layout } from '../utils/layout';
import { MAX_CONTENT_WIDTH, RADII, SPACING, type Palette } from '../utils/theme';
import { AppText } from './AppText';
import { DirectionView } from './DirectionView';
import { IconButton } from './IconButton';

export interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  children?: ReactNode;
}

/**
 * A modal bottom sheet, open while it is mounted. It does not animate, because iOS cannot present
 * one modal while another is still closing.
 */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const styles = useStyles(createStyles);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <DirectionView
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {message && <AppText tone="muted">{message}</AppText>}
            {children}
          </ScrollView>
        </DirectionView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: palette.scrim },
    backdrop: { flexGrow: 1, minHeight: SPACING.xxl },
    sheet: {
      flexShrink: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: MAX_CONTENT_WIDTH,
      borderTopLeftRadius: RADII.lg,
      borderTopRightRadius: RADII.lg,
      backgroundColor: palette.background,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingTop: 12,
      paddingStart: SPACING.md,
      paddingEnd: SPACING.xs,
    },
    content: { gap: 12, padding: SPACING.md, paddingTop: SPACING.sm },
  });
