import type { Feature } from './feature';

export const translationFeature: Feature = {};
