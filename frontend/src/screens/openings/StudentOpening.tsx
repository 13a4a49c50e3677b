import { withdrawApplicationEndpoint, type OpeningView } from '@carrel/common/api/openings';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppPressable } from '../../components/AppPressable';
import { Card } from '../../components/Card';
import { SafetyMenu } from '../../components/SafetyMenu';
import { StackScreen } from '../../components/StackScreen';
import { VerificationTag } from '../../components/VerificationTag';
import { useToast } from '../../contexts/ToastContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { joinDetails } from '../../utils/formatters';
import { OpenChatButton } from './OpenChatButton';
import { OpeningDetails } from './OpeningDetails';
import { OPENING_QUERY_ENDPOINTS } from './openingQueries';
import { ProfessorRow } from './OpeningSummary';

export function StudentOpening({ opening }: { opening: OpeningView }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId, pseudonym, universityName, verificationMethod } = opening.professor;
  return (
    <StackScreen
      title={t('openings.heading')}
      actions={
        <SafetyMenu
          userId={userId}
          name={pseudonym}
          openingId={opening.id}
          onBlocked={() => navigation.goBack()}
        />
      }
      footer={<ApplicationAction opening={opening} />}
    >
      <OpeningDetails opening={opening} isInitiallyOpen />
      <AppPressable
        label={joinDetails([pseudonym, t('roles.professor'), universityName])}
        onPress={() => navigation.navigate('Person', { userId })}
      >
        <Card>
          <ProfessorRow professor={opening.professor} />
          <VerificationTag method={verificationMethod} />
        </Card>
      </AppPressable>
    </StackScreen>
  );
}

function ApplicationAction({ opening }: { opening: OpeningView }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showError } = useToast();
  const withdraw = useEndpointMutation(withdrawApplicationEndpoint, {
    invalidates: OPENING_QUERY_ENDPOINTS,
    onError: showError,
  });
  const reference = { openingId: opening.id };
  const state = opening.application?.state;

  if (state === 'accepted') return <OpenChatButton partnerId={opening.professor.userId} />;
  if (state === 'closed' || !opening.isOpen) return null;
  return state === 'pending' ? (
    <ActionButton
      variant="quiet"
      label={t('common.withdraw')}
      isBusy={withdraw.isPending}
      onPress={() => withdraw.mutate(reference)}
    />
  ) : (
    <ActionButton
      label={t('openings.apply')}
      onPress={() => navigation.navigate('Application', reference)}
    />
  );
}
