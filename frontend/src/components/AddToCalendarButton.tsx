import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { addToCalendar, type CalendarEvent } from '../services/calendar';
import { ActionButton } from './ActionButton';
import { ErrorText } from './ErrorText';

export function AddToCalendarButton({ event }: { event: CalendarEvent }) {
  const { t } = useTranslation();
  const addition = useMutation({ mutationFn: addToCalendar });
  return (
    <>
      <ActionButton
        variant="quiet"
        icon="calendar-outline"
        label={t('calendar.add')}
        isBusy={addition.isPending}
        onPress={() => addition.mutate(event)}
      />
      <ErrorText error={addition.error} />
    </>
  );
}
