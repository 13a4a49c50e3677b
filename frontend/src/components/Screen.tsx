import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { CallBarContext } from '../contexts/CallBarContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { layout } from '../utils/layout';
import { SPACING } from '../utils/theme';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { IconButton } from './IconButton';

export interface ScreenProps {
  /** A string becomes the heading; an element replaces it. */
  title: ReactNode;
  onBack?: () => void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content scrolls and pads itself, as a list does. */
  isScrollable?: boolean;
  offlineMessage?: string;
  safeEdges?: Edge[];
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  actions,
  footer,
  isScrollable = true,
  offlineMessage,
  safeEdges,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const callBar = use(CallBarContext);
  return (
    <SafeAreaView edges={safeEdges} style={layout.fill}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={[styles.header, !onBack && styles.headerWithoutBack]}>
          {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
          <View style={layout.fill}>
            {typeof title === 'string' ? (
              <AppText role="heading" variant="title" numberOfLines={2}>
                {title}
              </AppText>
            ) : (
              title
            )}
          </View>
          {actions}
        </View>
        {callBar}
        {!isOnline && (
          <Banner
            isInset
            icon="cloud-offline-outline"
            message={offlineMessage ?? t('common.offline')}
          />
        )}
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={layout.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
  },
  headerWithoutBack: { paddingStart: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.sm },
  footer: { gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.sm },
});
