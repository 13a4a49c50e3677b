import type { Feature } from './feature';

export const openingsFeature: Feature = {};
