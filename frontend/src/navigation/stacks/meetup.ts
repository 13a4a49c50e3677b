import type { StackDefinition } from '../routes';

export type MeetupRoutes = Record<never, never>;

export const meetupStack: StackDefinition<MeetupRoutes> = {};
