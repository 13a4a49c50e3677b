import type { Feature } from './feature';

export const meetupsFeature: Feature = {};
