import type { Connection } from '@carrel/common/entities/connection';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConnectionGate } from '../../components/ConnectionGate';
import { SafetyMenu } from '../../components/SafetyMenu';
import { StackScreen } from '../../components/StackScreen';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { usePartner } from '../../hooks/usePartner';
import { CallButton } from '../call/CallButton';
import { MeetupButton } from '../meetup/MeetupButton';
import { MeetupStrip } from '../meetup/MeetupStrip';
import { BookingStrip } from '../officeHours/BookingStrip';
import { RevealAnimation } from '../reveal/RevealAnimation';
import { RevealStrip } from '../reveal/RevealStrip';
import { ChatTitle } from './ChatTitle';
import { Composer } from './Composer';
import { MessageThread } from './MessageThread';
import { useReadMarker } from './useReadMarker';

function Chat({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const partner = usePartner(connection);
  const isActive = connection.state === 'active';
  useReadMarker(connection);

  return (
    <StackScreen
      title={<ChatTitle connection={connection} />}
      isScrollable={false}
      offlineMessage={t('chat.offline')}
      actions={
        <>
          {isActive && <CallButton connection={connection} />}
          {isActive && <MeetupButton connection={connection} />}
          <SafetyMenu userId={partner.userId} name={partner.name} />
        </>
      }
    >
      {isActive && (
        <>
          {!connection.revealedAt && <RevealStrip connection={connection} />}
          <RevealAnimation connection={connection} />
          <MeetupStrip connection={connection} />
          <BookingStrip connection={connection} />
        </>
      )}
      <MessageThread connectionId={connection.id} partnerName={partner.name} />
      {isActive ? (
        <Composer connection={connection} />
      ) : (
        <Banner isInset icon="lock-closed-outline" message={t('errors.connection_inactive')} />
      )}
    </StackScreen>
  );
}

export function ChatScreen() {
  const { connectionId } = useRouteParams<'Chat'>();
  return (
    <ConnectionGate connectionId={connectionId}>
      {(connection) => <Chat key={connection.id} connection={connection} />}
    </ConnectionGate>
  );
}
