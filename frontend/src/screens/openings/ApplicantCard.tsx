import { hasErrorCode } from '@carrel/common/api/endpoint';
import {
  acceptApplicationEndpoint,
  declineApplicationEndpoint,
  type Applicant,
  type OpeningView,
} from '@carrel/common/api/openings';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { GoalTags } from '../../components/GoalTags';
import { PersonRow } from '../../components/PersonRow';
import { SafetyMenu } from '../../components/SafetyMenu';
import { useToast } from '../../contexts/ToastContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { OpenChatButton } from './OpenChatButton';
import { QuestionList } from './OpeningDetails';
import { OPENING_QUERY_ENDPOINTS, useRemovePendingApplicant } from './openingQueries';

interface ApplicantCardProps {
  opening: OpeningView;
  applicant: Applicant;
}

export function ApplicantCard({ opening, applicant }: ApplicantCardProps) {
  const { applicationId, userId, pseudonym, avatar, goals, answers } = applicant;
  return (
    <Card testID="applicant-card">
      <PersonRow avatar={avatar} name={pseudonym}>
        <SafetyMenu
          userId={userId ?? undefined}
          applicationId={applicationId}
          name={pseudonym}
          openingId={opening.id}
        />
      </PersonRow>
      <GoalTags goals={goals} sharedGoals={opening.goals} />
      <QuestionList questions={opening.questions} answers={answers} />
      {userId !== null ? (
        <OpenChatButton partnerId={userId} />
      ) : (
        <DecisionButtons openingId={opening.id} applicationId={applicationId} />
      )}
    </Card>
  );
}

interface DecisionButtonsProps {
  openingId: string;
  applicationId: string;
}

function DecisionButtons({ openingId, applicationId }: DecisionButtonsProps) {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const removeApplicant = useRemovePendingApplicant(openingId, applicationId);
  const mutationOptions = {
    invalidates: OPENING_QUERY_ENDPOINTS,
    onSuccess: removeApplicant,
    onError(error: Error) {
      showError(error);
      // The student has withdrawn since the list loaded.
      if (hasErrorCode(error, 'request_closed')) removeApplicant();
    },
  };
  const decline = useEndpointMutation(declineApplicationEndpoint, mutationOptions);
  const accept = useEndpointMutation(acceptApplicationEndpoint, {
    ...mutationOptions,
    onSuccess() {
      showToast(t('systemMessages.connected'));
      removeApplicant();
    },
  });
  return (
    <ButtonRow>
      <ActionButton
        variant="quiet"
        label={t('common.decline')}
        isBusy={decline.isPending}
        onPress={() => decline.mutate({ applicationId })}
      />
      <ActionButton
        label={t('common.accept')}
        isBusy={accept.isPending}
        onPress={() => accept.mutate({ applicationId })}
      />
    </ButtonRow>
  );
}
