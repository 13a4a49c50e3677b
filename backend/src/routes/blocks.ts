import {
  blockUserEndpoint,
  listBlocksEndpoint,
  unblockUserEndpoint,
} from '@carrel/common/api/blocks';
import { defineRoute } from '../http/route';
import { blockUser, listBlockedPeople, unblockUser } from '../models/blocks';

export const blockRoutes = [
  defineRoute(blockUserEndpoint, ({ context, caller, input }) =>
    blockUser(context, caller, input.userId),
  ),
  defineRoute(unblockUserEndpoint, ({ caller, input }) => unblockUser(caller.userId, input.userId)),
  defineRoute(listBlocksEndpoint, async ({ caller }) => ({
    people: await listBlockedPeople(caller.userId),
  })),
];
