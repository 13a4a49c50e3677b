import { accountsFeature } from './accounts';
import { callsFeature } from './calls';
import { chatFeature } from './chat';
import { coachFeature } from './coach';
import { createDataRightsFeature } from './dataRights';
import { mapFeature } from './map';
import { matchesFeature } from './matches';
import { meetupsFeature } from './meetups';
import { moderationFeature } from './moderation';
import { noticesFeature } from './notices';
import { officeHoursFeature } from './officeHours';
import { openingsFeature } from './openings';
import { pendingEventsFeature } from './pendingEvents';
import { progressFeature } from './progress';
import { translationFeature } from './translation';
import { verificationFeature } from './verification';

const PRODUCT_FEATURES = [
  accountsFeature,
  matchesFeature,
  chatFeature,
  translationFeature,
  callsFeature,
  mapFeature,
  meetupsFeature,
  officeHoursFeature,
  openingsFeature,
  coachFeature,
  progressFeature,
  verificationFeature,
  moderationFeature,
  noticesFeature,
  pendingEventsFeature,
];

export const PERSONAL_DATA_SOURCES = PRODUCT_FEATURES.flatMap(
  (feature) => feature.personalData ?? [],
);

export const FEATURES = [...PRODUCT_FEATURES, createDataRightsFeature(PERSONAL_DATA_SOURCES)];
