import { ProgressScreen } from '../../screens/progress/ProgressScreen';
import type { StackDefinition } from '../routes';

export type ProgressRoutes = { Progress: undefined };

export const progressStack: StackDefinition<ProgressRoutes> = {
  Progress: { component: ProgressScreen, path: 'progress' },
};
