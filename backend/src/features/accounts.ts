import { getIdentities } from '../models/identities';
import { getPreferences } from '../models/preferences';
import { defineDocumentSource } from '../personalData/source';
import { accountRoutes } from '../routes/accounts';
import { healthRoute } from '../routes/health';
import { profileRoutes } from '../routes/profiles';
import { sendPasswordResetJob } from '../tasks/sendPasswordReset';
import type { Feature } from './feature';

export const accountsFeature: Feature = {
  routes: [healthRoute, ...accountRoutes, ...profileRoutes],
  jobs: [sendPasswordResetJob],
  personalData: [
    defineDocumentSource('identity', (userId) => getIdentities().doc(userId)),
    defineDocumentSource('preferences', (userId) => getPreferences().doc(userId)),
  ],
};
