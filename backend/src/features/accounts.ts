import { disableSignIn } from '../models/deletion';
import { getIdentities } from '../models/identities';
import { getPreferences } from '../models/preferences';
import { pauseFloodingEditor } from '../models/floodPauses';
import { findProfile } from '../models/profiles';
import { closeSuspendedAccount } from '../models/suspension';
import { defineDocumentSource } from '../personalData/source';
import { accountRoutes } from '../routes/accounts';
import { healthRoute } from '../routes/health';
import { profileRoutes } from '../routes/profiles';
import { sendPasswordResetJob } from '../tasks/sendPasswordReset';
import type { Feature } from './feature';

export const accountsFeature: Feature = {
  routes: [healthRoute, ...accountRoutes, ...profileRoutes],
  receivers: {
    async profileWritten(context, { userId, before, after }) {
      if (before && after) await pauseFloodingEditor(context, before, after);
      if (!after || after.status === 'active' || after.status === before?.status) return;
      // The trigger can arrive after a ban has been lifted.
      const status = (await findProfile(userId))?.status;
      if (status && status !== 'active') await closeSuspendedAccount(context, userId, status);
      if (status === 'deleting') await disableSignIn(userId);
    },
  },
  jobs: [sendPasswordResetJob],
  personalData: [
    defineDocumentSource('identity', (userId) => getIdentities().doc(userId)),
    defineDocumentSource('preferences', (userId) => getPreferences().doc(userId)),
  ],
};
