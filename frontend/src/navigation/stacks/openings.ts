import { OpeningScreen } from '../../screens/openings/OpeningScreen';
import type { StackDefinition } from '../routes';

export type OpeningRoutes = { Opening: { openingId: string } };

export const openingStack: StackDefinition<OpeningRoutes> = {
  Opening: { component: OpeningScreen, path: 'opening/:openingId' },
};
