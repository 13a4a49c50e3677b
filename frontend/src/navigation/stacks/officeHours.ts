import type { StackDefinition } from '../routes';

export type OfficeHoursRoutes = Record<never, never>;

export const officeHoursStack: StackDefinition<OfficeHoursRoutes> = {};
