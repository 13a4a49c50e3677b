import {
  getMinuteOfWeek,
  MAX_WEEKLY_SLOT_COUNT,
  WEEKDAYS,
  type WeeklySlot,
} from '@carrel/common/entities/officeHours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { useLanguage } from '../../contexts/LanguageContext';
import { layout } from '../../utils/layout';
import { AddSlotDialog } from './AddSlotDialog';
import { toSampleDate } from './localTime';

interface DaySlotsProps {
  slots: WeeklySlot[];
  onRemove: (slot: WeeklySlot) => void;
}

function DaySlots({ slots, onRemove }: DaySlotsProps) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  if (!slots[0]) return null;
  const weekdayName = formatDate(toSampleDate(slots[0]), 'weekday');
  return (
    <View role="group" aria-label={weekdayName}>
      <AppText variant="bodyBold">{weekdayName}</AppText>
      <View style={layout.wrap}>
        {slots.map((slot) => (
          <Chip
            key={getMinuteOfWeek(slot)}
            icon="close"
            label={formatDate(toSampleDate(slot), 'time')}
            accessibilityHint={t('common.delete')}
            onPress={() => onRemove(slot)}
          />
        ))}
      </View>
    </View>
  );
}

interface WeeklySlotsEditorProps {
  weeklySlots: WeeklySlot[];
  durationMinutes: number;
  onChange: (weeklySlots: WeeklySlot[]) => void;
}

export function WeeklySlotsEditor({
  weeklySlots,
  durationMinutes,
  onChange,
}: WeeklySlotsEditorProps) {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const sortedSlots = [...weeklySlots].sort(
    (first, second) => getMinuteOfWeek(first) - getMinuteOfWeek(second),
  );

  function addSlot(slot: WeeklySlot) {
    onChange([...weeklySlots, slot]);
    setIsDialogOpen(false);
  }

  return (
    <Card style={layout.tightStack}>
      {WEEKDAYS.map((weekday) => (
        <DaySlots
          key={weekday}
          slots={sortedSlots.filter((slot) => slot.weekday === weekday)}
          onRemove={(removedSlot) => onChange(weeklySlots.filter((slot) => slot !== removedSlot))}
        />
      ))}
      <ActionButton
        variant="outlined"
        icon="add"
        label={t('officeHours.addTime')}
        isDisabled={weeklySlots.length >= MAX_WEEKLY_SLOT_COUNT}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <AddSlotDialog
          weeklySlots={weeklySlots}
          durationMinutes={durationMinutes}
          onAdd={addSlot}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Card>
  );
}
