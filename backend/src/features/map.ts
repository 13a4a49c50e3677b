import {
  announceHiddenPin,
  deleteExpiredPings,
  deletePingIfHidden,
  getPings,
} from '../models/pings';
import { defineDocumentSource } from '../personalData/source';
import { mapRoutes } from '../routes/map';
import type { Feature } from './feature';

export const mapFeature: Feature = {
  routes: mapRoutes,
  receivers: {
    async profileWritten({ now }, { userId, before, after }) {
      if (before?.mapVisible && !after?.mapVisible) await deletePingIfHidden(userId, now);
    },
    accountSuspended: ({ now }, { userId }) => deletePingIfHidden(userId, now),
    // The blocker's app reloads by itself. A stamp for the blocked person would disclose their sector.
    userBlocked: (context, { blockerId }) => announceHiddenPin(context, blockerId),
  },
  scheduledJobs: [deleteExpiredPings],
  personalData: [defineDocumentSource('locationPing', (userId) => getPings().doc(userId))],
};
