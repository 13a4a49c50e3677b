import type { Meetup } from '@carrel/common/entities/meetup';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../contexts/LanguageContext';

const STATE_KEYS = {
  proposed: 'systemMessages.meetupProposed',
  accepted: 'systemMessages.meetupAccepted',
  declined: 'systemMessages.meetupDeclined',
  cancelled: 'systemMessages.meetupCancelled',
  checkedIn: 'systemMessages.meetupCheckedIn',
  completed: 'meetup.completed',
} as const;

export function useMeetupLabels(meetup: Meetup) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  return {
    state: t(STATE_KEYS[meetup.state]),
    place: `${meetup.venueName}, ${meetup.venueCityName}`,
    time: formatDate(meetup.startsAt, 'dateTime', meetup.venueTimeZone),
  };
}
