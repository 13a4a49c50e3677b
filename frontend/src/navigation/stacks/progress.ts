import type { StackDefinition } from '../routes';

export type ProgressRoutes = Record<never, never>;

export const progressStack: StackDefinition<ProgressRoutes> = {};
