import { cancelBookingEndpoint } from '@carrel/common/api/officeHours';
import { MINUTE_MS } from '@carrel/common/duration';
import { EARLY_CALL_MINUTES, isBookingDue, type Booking } from '@carrel/common/entities/booking';
import type { Connection } from '@carrel/common/entities/connection';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AddToCalendarButton } from '../../components/AddToCalendarButton';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Dialog } from '../../components/Dialog';
import { PersonRow } from '../../components/PersonRow';
import { useLanguage } from '../../contexts/LanguageContext';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { useNow } from '../../hooks/useNow';
import { usePartner } from '../../hooks/usePartner';
import { joinDetails } from '../../utils/formatters';
import { CallDialog } from '../call/CallDialog';

interface BookingDialogProps {
  booking: Booking;
  connection: Connection;
  onClose: () => void;
}

export function BookingDialog({ booking, connection, onClose }: BookingDialogProps) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const { name, avatar, photoUrl } = usePartner(connection);
  const isDue = isBookingDue(booking, useNow());
  const [step, setStep] = useState<'details' | 'call' | 'cancel'>('details');
  const cancel = useEndpointMutation(cancelBookingEndpoint, { onSuccess: onClose });

  const { startsAt, endsAt } = booking;
  const title = t('officeHours.title');
  const details = [
    formatDate(startsAt, 'dateTime'),
    t('officeHours.minutes', { total: (endsAt.getTime() - startsAt.getTime()) / MINUTE_MS }),
  ];
  const summary = <PersonRow avatar={avatar} photoUrl={photoUrl} name={name} details={details} />;

  if (step === 'call') return <CallDialog connection={connection} onClose={onClose} />;
  if (step === 'cancel') {
    return (
      <ConfirmDialog
        title={t('officeHours.cancelQuestion')}
        confirmLabel={t('officeHours.cancelBooking')}
        mutation={cancel}
        onConfirm={() => cancel.mutate({ bookingId: booking.id })}
        onClose={() => setStep('details')}
      >
        {summary}
      </ConfirmDialog>
    );
  }
  return (
    <Dialog title={title} onClose={onClose}>
      {summary}
      {isDue ? (
        <ActionButton
          icon="call"
          label={t('officeHours.startCall')}
          onPress={() => setStep('call')}
        />
      ) : (
        <Banner
          icon="call-outline"
          message={t('officeHours.callOpens', { total: EARLY_CALL_MINUTES })}
        />
      )}
      <AddToCalendarButton event={{ title: joinDetails([title, name]), startsAt, endsAt }} />
      <ActionButton
        variant="danger"
        label={t('officeHours.cancelBooking')}
        onPress={() => setStep('cancel')}
      />
    </Dialog>
  );
}
