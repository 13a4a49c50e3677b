import type { CallMode } from '@carrel/common/entities/call';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { AppFrame } from '../../components/AppFrame';
import { FullScreenModal } from '../../components/FullScreenModal';

interface CallOverlayProps extends PropsWithChildren {
  mode: CallMode;
  /** Called for Android's Back button and the Escape key. */
  onClose: () => void;
}

export function CallOverlay({ mode, onClose, children }: CallOverlayProps) {
  const { t } = useTranslation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => Keyboard.dismiss(), []);

  // iOS does not present a Modal while another is open, and a call must also ring over a dialog.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay>
        <SafeAreaProvider>
          <AppFrame>{children}</AppFrame>
        </SafeAreaProvider>
      </FullWindowOverlay>
    );
  }
  return (
    <FullScreenModal label={t(`call.modes.${mode}`)} onClose={onClose}>
      {children}
    </FullScreenModal>
  );
}
