import type { CallMode } from '@carrel/common/entities/call';
import { useKeepAwake } from 'expo-keep-awake';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreenModal } from '../../components/FullScreenModal';

interface CallOverlayProps extends PropsWithChildren {
  mode: CallMode;
  /** Called for Android's Back button and the Escape key. */
  onClose: () => void;
}

export function CallOverlay({ mode, onClose, children }: CallOverlayProps) {
  const { t } = useTranslation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <FullScreenModal label={t(`call.modes.${mode}`)} onClose={onClose}>
      {children}
    </FullScreenModal>
  );
}
