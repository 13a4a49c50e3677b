import {
  blockUserEndpoint,
  listBlocksEndpoint,
  unblockUserEndpoint,
} from '@carrel/common/api/blocks';
import { defineRoute } from '../http/route';
import { resolveUserId } from '../models/applicantAnonymity';
import { blockUser, listBlockedPeople, unblockUser } from '../models/blocks';

export const blockRoutes = [
  defineRoute(blockUserEndpoint, async ({ context, caller, input }) => {
    const blockedId = await resolveUserId(caller.userId, input);
    await blockUser(context, caller, blockedId, { isApplicant: input.applicationId !== undefined });
  }),
  defineRoute(unblockUserEndpoint, ({ caller, input }) => unblockUser(caller.userId, input.userId)),
  defineRoute(listBlocksEndpoint, async ({ caller }) => ({
    people: await listBlockedPeople(caller.userId),
  })),
];
