import { getProgressDocuments } from '../models/progress';
import { getUserAchievements, getXpEvents } from '../models/xpEvents';
import { xpReceivers } from '../notifications/xpReceivers';
import { defineDocumentSource, defineQuerySource } from '../personalData/source';
import { awardMessageXpJob, awardXpJob } from '../tasks/awardXp';
import type { Feature } from './feature';

export const progressFeature: Feature = {
  receivers: xpReceivers,
  jobs: [awardXpJob, awardMessageXpJob],
  personalData: [
    defineDocumentSource('progress', (userId) => getProgressDocuments().doc(userId)),
    defineQuerySource('xpEvents', (userId) => getXpEvents().where('userId', '==', userId)),
    defineQuerySource('achievements', (userId) =>
      getUserAchievements().where('userId', '==', userId),
    ),
  ],
};
