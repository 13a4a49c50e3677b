import {
  listPinsEndpoint,
  listUniversityMembersEndpoint,
  sendPingEndpoint,
  type UniversityMembersRequest,
} from '@carrel/common/api/map';
import type { PersonCard, Profile } from '@carrel/common/entities/profile';
import { defineRoute } from '../http/route';
import { omitUndecidedApplicants } from '../models/applicantAnonymity';
import { recordPing } from '../models/pings';
import { listPins } from '../models/pins';
import { listUniversityMembers } from '../models/universityMembers';

/** The last card is the client's cursor, so a page of nothing but applicants is skipped. */
async function listMembersExceptApplicants(
  viewer: Profile,
  request: UniversityMembersRequest,
  now: Date,
): Promise<{ cards: PersonCard[]; hasMore: boolean }> {
  const page = await listUniversityMembers(viewer, request, now);
  const cards = await omitUndecidedApplicants(viewer, page.cards, (card) => card);
  const afterUserId = page.cards.at(-1)?.userId;
  if (cards.length > 0 || !page.hasMore || !afterUserId) return { ...page, cards };
  return listMembersExceptApplicants(viewer, { ...request, afterUserId }, now);
}

export const mapRoutes = [
  defineRoute(sendPingEndpoint, ({ context, caller, input }) =>
    recordPing(caller, input.position, context.now),
  ),
  defineRoute(listPinsEndpoint, async ({ context, caller, input }) => {
    const reply = await listPins(caller, input, context.now);
    return {
      ...reply,
      pins: await omitUndecidedApplicants(caller, reply.pins, ({ card }) => card),
    };
  }),
  defineRoute(listUniversityMembersEndpoint, ({ context, caller, input }) =>
    listMembersExceptApplicants(caller, input, context.now),
  ),
];
