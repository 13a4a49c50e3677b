import { getAreaRequests } from '../models/areaRequests';
import { deleteQueryResults, readQuery } from '../models/database';
import {
  cancelMixedAgeMeetups,
  cancelUnverifiedMeetups,
  closeConnectionMeetups,
} from '../models/meetupClosure';
import { getMeetupCodes } from '../models/meetupCodes';
import { getMeetups } from '../models/meetups';
import { defineQuerySource } from '../personalData/source';
import { meetupRoutes } from '../routes/meetups';
import { closeExpiredMeetups, sendMeetupReminders } from '../tasks/meetupDeadlines';
import type { Feature } from './feature';

export const meetupsFeature: Feature = {
  routes: meetupRoutes,
  receivers: {
    async connectionClosed(_context, { connection }) {
      if (!connection.revealedAt) return;
      await Promise.all([
        closeConnectionMeetups(connection.id),
        deleteQueryResults(getAreaRequests().where('connectionId', '==', connection.id)),
      ]);
    },
    verificationReset: (context, { userId }) => cancelUnverifiedMeetups(context, userId),
    async profileWritten(context, { userId, before, after }) {
      if (before && after && after.adultFrom < before.adultFrom)
        await cancelMixedAgeMeetups(context, userId);
    },
  },
  scheduledJobs: [sendMeetupReminders, closeExpiredMeetups],
  personalData: [
    defineQuerySource('meetups', (userId) =>
      getMeetups().where('memberIds', 'array-contains', userId),
    ),
    defineQuerySource('meetupCodes', (userId) => getMeetupCodes().where('userId', '==', userId)),
    {
      name: 'areaRequests',
      // A request that the person sent holds the partner's area, so it is not exported.
      exportData: (userId) => readQuery(getAreaRequests().where('recipientId', '==', userId)),
      purgeData: (userId) =>
        deleteQueryResults(getAreaRequests().where('memberIds', 'array-contains', userId)),
    },
  ],
};
