import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useRegisterModal } from '../hooks/useModalPresence';
import { AppFrame } from './AppFrame';

interface FullScreenModalProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
}

/** Covers whatever screen is open, while it is mounted. */
export function FullScreenModal({ label, onClose, children }: FullScreenModalProps) {
  useRegisterModal();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window, with safe areas of its own. */}
      <SafeAreaProvider>
        <AppFrame>{children}</AppFrame>
      </SafeAreaProvider>
    </Modal>
  );
}
