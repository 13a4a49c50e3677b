// Unlike the main entry's `addEventWithForm`, this dialog needs no access to the person's calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

export interface CalendarEvent {
  title: string;
  startsAt: Date;
  endsAt: Date;
  location?: string;
}

function isPermissionRequired(): boolean {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

/** Opens the system's event editor with `event` filled in. */
export async function addToCalendar(event: CalendarEvent): Promise<void> {
  if (isPermissionRequired()) await requestCalendarPermissionsAsync();
  const { title, startsAt, endsAt, location = '' } = event;
  await createEventInCalendarAsync({ title, location, startDate: startsAt, endDate: endsAt });
}
