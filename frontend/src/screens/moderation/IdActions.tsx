import { hasErrorCode } from '@carrel/common/api/endpoint';
import {
  decideIdReviewEndpoint,
  listIdReviewsEndpoint,
  type IdDecision,
  type IdReview,
} from '@carrel/common/api/moderation';
import { REJECTION_REASONS } from '@carrel/common/api/verification';
import { REPORT_REASONS } from '@carrel/common/entities/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorText } from '../../components/ErrorText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { ReasonDialog } from './ReasonDialog';

interface IdActionsProps {
  userId: string;
  review: IdReview;
  /** Called when the photo or the details changed after `review` was loaded. */
  onOutdated: () => unknown;
}

export function IdActions({ userId, review, onOutdated }: IdActionsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [openDialog, setOpenDialog] = useState<'reject' | 'ban' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const mutation = useEndpointMutation(decideIdReviewEndpoint, {
    invalidates: [listIdReviewsEndpoint],
    onSuccess() {
      closeDialog();
      navigation.popTo('VerificationReview');
    },
    onError(error) {
      if (!hasErrorCode(error, 'review_outdated')) return;
      closeDialog();
      onOutdated();
    },
  });
  const submitDecision = (decision: IdDecision) =>
    mutation.mutate({ userId, reviewToken: review.reviewToken, decision });
  const dialogProps = { subjectName: review.details.realName, mutation, onClose: closeDialog };

  return (
    <>
      {openDialog === null && <ErrorText error={mutation.error} />}
      <ButtonRow>
        <ActionButton
          variant="quiet"
          label={t('moderation.actions.reject')}
          onPress={() => setOpenDialog('reject')}
        />
        <ActionButton
          variant="danger"
          label={t('moderation.actions.ban')}
          onPress={() => setOpenDialog('ban')}
        />
        <ActionButton
          label={t('moderation.actions.approve')}
          isBusy={mutation.isPending && openDialog === null}
          onPress={() => submitDecision({ action: 'approve' })}
        />
      </ButtonRow>
      <ReasonDialog
        {...dialogProps}
        isOpen={openDialog === 'reject'}
        action="reject"
        reasons={REJECTION_REASONS}
        initialReason="unreadable"
        getReasonLabel={(reason) => t(`verification.rejection.${reason}`)}
        onConfirm={(explanation) => submitDecision({ action: 'reject', ...explanation })}
      />
      <ReasonDialog
        {...dialogProps}
        isOpen={openDialog === 'ban'}
        action="ban"
        reasons={REPORT_REASONS}
        initialReason="unsafe"
        getReasonLabel={(reason) => t(`reportReasons.${reason}`)}
        onConfirm={(explanation) => submitDecision({ action: 'ban', ...explanation })}
      />
    </>
  );
}
