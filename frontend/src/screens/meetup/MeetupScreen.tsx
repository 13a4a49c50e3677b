import type { Connection } from '@carrel/common/entities/connection';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ConnectionGate } from '../../components/ConnectionGate';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { SafetyMenu } from '../../components/SafetyMenu';
import { StackScreen } from '../../components/StackScreen';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { usePartner } from '../../hooks/usePartner';
import { CheckInCard } from './CheckInCard';
import { MeetupActions } from './MeetupActions';
import { MeetupSummary } from './MeetupSummary';
import { SharingActions } from './SharingActions';
import { useMeetup } from './useMeetup';

function NoMeetup({ connectionId }: { connectionId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState icon="cafe-outline" title={t('meetup.none')}>
      <ActionButton
        label={t('meetup.plan')}
        onPress={() => navigation.replace('MeetupPlanner', { connectionId })}
      />
    </EmptyState>
  );
}

function MeetupDetails({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  const partner = usePartner(connection);
  const meetup = useMeetup(connection);
  return (
    <StackScreen
      title={t('meetup.title')}
      actions={<SafetyMenu userId={partner.userId} name={partner.name} />}
    >
      {meetup === undefined && <LoadingState />}
      {meetup === null && <NoMeetup connectionId={connection.id} />}
      {meetup && (
        <>
          <MeetupSummary connection={connection} meetup={meetup} />
          {meetup.state === 'accepted' && <CheckInCard meetup={meetup} />}
          <SharingActions meetup={meetup} />
          <MeetupActions meetup={meetup} />
        </>
      )}
    </StackScreen>
  );
}

export function MeetupScreen() {
  const { connectionId } = useRouteParams<'Meetup'>();
  return (
    <ConnectionGate connectionId={connectionId}>
      {(connection) => <MeetupDetails connection={connection} />}
    </ConnectionGate>
  );
}
