import { getBans } from '../models/bans';
import { deleteExpiredReports } from '../models/reports';
import { auditLogSource, reportsSource } from '../personalData/moderation';
import { moderationRoutes } from '../routes/moderation';
import type { Feature } from './feature';

export const moderationFeature: Feature = {
  routes: moderationRoutes,
  scheduledJobs: [deleteExpiredReports],
  personalData: [
    reportsSource,
    auditLogSource,
    // The exported user document already holds the sanction.
    { name: 'ban', purgeData: (userId) => getBans().doc(userId).delete() },
  ],
};
