import type { Feature } from './feature';

export const officeHoursFeature: Feature = {};
