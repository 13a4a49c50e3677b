import { hasErrorCode } from '@carrel/common/api/endpoint';
import {
  acceptApplicationEndpoint,
  declineApplicationEndpoint,
  type Applicant,
  type ApplicationKey,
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
  isAccepted: boolean;
}

/** Has no link to the applicant's profile, which would show their university and language. */
export function ApplicantCard({ opening, applicant, isAccepted }: ApplicantCardProps) {
  const { userId, pseudonym, avatar, goals, answers } = applicant;
  return (
    <Card testID="applicant-card">
      <PersonRow avatar={avatar} name={pseudonym}>
        <SafetyMenu userId={userId} name={pseudonym} openingId={opening.id} />
      </PersonRow>
      <GoalTags goals={goals} sharedGoals={opening.goals} />
      <QuestionList questions={opening.questions} answers={answers} />
      {isAccepted ? (
        <OpenChatButton partnerId={userId} />
      ) : (
        <DecisionButtons applicationKey={{ openingId: opening.id, studentId: userId }} />
      )}
    </Card>
  );
}

function DecisionButtons({ applicationKey }: { applicationKey: ApplicationKey }) {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const removeApplicant = useRemovePendingApplicant(applicationKey);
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
        onPress={() => decline.mutate(applicationKey)}
      />
      <ActionButton
        label={t('common.accept')}
        isBusy={accept.isPending}
        onPress={() => accept.mutate(applicationKey)}
      />
    </ButtonRow>
  );
}
