import { MINUTE_MS } from '@carrel/common/duration';
import type { Slot } from '@carrel/common/rules/slots';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { Tag } from '../../components/Tag';
import { useLanguage } from '../../contexts/LanguageContext';
import { layout } from '../../utils/layout';
import { getDeviceTimeZone } from './localTime';
import { TimeZoneTag } from './TimeZoneTag';

interface SlotPickerProps {
  slots: Slot[];
  selectedStartsAt: number | undefined;
  onChange: (startsAt: number) => void;
}

/** Free slots by day, in the device's time zone. */
export function SlotPicker({ slots, selectedStartsAt, onChange }: SlotPickerProps) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  if (!slots[0]) return <EmptyState icon="calendar-outline" title={t('officeHours.noSlots')} />;

  const durationMinutes = (slots[0].endsAt - slots[0].startsAt) / MINUTE_MS;
  const startTimes = slots.map(({ startsAt }) => startsAt);
  const formatDay = (startsAt: number) => formatDate(new Date(startsAt), 'day');
  const days = [...new Set(startTimes.map(formatDay))];
  return (
    <>
      <View style={layout.wrap}>
        <Tag icon="time-outline" label={t('officeHours.minutes', { total: durationMinutes })} />
        <TimeZoneTag timeZone={getDeviceTimeZone()} />
      </View>
      {days.map((day) => (
        <View key={day}>
          <AppText role="heading" variant="bodyBold">
            {day}
          </AppText>
          <ChipGroup
            label={day}
            options={startTimes.filter((startsAt) => formatDay(startsAt) === day)}
            value={selectedStartsAt}
            getLabel={(startsAt) => formatDate(new Date(startsAt), 'time')}
            onChange={onChange}
          />
        </View>
      ))}
    </>
  );
}
