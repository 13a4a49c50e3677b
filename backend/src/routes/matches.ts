import { listMatchesEndpoint, skipMatchEndpoint } from '@carrel/common/api/matches';
import { defineRoute } from '../http/route';
import { omitUndecidedApplicants } from '../models/applicantAnonymity';
import { listMatches } from '../models/matches';
import { skipUser } from '../models/skips';

export const matchRoutes = [
  defineRoute(listMatchesEndpoint, async ({ context, caller, input }) => {
    const matches = await listMatches(context, caller, input.filter);
    return { matches: await omitUndecidedApplicants(caller, matches, ({ card }) => card) };
  }),
  defineRoute(skipMatchEndpoint, ({ context, caller, input }) =>
    skipUser(caller.userId, input.userId, context.now),
  ),
];
