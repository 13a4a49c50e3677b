import type { Feature } from './feature';

export const progressFeature: Feature = {};
