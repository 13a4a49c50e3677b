import { ownOfficeHoursEndpoint, setOfficeHoursEndpoint } from '@carrel/common/api/officeHours';
import {
  hasOverlappingSlots,
  officeHoursSchema,
  SLOT_DURATIONS_MINUTES,
  type OfficeHours,
} from '@carrel/common/entities/officeHours';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { EditorScreen } from '../../components/EditorScreen';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { StackScreen } from '../../components/StackScreen';
import { useEndpointMutation, useEndpointQuery } from '../../hooks/useEndpoint';
import { formatTimeZone, getDeviceTimeZone } from './localTime';
import { OverlapWarning } from './OverlapWarning';
import { TimeZoneTag } from './TimeZoneTag';
import { UpcomingBookings } from './UpcomingBookings';
import { WeeklySlotsEditor } from './WeeklySlotsEditor';

function OfficeHoursEditor({ officeHours }: { officeHours: OfficeHours | null }) {
  const { t } = useTranslation();
  const deviceTimeZone = getDeviceTimeZone();
  const { control, formState, handleSubmit } = useForm<OfficeHours>({
    resolver: zodResolver(officeHoursSchema),
    defaultValues: officeHours ?? {
      timeZone: deviceTimeZone,
      durationMinutes: 30,
      weeklySlots: [],
    },
  });
  const { field: timeZoneField } = useController({ control, name: 'timeZone' });
  const { field: durationField } = useController({ control, name: 'durationMinutes' });
  const { field: slotsField } = useController({ control, name: 'weeklySlots' });
  const hasOverlap = hasOverlappingSlots(slotsField.value, durationField.value);
  const update = useEndpointMutation(setOfficeHoursEndpoint);

  return (
    <EditorScreen
      title={t('officeHours.title')}
      hasChanges={formState.isDirty}
      isSaveDisabled={hasOverlap}
      mutation={update}
      onSave={handleSubmit((values) => update.mutate(values))}
    >
      <UpcomingBookings />
      <Section caption={t('officeHours.weeklyTimes')}>
        <AppText tone="muted">{t('officeHours.explanation')}</AppText>
        <WeeklySlotsEditor
          weeklySlots={slotsField.value}
          durationMinutes={durationField.value}
          onChange={slotsField.onChange}
        />
        <TimeZoneTag timeZone={timeZoneField.value} />
        {timeZoneField.value !== deviceTimeZone && (
          <ActionButton
            variant="link"
            label={t('officeHours.switchTimeZone', { zone: formatTimeZone(deviceTimeZone) })}
            onPress={() => timeZoneField.onChange(deviceTimeZone)}
          />
        )}
      </Section>
      <Section caption={t('officeHours.duration')}>
        <ChipGroup
          label={t('officeHours.duration')}
          options={SLOT_DURATIONS_MINUTES}
          value={durationField.value}
          getLabel={(total) => t('officeHours.minutes', { total })}
          onChange={durationField.onChange}
        />
        {hasOverlap && <OverlapWarning />}
      </Section>
    </EditorScreen>
  );
}

export function OfficeHoursScreen() {
  const { t } = useTranslation();
  // The form takes its initial values once, so they must not come from the cache.
  const query = useEndpointQuery(ownOfficeHoursEndpoint, {}, { gcTime: 0 });
  if (query.data) return <OfficeHoursEditor officeHours={query.data.officeHours} />;
  return (
    <StackScreen title={t('officeHours.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </StackScreen>
  );
}
