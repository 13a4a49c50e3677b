import {
  acceptMeetupEndpoint,
  cancelMeetupEndpoint,
  completeMeetupEndpoint,
  declineMeetupEndpoint,
} from '@carrel/common/api/meetups';
import type { Meetup } from '@carrel/common/entities/meetup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorText } from '../../components/ErrorText';
import { useSession } from '../../contexts/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { VerifyButton } from './VerifyButton';

interface ActionProps {
  meetupId: string;
}

/** A mutation that ends the meetup, and then leaves its screen. */
function useClosingMutation(endpoint: typeof cancelMeetupEndpoint) {
  const navigation = useAppNavigation();
  return useEndpointMutation(endpoint, {
    onSuccess: () => navigation.isFocused() && navigation.goBack(),
  });
}

function AnswerButtons({ meetupId }: ActionProps) {
  const { t } = useTranslation();
  const accept = useEndpointMutation(acceptMeetupEndpoint);
  const decline = useClosingMutation(declineMeetupEndpoint);
  return (
    <>
      <ErrorText error={decline.error ?? accept.error} />
      <VerifyButton error={accept.error} />
      <ButtonRow>
        <ActionButton
          variant="quiet"
          label={t('common.decline')}
          isBusy={decline.isPending}
          onPress={() => decline.mutate({ meetupId })}
        />
        <ActionButton
          label={t('common.accept')}
          isBusy={accept.isPending}
          onPress={() => accept.mutate({ meetupId })}
        />
      </ButtonRow>
    </>
  );
}

function CancelButton({ meetupId }: ActionProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancel = useClosingMutation(cancelMeetupEndpoint);
  return (
    <>
      <ActionButton
        variant="danger"
        label={t('meetup.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('meetup.cancelQuestion')}
          confirmLabel={t('meetup.cancel')}
          mutation={cancel}
          onConfirm={() => cancel.mutate({ meetupId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function CompleteButton({ meetupId }: ActionProps) {
  const { t } = useTranslation();
  const complete = useClosingMutation(completeMeetupEndpoint);
  return (
    <>
      <ErrorText error={complete.error} />
      <ActionButton
        label={t('meetup.complete')}
        isBusy={complete.isPending}
        onPress={() => complete.mutate({ meetupId })}
      />
    </>
  );
}

/** The state changes that are open to this member. */
export function MeetupActions({ meetup }: { meetup: Meetup }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { id, state, proposerId } = meetup;
  if (state === 'checkedIn') return <CompleteButton meetupId={id} />;
  if (state === 'proposed' && proposerId !== userId) return <AnswerButtons meetupId={id} />;
  return (
    <>
      {state === 'proposed' && <Banner icon="time-outline" message={t('common.waiting')} />}
      <CancelButton meetupId={id} />
    </>
  );
}
