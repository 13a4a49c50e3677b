import { ApiError } from '@carrel/common/api/endpoint';
import { proposeMeetupEndpoint } from '@carrel/common/api/meetups';
import { findStartTimeError } from '@carrel/common/rules/meetups';
import type { Venue } from '@carrel/common/venues';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { DateTimeField } from '../../components/DateTimeField';
import { Dialog } from '../../components/Dialog';
import { ErrorText } from '../../components/ErrorText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { useNow } from '../../hooks/useNow';

const DEFAULT_HOUR = 15;

interface ProposalDialogProps {
  connectionId: string;
  venue: Venue;
  onClose: () => void;
}

function getDefaultTime(): Date {
  return DateTime.now().plus({ days: 1 }).set({ hour: DEFAULT_HOUR }).startOf('hour').toJSDate();
}

/** The pickers work in the device's time zone; their clock reading is meant in `timeZone`. */
function interpretInZone(pickedTime: Date, timeZone: string): Date {
  return DateTime.fromJSDate(pickedTime)
    .setZone(timeZone, { keepLocalTime: true })
    .startOf('minute')
    .toJSDate();
}

export function ProposalDialog({ connectionId, venue, onClose }: ProposalDialogProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [pickedTime, setPickedTime] = useState(getDefaultTime);
  const startsAt = interpretInZone(pickedTime, venue.timeZone);
  const timeErrorCode = findStartTimeError(startsAt, venue.timeZone, useNow());
  const propose = useEndpointMutation(proposeMeetupEndpoint);

  function sendProposal() {
    const proposal = { connectionId, venueId: venue.id, startsAt: startsAt.getTime() };
    propose.mutate(proposal, {
      onSuccess() {
        onClose();
        navigation.goBack();
      },
    });
  }

  return (
    <Dialog
      title={venue.name}
      message={t('meetup.localTime', { city: venue.cityName })}
      onClose={onClose}
    >
      <DateTimeField
        label={t('calendar.date')}
        mode="date"
        value={pickedTime}
        onChange={setPickedTime}
      />
      <DateTimeField
        label={t('calendar.time')}
        mode="time"
        value={pickedTime}
        onChange={setPickedTime}
      />
      <ErrorText error={timeErrorCode ? new ApiError(timeErrorCode) : propose.error} />
      <ActionButton
        label={t('meetup.propose')}
        isDisabled={timeErrorCode !== null}
        isBusy={propose.isPending}
        onPress={sendProposal}
      />
    </Dialog>
  );
}
