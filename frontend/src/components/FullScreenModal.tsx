import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useRegisterModal } from '../hooks/useModalPresence';
import { AppFrame } from './AppFrame';

interface FullScreenModalProps extends PropsWithChildren {
  label: string;
  /** Called for Android's Back button and the Escape key. */
  onClose: () => void;
}

/** Covers whatever screen or dialog is open, while it is mounted. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps) {
  useRegisterModal();
  useEffect(() => Keyboard.dismiss(), []);
  // A separate native window has safe areas of its own.
  const content = (
    <SafeAreaProvider>
      <AppFrame>{children}</AppFrame>
    </SafeAreaProvider>
  );
  // iOS does not present a Modal while another is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
