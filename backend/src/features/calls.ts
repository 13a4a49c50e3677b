import type { Feature } from './feature';

export const callsFeature: Feature = {};
