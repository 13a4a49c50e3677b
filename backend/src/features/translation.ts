import { translationRoutes } from '../routes/translations';
import type { Feature } from './feature';

/** Translations are fields of a message, so the conversations source purges them. */
export const translationFeature: Feature = { routes: translationRoutes };
