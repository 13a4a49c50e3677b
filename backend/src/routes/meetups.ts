import {
  acceptMeetupEndpoint,
  answerAreaRequestEndpoint,
  cancelMeetupEndpoint,
  checkInEndpoint,
  completeMeetupEndpoint,
  declineMeetupEndpoint,
  planMeetupEndpoint,
  proposeMeetupEndpoint,
  requestAreaEndpoint,
} from '@carrel/common/api/meetups';
import { defineRoute } from '../http/route';
import { answerAreaRequest, findPartnerArea, requestArea } from '../models/areaRequests';
import { checkInMember } from '../models/meetupCheckIn';
import { closeMeetup } from '../models/meetupClosure';
import { acceptMeetup, proposeMeetup } from '../models/meetups';

export const meetupRoutes = [
  defineRoute(planMeetupEndpoint, async ({ context, caller, input }) => ({
    partnerArea: await findPartnerArea(caller, input.connectionId, context.now),
  })),
  defineRoute(requestAreaEndpoint, ({ context, caller, input }) =>
    requestArea(context, caller, input.connectionId),
  ),
  defineRoute(answerAreaRequestEndpoint, ({ context, caller, input }) =>
    answerAreaRequest(caller, input, context.now),
  ),
  defineRoute(proposeMeetupEndpoint, async ({ context, caller, input }) => {
    const proposal = { ...input, startsAt: new Date(input.startsAt) };
    return { meetupId: await proposeMeetup(context, caller, proposal) };
  }),
  defineRoute(acceptMeetupEndpoint, ({ context, caller, input }) =>
    acceptMeetup(context, caller, input.meetupId),
  ),
  defineRoute(declineMeetupEndpoint, ({ context, caller, input }) =>
    closeMeetup(context, caller.userId, input.meetupId, 'declined'),
  ),
  defineRoute(cancelMeetupEndpoint, ({ context, caller, input }) =>
    closeMeetup(context, caller.userId, input.meetupId, 'cancelled'),
  ),
  defineRoute(completeMeetupEndpoint, ({ context, caller, input }) =>
    closeMeetup(context, caller.userId, input.meetupId, 'completed'),
  ),
  defineRoute(checkInEndpoint, ({ context, caller, input }) =>
    checkInMember(context, caller, input),
  ),
];
