import { ApplicationScreen } from '../../screens/openings/ApplicationScreen';
import { OpeningScreen } from '../../screens/openings/OpeningScreen';
import { PostOpeningScreen } from '../../screens/openings/PostOpeningScreen';
import type { StackDefinition } from '../routes';

export type OpeningRoutes = {
  Opening: { openingId: string };
  Application: { openingId: string };
  PostOpening: undefined;
};

export const openingStack: StackDefinition<OpeningRoutes> = {
  Opening: { component: OpeningScreen, path: 'opening/:openingId' },
  Application: { component: ApplicationScreen, path: 'opening/:openingId/apply' },
  PostOpening: { component: PostOpeningScreen, path: 'openings/new' },
};
