import { listMatchesEndpoint, skipMatchEndpoint } from '@carrel/common/api/matches';
import { defineRoute } from '../http/route';
import { listMatches } from '../models/matches';
import { skipUser } from '../models/skips';

export const matchRoutes = [
  defineRoute(listMatchesEndpoint, async ({ context, caller, input }) => ({
    matches: await listMatches(context, caller, input.filter),
  })),
  defineRoute(skipMatchEndpoint, ({ context, caller, input }) =>
    skipUser(caller.userId, input.userId, context.now),
  ),
];
