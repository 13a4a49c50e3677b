import { closeCallsOfConnection } from '../models/callClosure';
import { queryCallsOf } from '../models/calls';
import { deleteQueryResults, readQuery } from '../models/database';
import { callRoutes } from '../routes/calls';
import { expireCallJob } from '../tasks/expireCall';
import type { Feature } from './feature';

async function exportCalls(userId: string) {
  const calls = await readQuery(queryCallsOf(userId));
  return calls.map(({ callerId, mode, state, startedAt, answeredAt, endedAt }) => ({
    direction: callerId === userId ? 'outgoing' : 'incoming',
    mode,
    state,
    startedAt,
    answeredAt,
    endedAt,
  }));
}

export const callsFeature: Feature = {
  routes: callRoutes,
  receivers: {
    connectionClosed: (context, { connection }) => closeCallsOfConnection(context, connection.id),
  },
  jobs: [expireCallJob],
  personalData: [
    {
      name: 'calls',
      exportData: exportCalls,
      purgeData: (userId) => deleteQueryResults(queryCallsOf(userId)),
    },
  ],
};
