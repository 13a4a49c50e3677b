import { leaderboardEndpoint, setListingEndpoint } from '@carrel/common/api/progress';
import { defineRoute } from '../http/route';
import { getLeaderboard } from '../models/leaderboards';
import { setListing } from '../models/progressUpdates';

export const progressRoutes = [
  defineRoute(leaderboardEndpoint, ({ context, caller, input }) =>
    getLeaderboard(context, caller, input),
  ),
  defineRoute(setListingEndpoint, ({ context, caller, input }) =>
    setListing(context, caller.userId, input.isListed),
  ),
];
