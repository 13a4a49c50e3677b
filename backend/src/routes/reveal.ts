import {
  partnerIdentityEndpoint,
  requestRevealEndpoint,
  withdrawRevealEndpoint,
} from '@carrel/common/api/reveal';
import { defineRoute } from '../http/route';
import { findPartnerIdentity, requestReveal, withdrawReveal } from '../models/reveal';

export const revealRoutes = [
  defineRoute(requestRevealEndpoint, ({ context, caller, input }) =>
    requestReveal(context, caller.userId, input.connectionId),
  ),
  defineRoute(withdrawRevealEndpoint, ({ context, caller, input }) =>
    withdrawReveal(context, caller.userId, input.connectionId),
  ),
  defineRoute(partnerIdentityEndpoint, async ({ caller, input }) => ({
    identity: await findPartnerIdentity(caller.userId, input.connectionId),
  })),
];
