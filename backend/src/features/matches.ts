import { deleteGoalVector } from '../models/goalVectors';
import { getSkipLists, removeFromSkipLists } from '../models/skips';
import { defineDocumentSource } from '../personalData/source';
import { matchRoutes } from '../routes/matches';
import {
  enqueueIndexingOnChange,
  indexProfileJob,
  reindexStaleProfiles,
} from '../tasks/indexProfile';
import type { Feature } from './feature';

export const matchesFeature: Feature = {
  routes: matchRoutes,
  receivers: { profileWritten: enqueueIndexingOnChange },
  jobs: [indexProfileJob],
  scheduledJobs: [reindexStaleProfiles],
  personalData: [
    defineDocumentSource('skips', (userId) => getSkipLists().doc(userId)),
    { name: 'skipsByOthers', purgeData: removeFromSkipLists },
    { name: 'goalVector', purgeData: deleteGoalVector },
  ],
};
