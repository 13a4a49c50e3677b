import { hasErrorCode } from '@carrel/common/api/endpoint';
import { planMeetupEndpoint } from '@carrel/common/api/meetups';
import type { Connection } from '@carrel/common/entities/connection';
import { ELIGIBILITY_ERRORS } from '@carrel/common/rules/meetups';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConnectionGate } from '../../components/ConnectionGate';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { StackScreen } from '../../components/StackScreen';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useEndpointQuery } from '../../hooks/useEndpoint';
import { getErrorMessage } from '../../utils/errorMessage';
import { ProposalForm } from './ProposalForm';
import { VerifyButton } from './VerifyButton';

function Planner({ connection }: { connection: Connection }) {
  const { t } = useTranslation();
  // Never cached, and fetched again on the return from Verification.
  const plan = useEndpointQuery(
    planMeetupEndpoint,
    { connectionId: connection.id },
    { enabled: useIsFocused(), staleTime: 0, gcTime: 0 },
  );
  const isRefused = ELIGIBILITY_ERRORS.some((code) => hasErrorCode(plan.error, code));
  return (
    <StackScreen title={t('meetup.plan')}>
      {isRefused ? (
        <EmptyState icon="shield-checkmark-outline" title={getErrorMessage(t, plan.error)}>
          <VerifyButton error={plan.error} />
        </EmptyState>
      ) : (
        <QueryView query={plan}>
          {({ partnerArea }) => <ProposalForm connection={connection} visibleArea={partnerArea} />}
        </QueryView>
      )}
    </StackScreen>
  );
}

export function PlannerScreen() {
  const { connectionId } = useRouteParams<'MeetupPlanner'>();
  return (
    <ConnectionGate connectionId={connectionId}>
      {(connection) => <Planner connection={connection} />}
    </ConnectionGate>
  );
}
