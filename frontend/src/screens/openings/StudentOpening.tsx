import { withdrawApplicationEndpoint, type OpeningView } from '@carrel/common/api/openings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppPressable } from '../../components/AppPressable';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SafetyMenu } from '../../components/SafetyMenu';
import { StackScreen } from '../../components/StackScreen';
import { VerificationTag } from '../../components/VerificationTag';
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
  const { id: openingId, application, professor, isOpen } = opening;
  if (application?.state === 'accepted') return <OpenChatButton partnerId={professor.userId} />;
  if (application?.state === 'pending') return <WithdrawButton opening={opening} />;
  if (application || !isOpen) return null;
  return (
    <ActionButton
      label={t('openings.apply')}
      onPress={() => navigation.navigate('Application', { openingId })}
    />
  );
}

function WithdrawButton({ opening }: { opening: OpeningView }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const withdrawal = useEndpointMutation(withdrawApplicationEndpoint, {
    invalidates: OPENING_QUERY_ENDPOINTS,
    onSuccess: closeDialog,
  });
  return (
    <>
      <ActionButton
        variant="quiet"
        label={t('common.withdraw')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={opening.title}
          message={t('openings.withdrawExplanation')}
          confirmLabel={t('common.withdraw')}
          mutation={withdrawal}
          onConfirm={() => withdrawal.mutate({ openingId: opening.id })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
