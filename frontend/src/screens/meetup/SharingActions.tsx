import { addMilliseconds, HOUR_MS } from '@carrel/common/duration';
import type { Meetup } from '@carrel/common/entities/meetup';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AddToCalendarButton } from '../../components/AddToCalendarButton';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { useToast } from '../../contexts/ToastContext';
import { shareText } from '../../services/textSharing';
import { useMeetupLabels } from './useMeetupLabels';

const EVENT_DURATION_MS = HOUR_MS;

/** Neither the message nor the calendar event names the partner. */
export function SharingActions({ meetup }: { meetup: Meetup }) {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const { place, time } = useMeetupLabels(meetup);
  const event = {
    title: t('meetup.title'),
    location: place,
    startsAt: meetup.startsAt,
    endsAt: addMilliseconds(meetup.startsAt, EVENT_DURATION_MS),
  };

  async function shareWithFriend() {
    const method = await shareText(t('meetup.friendMessage', { place, time }));
    if (method === 'clipboard') showToast(t('meetup.copied'));
  }

  return (
    <>
      <AppText variant="detail" tone="muted" isCentered>
        {t('meetup.safetyTip')}
      </AppText>
      {meetup.state !== 'proposed' && (
        <ButtonRow>
          <ActionButton
            variant="quiet"
            icon="share-outline"
            label={t('meetup.tellFriend')}
            onPress={() => shareWithFriend().catch(showError)}
          />
          {meetup.state === 'accepted' && <AddToCalendarButton event={event} />}
        </ButtonRow>
      )}
    </>
  );
}
