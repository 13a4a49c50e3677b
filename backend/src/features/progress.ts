import { getProgressDocuments } from '../models/progress';
import { syncListing } from '../models/progressUpdates';
import { getUserAchievements, getXpEvents } from '../models/xpEvents';
import { xpReceivers } from '../notifications/xpReceivers';
import { defineDocumentSource, defineQuerySource } from '../personalData/source';
import { progressRoutes } from '../routes/progress';
import { awardMessageXpJob, awardXpJob } from '../tasks/awardXp';
import {
  enqueueListingSyncOnChange,
  syncListingJob,
  syncStaleListings,
} from '../tasks/syncListing';
import type { Feature } from './feature';

export const progressFeature: Feature = {
  routes: progressRoutes,
  receivers: { ...xpReceivers, profileWritten: enqueueListingSyncOnChange },
  jobs: [awardXpJob, awardMessageXpJob, syncListingJob],
  scheduledJobs: [syncStaleListings],
  personalData: [
    // Precedes `progress`, which records the shards that count the person.
    { name: 'leaderboards', purgeData: (userId, context) => syncListing(context, userId) },
    defineDocumentSource('progress', (userId) => getProgressDocuments().doc(userId)),
    defineQuerySource('xpEvents', (userId) => getXpEvents().where('userId', '==', userId)),
    defineQuerySource('achievements', (userId) =>
      getUserAchievements().where('userId', '==', userId),
    ),
  ],
};
