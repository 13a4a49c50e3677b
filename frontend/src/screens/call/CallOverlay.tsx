import type { Call } from '@carrel/common/entities/call';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreenModal } from '../../components/FullScreenModal';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface CallOverlayProps extends PropsWithChildren {
  call: Call;
  controls: ReactNode;
  onMinimise: () => void;
}

/** The full-screen frame of a call. */
export function CallOverlay({ call, controls, onMinimise, children }: CallOverlayProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = t(`call.modes.${call.mode}`);

  function openChat() {
    onMinimise();
    navigation.navigate('Chat', { connectionId: call.connectionId });
  }

  return (
    <FullScreenModal label={title} onClose={onMinimise}>
      <Screen
        title={title}
        footer={controls}
        actions={
          <>
            <IconButton icon="chatbubble-outline" label={t('person.openChat')} onPress={openChat} />
            <IconButton icon="chevron-down" label={t('call.minimise')} onPress={onMinimise} />
          </>
        }
      >
        {children}
      </Screen>
    </FullScreenModal>
  );
}
