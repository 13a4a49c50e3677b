import type { StackDefinition } from '../routes';

export type CoachRoutes = Record<never, never>;

export const coachStack: StackDefinition<CoachRoutes> = {};
