import { addMilliseconds, MINUTE_MS } from '@carrel/common/duration';
import {
  hasOverlappingSlots,
  WEEKDAYS,
  type WeeklySlot,
} from '@carrel/common/entities/officeHours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ChipGroup } from '../../components/ChipGroup';
import { DateTimeField } from '../../components/DateTimeField';
import { Dialog } from '../../components/Dialog';
import { useLanguage } from '../../contexts/LanguageContext';
import { toSampleDate } from './localTime';
import { OverlapWarning } from './OverlapWarning';

const DEFAULT_SLOT: WeeklySlot = { weekday: 1, hour: 15, minute: 0 };

function replaceTime({ weekday }: WeeklySlot, time: Date): WeeklySlot {
  return { weekday, hour: time.getHours(), minute: time.getMinutes() };
}

/** Suggests the time right after the last added slot, since office hours come in blocks. */
function suggestSlot(weeklySlots: WeeklySlot[], durationMinutes: number): WeeklySlot {
  const lastSlot = weeklySlots.at(-1);
  if (!lastSlot) return DEFAULT_SLOT;
  return replaceTime(
    lastSlot,
    addMilliseconds(toSampleDate(lastSlot), durationMinutes * MINUTE_MS),
  );
}

interface AddSlotDialogProps {
  weeklySlots: WeeklySlot[];
  durationMinutes: number;
  onAdd: (slot: WeeklySlot) => void;
  onClose: () => void;
}

export function AddSlotDialog({
  weeklySlots,
  durationMinutes,
  onAdd,
  onClose,
}: AddSlotDialogProps) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const [slot, setSlot] = useState(() => suggestSlot(weeklySlots, durationMinutes));
  const hasOverlap = hasOverlappingSlots([...weeklySlots, slot], durationMinutes);
  return (
    <Dialog title={t('officeHours.addTime')} onClose={onClose}>
      <ChipGroup
        label={t('officeHours.weekday')}
        options={WEEKDAYS}
        value={slot.weekday}
        getLabel={(weekday) => formatDate(toSampleDate({ ...slot, weekday }), 'weekday')}
        onChange={(weekday) => setSlot({ ...slot, weekday })}
      />
      <DateTimeField
        label={t('calendar.time')}
        mode="time"
        value={toSampleDate(slot)}
        onChange={(time) => setSlot(replaceTime(slot, time))}
      />
      {hasOverlap && <OverlapWarning />}
      <ActionButton label={t('common.done')} isDisabled={hasOverlap} onPress={() => onAdd(slot)} />
    </Dialog>
  );
}
