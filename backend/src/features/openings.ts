import { getPartnerId } from '@carrel/common/entities/connection';
import { closeApplicationsBetween, withdrawAllApplications } from '../models/applicationClosure';
import { getApplications, queryApplicationsBy } from '../models/applications';
import { deleteQueryResults } from '../models/database';
import { queryOpeningsOf } from '../models/openings';
import { defineQuerySource } from '../personalData/source';
import { openingRoutes } from '../routes/openings';
import { closeApplicationsJob, closeDueOpenings, closeOpeningsOf } from '../tasks/closeOpenings';
import type { Feature } from './feature';

export const openingsFeature: Feature = {
  routes: openingRoutes,
  receivers: {
    verificationReset: (context, { userId }) => closeOpeningsOf(context, userId),
    userBlocked: (context, { blockerId, blockedId }) =>
      closeApplicationsBetween(context, blockerId, blockedId),

    async connectionClosed(context, { connection }) {
      const { state, closedBy } = connection;
      // After a block, `closedBy` can name an earlier closure; `userBlocked` names the blocker.
      if (closedBy && state !== 'blocked')
        await closeApplicationsBetween(context, closedBy, getPartnerId(connection, closedBy));
    },

    async accountSuspended(context, { userId }) {
      await closeOpeningsOf(context, userId);
      await withdrawAllApplications(context, userId);
    },
  },
  jobs: [closeApplicationsJob],
  scheduledJobs: [closeDueOpenings],
  personalData: [
    defineQuerySource('applications', queryApplicationsBy),
    {
      name: 'receivedApplications',
      purgeData: (userId) =>
        deleteQueryResults(getApplications().where('professorId', '==', userId)),
    },
    defineQuerySource('openings', queryOpeningsOf),
  ],
};
