import {
  acceptConnectionEndpoint,
  requestConnectionEndpoint,
} from '@carrel/common/api/connections';
import {
  bookSlotEndpoint,
  listSlotsEndpoint,
  setOfficeHoursEndpoint,
} from '@carrel/common/api/officeHours';
import type { OfficeHours, WeeklySlot } from '@carrel/common/entities/officeHours';
import type { PersonClient } from '../personClient';
import type { Scenario } from '../scenario';

function buildOfficeHours(
  timeZone: string,
  weekdays: WeeklySlot['weekday'][],
  hour: number,
): OfficeHours {
  const weeklySlots = weekdays.flatMap((weekday) =>
    [0, 30].map((minute) => ({ weekday, hour, minute })),
  );
  return { timeZone, durationMinutes: 30, weeklySlots };
}

async function connectAndBook(student: PersonClient, host: PersonClient): Promise<void> {
  const { connectionId } = await student.call(requestConnectionEndpoint, { userId: host.userId });
  await host.call(acceptConnectionEndpoint, { connectionId });
  const { slots } = await student.call(listSlotsEndpoint, { connectionId });
  // The first slot could start before the next request arrives.
  if (slots[1]) await student.call(bookSlotEndpoint, { connectionId, startsAt: slots[1].startsAt });
}

export const officeHoursScenario: Scenario = {
  async seed({ getPerson }) {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const officeHoursByUserId = {
      professor: buildOfficeHours(timeZone, [2, 4], 15),
      mentor: buildOfficeHours(timeZone, [3], 18),
      'revealed-mentor': buildOfficeHours('Europe/Warsaw', [1, 3, 5], 17),
    };
    for (const [userId, officeHours] of Object.entries(officeHoursByUserId)) {
      await getPerson(userId).call(setOfficeHoursEndpoint, officeHours);
    }
    await connectAndBook(getPerson('unrevealed-peer'), getPerson('professor'));
  },
};
