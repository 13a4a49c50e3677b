import { hasErrorCode } from '@carrel/common/api/endpoint';
import { personCardEndpoint } from '@carrel/common/api/profiles';
import type { Connection } from '@carrel/common/entities/connection';
import { getSharedGoals } from '@carrel/common/goals';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectButton } from '../../components/ConnectButton';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { PersonDetails } from '../../components/PersonDetails';
import { SafetyMenu } from '../../components/SafetyMenu';
import { StackScreen } from '../../components/StackScreen';
import { useAccount } from '../../contexts/AccountContext';
import { useConnectionWith } from '../../contexts/ConnectionsContext';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useEndpointQuery } from '../../hooks/useEndpoint';
import { usePartner } from '../../hooks/usePartner';

function PartnerDetails({
  connection,
  ...props
}: ComponentProps<typeof PersonDetails> & { connection: Connection }) {
  return <PersonDetails {...props} identity={usePartner(connection).identity} />;
}

export function PersonScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useRouteParams<'Person'>();
  const { profile } = useAccount();
  const connection = useConnectionWith(userId);
  const {
    data: card,
    error,
    refetch,
  } = useEndpointQuery(personCardEndpoint, { userId }, { staleTime: 0 });

  // A refusal replaces a cached card, since the person may have blocked the viewer or left.
  if (hasErrorCode(error, 'person_unavailable') || !card) {
    return (
      <StackScreen title={t('profile.title')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </StackScreen>
    );
  }
  const details = { card, sharedGoals: getSharedGoals(profile, card) };
  return (
    <StackScreen
      title={t('profile.title')}
      actions={
        <SafetyMenu userId={userId} name={card.pseudonym} onBlocked={() => navigation.goBack()} />
      }
      footer={<ConnectButton person={card} />}
    >
      {connection ? (
        <PartnerDetails {...details} connection={connection} />
      ) : (
        <PersonDetails {...details} />
      )}
    </StackScreen>
  );
}
