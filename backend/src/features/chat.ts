import { isDeepStrictEqual } from 'node:util';
import { queryBlocksBy, queryBlocksInvolving } from '../models/blocks';
import { closeConnectionsWithMinors, closeExpiredRequests } from '../models/connectionClosure';
import { refreshPersonas } from '../models/connections';
import { deleteQueryResults, readQuery } from '../models/database';
import { getReadMarkers } from '../models/preferences';
import { findProfile } from '../models/profiles';
import { conversationsSource } from '../personalData/conversations';
import { defineQuerySource } from '../personalData/source';
import { blockRoutes } from '../routes/blocks';
import { connectionRoutes } from '../routes/connections';
import { revealRoutes } from '../routes/reveal';
import type { Feature } from './feature';

export const chatFeature: Feature = {
  routes: [...connectionRoutes, ...revealRoutes, ...blockRoutes],
  receivers: {
    // A mentor or professor may talk to minors only while a moderator's ID check stands.
    async verificationReset(context, { userId }) {
      const profile = await findProfile(userId);
      if (profile && profile.role !== 'student' && profile.verificationMethod !== 'document')
        await closeConnectionsWithMinors(context, userId, ['pending', 'active']);
    },
    adulthoodConfirmed: (context, { userId }) =>
      closeConnectionsWithMinors(context, userId, ['pending']),
    async profileWritten(_context, { userId, before, after }) {
      if (before && after && !isDeepStrictEqual(before.avatar, after.avatar))
        await refreshPersonas(userId);
    },
  },
  scheduledJobs: [closeExpiredRequests],
  personalData: [
    conversationsSource,
    defineQuerySource('readMarkers', getReadMarkers),
    {
      name: 'blocks',
      exportData: (userId) => readQuery(queryBlocksBy(userId)),
      purgeData: (userId) => deleteQueryResults(queryBlocksInvolving(userId)),
    },
  ],
};
