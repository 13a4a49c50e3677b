import { getCoachSessions } from '../models/coachSessions';
import { defineQuerySource } from '../personalData/source';
import { coachRoutes } from '../routes/coach';
import type { Feature } from './feature';

export const coachFeature: Feature = {
  routes: coachRoutes,
  personalData: [
    defineQuerySource('coachSessions', (userId) =>
      getCoachSessions().where('userId', '==', userId),
    ),
  ],
};
