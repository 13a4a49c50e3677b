import { BookSlotScreen } from '../../screens/officeHours/BookSlotScreen';
import { OfficeHoursScreen } from '../../screens/officeHours/OfficeHoursScreen';
import type { StackDefinition } from '../routes';

export type OfficeHoursRoutes = {
  OfficeHours: undefined;
  BookSlot: { connectionId: string };
};

export const officeHoursStack: StackDefinition<OfficeHoursRoutes> = {
  OfficeHours: { component: OfficeHoursScreen, path: 'office-hours' },
  BookSlot: { component: BookSlotScreen, path: 'book/:connectionId' },
};
